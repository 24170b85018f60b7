import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import { type Theme, THEMES } from './tokens';

/** Provide `THEMES.dark` to make one subtree dark in either appearance. */
export const ThemeContext = createContext<Theme>(THEMES.light);

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Builds a style sheet for each theme once, and returns the hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  getStyles: (theme: Theme) => Styles,
): () => Styles {
  const sheets = { light: StyleSheet.create(getStyles(THEMES.light)), dark: StyleSheet.create(getStyles(THEMES.dark)) };
  return function useStyles() {
    return sheets[useTheme().scheme];
  };
}
