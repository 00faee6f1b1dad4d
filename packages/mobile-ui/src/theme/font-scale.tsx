import { createContext, type PropsWithChildren, type ReactElement, useContext } from 'react';
import { useWindowDimensions } from 'react-native';
import { MAX_FONT_SCALE } from './fonts';

const MaxFontScaleContext = createContext<number>(MAX_FONT_SCALE.content);

/** Caps the font scale in a region that cannot scroll, such as a footer or the call screen. */
export function CompactTextProvider({ children }: PropsWithChildren): ReactElement {
  return <MaxFontScaleContext value={MAX_FONT_SCALE.compact}>{children}</MaxFontScaleContext>;
}

export function useMaxFontScale(): number {
  return useContext(MaxFontScaleContext);
}

/** true at font scales where text needs the full width of a small phone to keep its words whole. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_FONT_SCALE.compact;
}
