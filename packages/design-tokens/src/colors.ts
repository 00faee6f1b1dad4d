const LIGHT_COLORS = {
  background: '#FFF8F4',
  surface: '#FFFFFF',
  /** Inset panels, skeletons, neutral chips and disabled controls. */
  surfaceMuted: '#F6EFEB',
  /** Toasts and the selected segment, which sit on top of another surface. */
  surfaceRaised: '#FFFFFF',
  border: '#F0E6E0',
  /** Outlines that identify a control, which need a contrast of 3:1. */
  borderStrong: '#968C87',
  text: '#141A26',
  textMuted: '#5F6673',
  accent: '#C2402F',
  onAccent: '#FFFFFF',
  accentSubtle: '#FFF0EB',
  success: '#15774D',
  onSuccess: '#FFFFFF',
  successSubtle: '#E4F5EC',
  warning: '#8A5300',
  onWarning: '#FFFFFF',
  warningSubtle: '#FFF0D1',
  danger: '#B3213F',
  onDanger: '#FFFFFF',
  dangerSubtle: '#FDE7EB',
  info: '#1F5FA8',
  onInfo: '#FFFFFF',
  infoSubtle: '#E6F0FC',
  /** Dims the page behind a dialog. */
  scrim: '#0C162680',
  /** Backs text and controls that are drawn over a photo or video. */
  overlay: '#0C1626B8',
  onOverlay: '#FFFFFF',
  shadow: '#5A2E1A12',
  /** Scanners need dark modules on a light background in both schemes. */
  qrForeground: '#141A26',
  qrBackground: '#FFFFFF',
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type Colors = Record<ColorName, string>;
export type ColorScheme = 'light' | 'dark';

const DARK_COLORS: Colors = {
  background: '#0C1626',
  surface: '#152238',
  surfaceMuted: '#1F2E47',
  surfaceRaised: '#2E3F5C',
  border: '#26354B',
  borderStrong: '#66778F',
  text: '#F4F5F7',
  textMuted: '#AFB8C6',
  accent: '#FF8A73',
  onAccent: '#0C1626',
  accentSubtle: '#43221F',
  success: '#4FD39A',
  onSuccess: '#0C1626',
  successSubtle: '#123A31',
  warning: '#F5BE5B',
  onWarning: '#0C1626',
  warningSubtle: '#3C3018',
  danger: '#FF8499',
  onDanger: '#0C1626',
  dangerSubtle: '#451D2E',
  info: '#86BBF7',
  onInfo: '#0C1626',
  infoSubtle: '#173357',
  scrim: '#03070DB3',
  overlay: '#0C1626B8',
  onOverlay: '#FFFFFF',
  shadow: '#00000033',
  qrForeground: '#141A26',
  qrBackground: '#FFFFFF',
};

export const COLOR_SCHEMES: Record<ColorScheme, Colors> = {
  light: LIGHT_COLORS,
  dark: DARK_COLORS,
};

export type Tone = 'neutral' | 'accent' | 'success' | 'warning' | 'danger' | 'info';

/** `solid` is legible on `subtle`, and `onSolid` on `solid`. */
export const TONES: Record<Tone, { solid: ColorName; onSolid: ColorName; subtle: ColorName }> = {
  neutral: { solid: 'textMuted', onSolid: 'surface', subtle: 'surfaceMuted' },
  accent: { solid: 'accent', onSolid: 'onAccent', subtle: 'accentSubtle' },
  success: { solid: 'success', onSolid: 'onSuccess', subtle: 'successSubtle' },
  warning: { solid: 'warning', onSolid: 'onWarning', subtle: 'warningSubtle' },
  danger: { solid: 'danger', onSolid: 'onDanger', subtle: 'dangerSubtle' },
  info: { solid: 'info', onSolid: 'onInfo', subtle: 'infoSubtle' },
};
