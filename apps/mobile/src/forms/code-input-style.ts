import { getTextStyle } from '@foyer/mobile-ui';
import type { TextStyle } from 'react-native';

// No lineHeight: iOS misaligns a single-line TextInput that has one.
const { fontFamily, fontSize, letterSpacing } = getTextStyle('code');

export const CODE_INPUT_STYLE: TextStyle = {
  fontFamily,
  fontSize,
  letterSpacing,
  textAlign: 'center',
};
