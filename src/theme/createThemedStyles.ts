import { StyleSheet } from 'react-native';
import {
  DARK_COLORS,
  LIGHT_COLORS,
  useIsDarkTheme,
  type Colors,
} from './colors';

/** Builds a style sheet for each theme once, and returns the hook that selects the current one. */
export function createThemedStyles<
  Styles extends StyleSheet.NamedStyles<Styles>,
>(createStyles: (colors: Colors) => Styles): () => Styles {
  const lightStyles = StyleSheet.create(createStyles(LIGHT_COLORS));
  const darkStyles = StyleSheet.create(createStyles(DARK_COLORS));
  return function useStyles() {
    return useIsDarkTheme() ? darkStyles : lightStyles;
  };
}
