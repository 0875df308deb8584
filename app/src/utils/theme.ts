import {useColorScheme} from 'react-native';
import {darkPalette, lightPalette} from './colours';
import type {Palette} from './colours';

export const usePalette = (): Palette =>
  useColorScheme() === 'dark' ? darkPalette : lightPalette;

/** Builds a style sheet once for each palette, and gives a hook that picks the system's. */
export const themedStyles = <Styles>(build: (palette: Palette) => Styles) => {
  const light = build(lightPalette);
  const dark = build(darkPalette);
  return function useStyles(): Styles {
    return usePalette() === darkPalette ? dark : light;
  };
};
