import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { PALETTES, type Palette } from '../constants/theme';

export type ColorScheme = keyof typeof PALETTES;

export const ColorSchemeContext = createContext<ColorScheme>('light');

export function usePalette(): Palette {
  return PALETTES[useContext(ColorSchemeContext)];
}

/** Builds a style sheet for each colour scheme, and returns the hook that selects the current one. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (palette: Palette) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create(buildStyles(PALETTES.light)),
    dark: StyleSheet.create(buildStyles(PALETTES.dark)),
  };
  return function useStyles() {
    return stylesByScheme[useContext(ColorSchemeContext)];
  };
}
