import {StyleSheet, View} from 'react-native';
import type {ViewProps} from 'react-native';
import {radius, space} from '../utils/sizes';
import {themedStyles} from '../utils/theme';
import {Txt} from './Txt';

interface CardProps extends ViewProps {
  title?: string;
  /** No padding or gaps, for content that reaches the card's edges. */
  flush?: boolean;
}

export const Card = ({title, flush, style, children, ...view}: CardProps) => {
  const styles = useStyles();
  return (
    <View
      {...view}
      style={[styles.card, flush ? styles.flush : styles.padded, style]}>
      {!!title && (
        <Txt role="heading" variant="heading">
          {title}
        </Txt>
      )}
      {children}
    </View>
  );
};

const useStyles = themedStyles(palette =>
  StyleSheet.create({
    card: {
      marginHorizontal: space.edge,
      borderRadius: radius.card,
      backgroundColor: palette.card,
    },
    padded: {padding: space.xl, gap: space.md},
    flush: {overflow: 'hidden'},
  }),
);
