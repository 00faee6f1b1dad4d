import { useWindowDimensions } from 'react-native';
import { MAX_FONT_SCALE } from './fonts';

/** true at font scales where text needs the full width of a small phone to keep its words whole. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_FONT_SCALE.compact;
}
