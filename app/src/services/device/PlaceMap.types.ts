import type {StyleProp, ViewStyle} from 'react-native';
import type {Coordinates} from './locationAccess.types';

export interface PlaceMapProps {
  /** The map moves when this changes. */
  centre: Coordinates;
  /** Drawn with the reminder's radius around it. */
  pin: Coordinates | null;
  onPin: (pin: Coordinates) => void;
  /** The pin's colour, as #RRGGBB. */
  tint: string;
  /** Must give the map a size. */
  style: StyleProp<ViewStyle>;
}
