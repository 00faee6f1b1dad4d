import { TONES } from '@foyer/design-tokens';
import {
  Icon,
  type IconName,
  RADII,
  SPACING,
  SpringPressable,
  Text,
  type Tone,
  useTheme,
} from '@foyer/mobile-ui';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

const CIRCLE_SIZE = 72;
const ICON_SIZE = 32;

export function HangUpIcon(): ReactElement {
  return (
    <View style={styles.hangUpIcon}>
      <Icon name="call-outline" size={ICON_SIZE} color="onDanger" />
    </View>
  );
}

interface CallButtonProps {
  label: string;
  icon: IconName | ReactElement;
  tone: Tone;
  isBusy?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

export function CallButton({
  label,
  icon,
  tone,
  isBusy = false,
  disabled = false,
  onPress,
}: CallButtonProps): ReactElement {
  const { colors } = useTheme();
  const { solid, onSolid } =
    tone === 'neutral' ? ({ solid: 'surfaceRaised', onSolid: 'text' } as const) : TONES[tone];
  const symbol =
    typeof icon === 'string' ? <Icon name={icon} size={ICON_SIZE} color={onSolid} /> : icon;
  return (
    <SpringPressable
      accessibilityLabel={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={onPress}
      style={styles.button}
    >
      <View style={[styles.circle, { backgroundColor: colors[solid] }]}>
        {isBusy ? <ActivityIndicator color={colors[onSolid]} /> : symbol}
      </View>
      <Text variant="label" color="onOverlay" align="center">
        {label}
      </Text>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, alignItems: 'center', gap: SPACING.xs },
  hangUpIcon: { transform: [{ rotate: '135deg' }] },
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
  },
});
