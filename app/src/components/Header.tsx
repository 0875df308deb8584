import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Mark from '../assets/mark.svg';
import {radius, sizes, space} from '../utils/sizes';
import {themedStyles} from '../utils/theme';
import {IconButton} from './IconButton';
import {Txt} from './Txt';

export interface HeaderProps {
  title: string;
  onBack?: () => void;
  /** For a screen that is dismissed rather than left. */
  onClose?: () => void;
  /** After the title: an IconButton in `onFill`. */
  action?: ReactNode;
}

export const Header = ({title, onBack, onClose, action}: HeaderProps) => {
  const styles = useStyles();
  const {top} = useSafeAreaInsets();
  return (
    <View style={styles.rim}>
      <View style={[styles.bar, {paddingTop: top + space.xs}]}>
        {onBack && (
          <IconButton
            icon="arrow-left"
            label="Back"
            colour="onFill"
            onPress={onBack}
          />
        )}
        {onClose && (
          <IconButton
            icon="close"
            label="Close"
            colour="onFill"
            onPress={onClose}
          />
        )}
        {!onBack && !onClose && (
          <View aria-hidden style={styles.mark}>
            <Mark width={sizes.avatar} height={sizes.touch} />
          </View>
        )}
        <Txt
          role="heading"
          variant="title"
          colour="onFill"
          fitted
          numberOfLines={1}
          style={styles.title}>
          {title}
        </Txt>
        {action}
      </View>
    </View>
  );
};

const useStyles = themedStyles(palette =>
  StyleSheet.create({
    rim: {
      zIndex: 2,
      // Content scrolls beneath the rounded corners.
      marginBottom: -radius.header,
      paddingBottom: space.xs,
      borderBottomLeftRadius: radius.card,
      borderBottomRightRadius: radius.card,
      backgroundColor: palette.headerRim,
    },
    bar: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingHorizontal: space.sm,
      paddingBottom: space.xs,
      borderBottomLeftRadius: radius.header,
      borderBottomRightRadius: radius.header,
      backgroundColor: palette.header,
    },
    mark: {paddingLeft: space.md},
    title: {flex: 1, paddingHorizontal: space.md, textAlign: 'right'},
  }),
);
