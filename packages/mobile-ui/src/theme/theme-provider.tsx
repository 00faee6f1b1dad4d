import { COLOR_SCHEMES, type ColorScheme, type Colors } from '@foyer/design-tokens';
import { createContext, type ReactElement, type ReactNode, useContext } from 'react';
import { useColorScheme } from 'react-native';

export interface Theme {
  scheme: ColorScheme;
  colors: Colors;
}

const THEMES: Record<ColorScheme, Theme> = {
  light: { scheme: 'light', colors: COLOR_SCHEMES.light },
  dark: { scheme: 'dark', colors: COLOR_SCHEMES.dark },
};

const ThemeContext = createContext<Theme>(THEMES.light);

interface ThemeProviderProps {
  /** Overrides the system scheme for this subtree. */
  scheme?: ColorScheme;
  children: ReactNode;
}

export function ThemeProvider({ scheme, children }: ThemeProviderProps): ReactElement {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return <ThemeContext value={THEMES[scheme ?? systemScheme]}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
