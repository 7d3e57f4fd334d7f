import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { DARK, LIGHT, type Palette } from '../utils/designTokens';

export const PaletteContext = createContext(LIGHT);

export const usePalette = (): Palette => useContext(PaletteContext);

/** Makes a hook that gives a style sheet for the current palette. Both sheets are built once. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(build: (palette: Palette) => Styles): () => Styles {
  const [light, dark] = [StyleSheet.create(build(LIGHT)), StyleSheet.create(build(DARK))];
  return function useStyles() {
    return usePalette() === DARK ? dark : light;
  };
}
