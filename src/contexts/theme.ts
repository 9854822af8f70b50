import { createContext } from 'react';
import { StyleSheet, type TextStyle, type ViewStyle } from 'react-native';

import { COLORS, type Colors, type ColorScheme } from '@/constants/colors';

import { useRequiredContext } from './useRequiredContext';

export interface Theme {
  scheme: ColorScheme;
  colors: Colors;
  fontScale: number;
  isLargeText: boolean;
  /** False where the screen is too narrow for its text size to spare width for icon tiles. */
  showsIconTiles: boolean;
}

export const ThemeContext = createContext<Theme | null>(null);

export function useTheme(): Theme {
  return useRequiredContext(ThemeContext, 'ThemeContext');
}

/** Builds a style sheet once for each colour scheme, and returns a hook for the current one. */
export function createStylesHook<Styles extends Record<string, ViewStyle | TextStyle>>(
  buildStyles: (colors: Colors) => Styles,
): () => Readonly<Styles> {
  const stylesByScheme = {
    dark: StyleSheet.create(buildStyles(COLORS.dark)),
    light: StyleSheet.create(buildStyles(COLORS.light)),
  };
  return function useStyles() {
    return stylesByScheme[useTheme().scheme];
  };
}
