import type { ColorName, TextVariant } from '@foyer/design-tokens';
import type { ReactElement } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  StyleSheet,
  useWindowDimensions,
} from 'react-native';
import { useMaxFontScale } from '../theme/font-scale';
import { getTextStyle, MAX_FONT_SCALE } from '../theme/fonts';
import { useTheme } from '../theme/theme-provider';

/** Large styles grow less than body text, as they do in both systems' own type scales. */
const MAX_FONT_SCALE_BY_VARIANT: Partial<Record<TextVariant, number>> = {
  title: MAX_FONT_SCALE.compact,
  code: MAX_FONT_SCALE.compact,
  heading: MAX_FONT_SCALE.heading,
};

interface TextProps extends Omit<NativeTextProps, 'allowFontScaling'> {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  maxFontSizeMultiplier?: number;
}

/** Joins "3:00" and "PM" with a no-break space. */
function preventTimeWrapping(text: string): string {
  return text.replace(/(:\d\d) ([AP]M)/g, '$1\u00a0$2');
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  maxFontSizeMultiplier = MAX_FONT_SCALE_BY_VARIANT[variant] ?? MAX_FONT_SCALE.content,
  style,
  children,
  ...textProps
}: TextProps): ReactElement {
  const { colors } = useTheme();
  const maxFontScale = Math.min(maxFontSizeMultiplier, useMaxFontScale());
  // Android applies maxFontSizeMultiplier to fontSize but not to lineHeight, so capped text is
  // scaled here instead.
  const isCapped = useWindowDimensions().fontScale > maxFontScale;
  return (
    <NativeText
      allowFontScaling={!isCapped}
      maxFontSizeMultiplier={maxFontScale}
      style={[
        getTextStyle(variant, isCapped ? maxFontScale : 1),
        { color: colors[color], textAlign: align },
        variant === 'overline' && styles.overline,
        variant === 'code' && styles.code,
        style,
      ]}
      {...textProps}
    >
      {typeof children === 'string' ? preventTimeWrapping(children) : children}
    </NativeText>
  );
}

const styles = StyleSheet.create({
  overline: { textTransform: 'uppercase' },
  code: { fontVariant: ['tabular-nums'] },
});
