import {Pressable, StyleSheet} from 'react-native';
import type {PressableProps, StyleProp, ViewStyle} from 'react-native';
import {sizes} from '../utils/sizes';

interface TappableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button, large enough for a thumb, that shows it was pressed. */
export const Tappable = ({style, ...pressable}: TappableProps) => (
  <Pressable
    role="button"
    {...pressable}
    style={({pressed}) => [
      styles.target,
      style,
      pressed && styles.pressed,
      pressable.disabled && styles.disabled,
    ]}
  />
);

const styles = StyleSheet.create({
  target: {minWidth: sizes.touch, minHeight: sizes.touch},
  pressed: {opacity: 0.65},
  disabled: {opacity: 0.5},
});
