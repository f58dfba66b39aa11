import { createContext, useContext } from 'react';
import { type Colors, darkColors, lightColors } from './colors';

export type ColorScheme = 'light' | 'dark';

export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useColors(): Colors {
  return useContext(ColorSchemeContext) === 'dark' ? darkColors : lightColors;
}

/** Builds a style sheet once per colour scheme, and returns a hook that selects the current one. */
export function createThemedStyles<Styles>(createStyles: (colors: Colors) => Styles): () => Styles {
  const stylesByScheme = { light: createStyles(lightColors), dark: createStyles(darkColors) };
  return function useStyles() {
    return stylesByScheme[useContext(ColorSchemeContext)];
  };
}
