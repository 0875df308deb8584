import {StyleSheet} from 'react-native';
import type {Colour} from '../utils/colours';
import {radius, sizes} from '../utils/sizes';
import {usePalette} from '../utils/theme';
import {Icon} from './Icon';
import type {IconName} from './Icon';
import {Tappable} from './Tappable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  colour?: Colour;
  fill?: Colour;
  disabled?: boolean;
}

export const IconButton = ({
  icon,
  label,
  onPress,
  colour = 'link',
  fill = 'clear',
  disabled,
}: IconButtonProps) => {
  const palette = usePalette();
  return (
    <Tappable
      aria-label={label}
      onPress={onPress}
      disabled={disabled}
      style={[styles.disc, {backgroundColor: palette[fill]}]}>
      <Icon name={icon} colour={colour} />
    </Tappable>
  );
};

const styles = StyleSheet.create({
  disc: {
    width: sizes.touch,
    height: sizes.touch,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
