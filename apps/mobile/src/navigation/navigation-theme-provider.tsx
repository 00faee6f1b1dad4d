import { FONT_FAMILIES, useTheme } from '@foyer/mobile-ui';
import { type Theme, ThemeProvider } from 'expo-router';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type PropsWithChildren, type ReactElement, useEffect, useMemo } from 'react';

// The family names carry the weight.
const FONTS: Theme['fonts'] = {
  regular: { fontFamily: FONT_FAMILIES[500], fontWeight: 'normal' },
  medium: { fontFamily: FONT_FAMILIES[600], fontWeight: 'normal' },
  bold: { fontFamily: FONT_FAMILIES[700], fontWeight: 'normal' },
  heavy: { fontFamily: FONT_FAMILIES[700], fontWeight: 'normal' },
};

/** Applies the app's theme to native headers and to the window behind the screens. */
export function NavigationThemeProvider({ children }: PropsWithChildren): ReactElement {
  const { colors, scheme } = useTheme();
  const theme = useMemo<Theme>(
    () => ({
      dark: scheme === 'dark',
      fonts: FONTS,
      colors: {
        primary: colors.accent,
        background: colors.background,
        card: colors.background,
        text: colors.text,
        border: colors.border,
        notification: colors.accent,
      },
    }),
    [colors, scheme],
  );

  useEffect(() => {
    void setBackgroundColorAsync(colors.background);
  }, [colors.background]);

  return <ThemeProvider value={theme}>{children}</ThemeProvider>;
}
