import Ionicons from '@expo/vector-icons/Ionicons';
import { PlusJakartaSans_500Medium } from '@expo-google-fonts/plus-jakarta-sans/500Medium';
import { PlusJakartaSans_600SemiBold } from '@expo-google-fonts/plus-jakarta-sans/600SemiBold';
import { PlusJakartaSans_700Bold } from '@expo-google-fonts/plus-jakarta-sans/700Bold';
import { i18n } from '@foyer/contracts/i18n';
import { type FontWeight, type TextVariant, TYPE_SCALE } from '@foyer/design-tokens';
import type { TextStyle } from 'react-native';

/** The argument for expo-font's `useFonts`. Subpath imports keep other fonts out of the bundle. */
export const FONT_ASSETS = {
  PlusJakartaSans_500Medium,
  PlusJakartaSans_600SemiBold,
  PlusJakartaSans_700Bold,
  ...Ionicons.font,
};

/** Each weight is a family: Android ignores a runtime-loaded font when `fontWeight` is bold. */
export const FONT_FAMILIES: Record<FontWeight, string> = {
  500: 'PlusJakartaSans_500Medium',
  600: 'PlusJakartaSans_600SemiBold',
  700: 'PlusJakartaSans_700Bold',
};

/** Values for `maxFontSizeMultiplier`. `compact` is for large titles and labels that share a row. */
export const MAX_FONT_SCALE = { content: 2, heading: 1.7, compact: 1.4 } as const;

export function getTextStyle(variant: TextVariant, fontScale = 1): TextStyle {
  const { fontWeight, fontSize, lineHeight, letterSpacing } = TYPE_SCALE[variant];
  return {
    // The typeface has no Chinese characters, so Chinese is set in the system's font throughout.
    ...(i18n.locale === 'zh-Hans' ? { fontWeight } : { fontFamily: FONT_FAMILIES[fontWeight] }),
    fontSize: fontSize * fontScale,
    lineHeight: lineHeight * fontScale,
    letterSpacing,
  };
}
