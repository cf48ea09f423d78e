import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { dark, light, type Palette } from './palettes';

export const PaletteContext = createContext(light);

export const useColors = () => useContext(PaletteContext);

/** Makes a hook for a style sheet that follows the theme. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(
  build: (colors: Palette) => T,
) {
  const lightSheet = StyleSheet.create(build(light));
  const darkSheet = StyleSheet.create(build(dark));
  return function useStyles() {
    return useColors() === dark ? darkSheet : lightSheet;
  };
}
