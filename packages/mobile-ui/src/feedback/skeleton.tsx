import { i18n } from '@foyer/contracts/i18n';
import { RADII, SPACING } from '@foyer/design-tokens';
import { type ReactElement, useEffect } from 'react';
import { type DimensionValue, StyleSheet, View } from 'react-native';
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { Card } from '../content/card';
import { useTheme } from '../theme/theme-provider';

const PULSE_DURATION_MS = 800;

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  radius?: number;
}

export function Skeleton({
  width = '100%',
  height = 16,
  radius = RADII.small,
}: SkeletonProps): ReactElement {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
    return () => cancelAnimation(opacity);
  }, [opacity]);

  return (
    <Animated.View
      style={[
        { width, height, borderRadius: radius, backgroundColor: colors.border },
        animatedStyle,
      ]}
    />
  );
}

export function SkeletonRow(): ReactElement {
  return (
    <View style={styles.row}>
      <Skeleton width={40} height={40} radius={RADII.full} />
      <View style={styles.lines}>
        <Skeleton width="55%" />
        <Skeleton width="85%" height={12} />
      </View>
    </View>
  );
}

/** One card with a heading and a paragraph. */
export function SkeletonDetail(): ReactElement {
  return (
    <Card accessible aria-busy aria-label={i18n.t('Loading')} style={styles.card}>
      <SkeletonRow />
      <Skeleton height={12} />
      <Skeleton height={12} />
      <Skeleton width="60%" height={12} />
    </Card>
  );
}

export function SkeletonCards({ count = 3 }: { count?: number }): ReactElement {
  const cardKeys = Array.from({ length: count }, (_, index) => `skeleton-${index}`);
  return (
    <View accessible aria-busy aria-label={i18n.t('Loading')} style={styles.cards}>
      {cardKeys.map((cardKey) => (
        <Card key={cardKey} style={styles.card}>
          <SkeletonRow />
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: SPACING.md },
  card: { gap: SPACING.md, paddingVertical: SPACING.xl },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  lines: { flex: 1, gap: SPACING.xs },
});
