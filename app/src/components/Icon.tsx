import {MaterialDesignIcons} from '@react-native-vector-icons/material-design-icons/static';
import type {MaterialDesignIconsIconName} from '@react-native-vector-icons/material-design-icons/static';
import type {Colour} from '../utils/colours';
import {sizes} from '../utils/sizes';
import {usePalette} from '../utils/theme';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  colour?: Colour;
}

/** Decoration: the control or text beside it carries the label. */
export const Icon = ({name, size = sizes.icon, colour = 'text'}: IconProps) => {
  const palette = usePalette();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={palette[colour]}
    />
  );
};
