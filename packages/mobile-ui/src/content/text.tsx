import type { ColorName, TextVariant } from '@foyer/design-tokens';
import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';
import { getTextStyle, MAX_FONT_SCALE } from '../theme/fonts';
import { useTheme } from '../theme/theme-provider';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

/** Joins "3:00" and "PM" with a no-break space. */
function preventTimeWrapping(text: string): string {
  return text.replace(/(:\d\d) ([AP]M)/g, '$1\u00a0$2');
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
  children,
  ...textProps
}: TextProps): ReactElement {
  const { colors } = useTheme();
  const isLarge = variant === 'title' || variant === 'code';
  return (
    <NativeText
      maxFontSizeMultiplier={isLarge ? MAX_FONT_SCALE.compact : MAX_FONT_SCALE.content}
      style={[
        getTextStyle(variant),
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
