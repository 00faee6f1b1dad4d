import { Text, useTheme } from '@foyer/mobile-ui';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { useCountdown } from '../../use-countdown';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const VIEW_BOX = '0 0 40 40';
const RING = { cx: 20, cy: 20, r: 18, strokeWidth: 3, fill: 'none' };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

interface RelockCountdownProps {
  relocksAtMs: number;
  size: number;
}

/** The seconds until the door relocks, inside a ring that empties. */
export function RelockCountdown({ relocksAtMs, size }: RelockCountdownProps): ReactElement {
  const { colors } = useTheme();
  const remainingSeconds = useCountdown(relocksAtMs);
  const elapsedFraction = useSharedValue(0);
  const ringProps = useAnimatedProps(() => ({
    strokeDashoffset: elapsedFraction.get() * CIRCUMFERENCE,
  }));

  useEffect(() => {
    elapsedFraction.set(
      withTiming(1, { duration: relocksAtMs - Date.now(), easing: Easing.linear }),
    );
  }, [elapsedFraction, relocksAtMs]);

  return (
    <View style={[styles.countdown, { width: size, height: size }]}>
      <View style={styles.ring}>
        <Svg width={size} height={size} viewBox={VIEW_BOX}>
          <Circle {...RING} stroke={colors.onSuccess} opacity={0.25} />
          <AnimatedCircle
            {...RING}
            stroke={colors.onSuccess}
            strokeLinecap="round"
            strokeDasharray={CIRCUMFERENCE}
            animatedProps={ringProps}
          />
        </Svg>
      </View>
      <Text variant="bodyStrong" color="onSuccess" maxFontSizeMultiplier={1}>
        {remainingSeconds}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  countdown: { alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
