import {StyleSheet} from 'react-native';
import LinearGradient from 'react-native-linear-gradient';
import {usePalette} from '../utils/theme';

// Deep blue lasts long enough to carry Home's white figures.
const STOPS = [0.05, 0.36, 0.55, 0.9];

export const Backdrop = () => (
  <LinearGradient
    colors={usePalette().gradient}
    locations={STOPS}
    style={StyleSheet.absoluteFill}
  />
);
