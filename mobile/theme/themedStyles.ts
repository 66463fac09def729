import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { palettes, type Colors, type ColorScheme } from './colors';

export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useColors(): Colors {
  return palettes[use(ColorSchemeContext)];
}

/** Creates a style sheet for each colour scheme, and returns the hook that selects one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (colors: Colors) => Styles,
): () => Styles {
  const styleSheets = {
    light: StyleSheet.create(createStyles(palettes.light)),
    dark: StyleSheet.create(createStyles(palettes.dark)),
  };
  return function useStyles() {
    return styleSheets[use(ColorSchemeContext)];
  };
}
