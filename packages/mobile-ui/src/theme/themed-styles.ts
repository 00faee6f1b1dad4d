import { COLOR_SCHEMES, type Colors } from '@foyer/design-tokens';
import { StyleSheet } from 'react-native';
import { useTheme } from './theme-provider';

/** Builds one style sheet per scheme, and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create(buildStyles(COLOR_SCHEMES.light)),
    dark: StyleSheet.create(buildStyles(COLOR_SCHEMES.dark)),
  };
  return function useStyles(): Styles {
    return stylesByScheme[useTheme().scheme];
  };
}
