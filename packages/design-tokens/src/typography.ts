export type FontWeight = 500 | 600 | 700;

interface TypeStyle {
  fontSize: number;
  lineHeight: number;
  fontWeight: FontWeight;
  letterSpacing: number;
}

export const TYPE_SCALE = {
  title: { fontSize: 30, lineHeight: 38, fontWeight: 700, letterSpacing: -0.6 },
  heading: { fontSize: 20, lineHeight: 27, fontWeight: 700, letterSpacing: -0.2 },
  body: { fontSize: 16, lineHeight: 23, fontWeight: 500, letterSpacing: 0 },
  bodyStrong: { fontSize: 16, lineHeight: 22, fontWeight: 600, letterSpacing: 0 },
  secondary: { fontSize: 14, lineHeight: 20, fontWeight: 500, letterSpacing: 0 },
  label: { fontSize: 14, lineHeight: 20, fontWeight: 600, letterSpacing: 0 },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: 600, letterSpacing: 0.1 },
  overline: { fontSize: 12, lineHeight: 16, fontWeight: 700, letterSpacing: 1 },
  tab: { fontSize: 11, lineHeight: 16, fontWeight: 600, letterSpacing: 0 },
  code: { fontSize: 24, lineHeight: 32, fontWeight: 700, letterSpacing: 2 },
} as const satisfies Record<string, TypeStyle>;

export type TextVariant = keyof typeof TYPE_SCALE;
