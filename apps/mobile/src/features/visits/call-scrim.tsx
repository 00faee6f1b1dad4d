import { createThemedStyles, SPACING, useTheme } from '@foyer/mobile-ui';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

const FADE_HEIGHT = 56;
/** The alpha of `colors.overlay`. A gradient stop ignores the alpha of its colour. */
const OVERLAY_OPACITY = 0.72;
const FADE_STOPS = [
  { offset: 0, opacity: 1 },
  { offset: 0.2, opacity: 0.88 },
  { offset: 0.8, opacity: 0.12 },
  { offset: 1, opacity: 0 },
];

interface CallScrimProps {
  edge: 'top' | 'bottom';
  /** Adds a gradient outside the scrim's bounds, which blends it into the video. */
  hasFade: boolean;
  children: ReactNode;
}

/** Keeps its children and the system bar at `edge` legible over any video. */
export function CallScrim({ edge, hasFade, children }: CallScrimProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const edgePadding =
    edge === 'top'
      ? { paddingTop: insets.top + SPACING.sm }
      : { paddingBottom: insets.bottom + SPACING.lg };
  return (
    <View style={[styles.scrim, edgePadding]}>
      {hasFade && (
        <View style={[styles.fade, edge === 'top' ? styles.fadeBelow : styles.fadeAbove]}>
          <Svg width="100%" height={FADE_HEIGHT}>
            <Defs>
              <LinearGradient id={edge} x1="0" y1="0" x2="0" y2="1">
                {FADE_STOPS.map(({ offset, opacity }) => (
                  <Stop
                    key={offset}
                    offset={offset}
                    stopColor={colors.background}
                    stopOpacity={opacity * OVERLAY_OPACITY}
                  />
                ))}
              </LinearGradient>
            </Defs>
            <Rect width="100%" height={FADE_HEIGHT} fill={`url(#${edge})`} />
          </Svg>
        </View>
      )}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: { paddingHorizontal: SPACING.lg, backgroundColor: colors.overlay },
  fade: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
  fadeBelow: { bottom: -FADE_HEIGHT },
  fadeAbove: { top: -FADE_HEIGHT, transform: [{ rotate: '180deg' }] },
}));
