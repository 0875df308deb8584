import {View} from 'react-native';
import type {ViewStyle} from 'react-native';
import type {LinearGradientProps} from 'react-native-linear-gradient';

/** Top to bottom only. */
const LinearGradient = ({
  colors,
  locations,
  style,
  ...view
}: LinearGradientProps) => {
  const stops = colors.map(
    (colour, index) =>
      `${colour} ${100 * (locations?.[index] ?? index / (colors.length - 1))}%`,
  );
  const gradient = {backgroundImage: `linear-gradient(${stops.join()})`};
  return <View {...view} style={[style, gradient as ViewStyle]} />;
};

export default LinearGradient;
