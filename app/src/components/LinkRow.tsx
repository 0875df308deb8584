import {StyleSheet, View} from 'react-native';
import type {Colour} from '../utils/colours';
import {radius, space} from '../utils/sizes';
import {themedStyles} from '../utils/theme';
import {Icon} from './Icon';
import type {IconName} from './Icon';
import {Tappable} from './Tappable';
import {Txt} from './Txt';

interface LinkRowProps {
  icon: IconName;
  title: string;
  detail: string;
  colour?: Colour;
  locked?: boolean;
  onPress: () => void;
}

/** A row in a card that opens another screen. */
export const LinkRow = ({
  icon,
  title,
  detail,
  colour = 'link',
  locked,
  onPress,
}: LinkRowProps) => {
  const styles = useStyles();
  return (
    <Tappable
      aria-label={`${title}: ${detail}`}
      onPress={onPress}
      style={styles.row}>
      <View style={styles.disc}>
        <Icon name={icon} colour={colour} />
      </View>
      <View style={styles.words}>
        <Txt variant="strong">{title}</Txt>
        <Txt variant="caption" colour="muted">
          {detail}
        </Txt>
      </View>
      <Icon name={locked ? 'lock-outline' : 'chevron-right'} colour="muted" />
    </Tappable>
  );
};

const useStyles = themedStyles(palette =>
  StyleSheet.create({
    row: {flexDirection: 'row', alignItems: 'center', gap: space.md},
    disc: {
      padding: space.edge,
      borderRadius: radius.pill,
      backgroundColor: palette.well,
    },
    words: {flex: 1},
  }),
);
