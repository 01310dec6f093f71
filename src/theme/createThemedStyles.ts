import { StyleSheet } from 'react-native';

import { useTheme } from '../context/ThemeContext';
import { darkTheme, lightTheme, type Theme } from './themes';

/** Returns a hook that selects the styles for the current theme. `createStyles` runs once for each theme. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (theme: Theme) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(createStyles(lightTheme));
  const darkStyles = StyleSheet.create(createStyles(darkTheme));

  return function useStyles(): Styles {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
