import {ActivityIndicator, StyleSheet} from 'react-native';
import type {StyleProp, ViewStyle} from 'react-native';
import {radius, sizes, space} from '../utils/sizes';
import {usePalette} from '../utils/theme';
import {Icon} from './Icon';
import type {IconName} from './Icon';
import {Tappable} from './Tappable';
import {Txt} from './Txt';

const KINDS = {
  primary: {fill: 'action', ink: 'onFill'},
  secondary: {fill: 'tint', ink: 'link'},
  quiet: {fill: 'clear', ink: 'link'},
  partner: {fill: 'partnerFill', ink: 'onFill'},
  danger: {fill: 'dangerFill', ink: 'onFill'},
} as const;

interface PillButtonProps {
  label: string;
  onPress: () => void;
  kind?: keyof typeof KINDS;
  size?: 'small' | 'regular' | 'big';
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export const PillButton = ({
  label,
  onPress,
  kind = 'primary',
  size = 'regular',
  icon,
  busy,
  disabled,
  style,
}: PillButtonProps) => {
  const palette = usePalette();
  const {fill, ink} = KINDS[kind];
  return (
    <Tappable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[
        styles.pill,
        styles[size],
        {backgroundColor: palette[fill]},
        style,
      ]}>
      {busy ? (
        <ActivityIndicator color={palette[ink]} />
      ) : (
        icon && (
          <Icon
            name={icon}
            colour={ink}
            size={size === 'small' ? sizes.smallIcon : sizes.icon}
          />
        )
      )}
      <Txt
        variant={size === 'big' ? 'title' : 'strong'}
        colour={ink}
        centred
        style={styles.label}>
        {label}
      </Txt>
    </Tappable>
  );
};

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingVertical: space.xs,
    paddingHorizontal: space.lg,
    borderRadius: radius.pill,
  },
  small: {minHeight: sizes.touch},
  regular: {minHeight: sizes.control},
  big: {minHeight: sizes.bigControl},
  label: {flexShrink: 1},
});
