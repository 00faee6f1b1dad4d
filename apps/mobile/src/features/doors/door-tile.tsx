import type { Door } from '@foyer/contracts/doors';
import type { ColorName } from '@foyer/design-tokens';
import {
  Icon,
  type IconName,
  RADII,
  SPACING,
  SpringPressable,
  Text,
  useTheme,
} from '@foyer/mobile-ui';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useIsOffline } from '../../api/connectivity';
import { useDoorActivity } from './door-activity-store';
import { RelockCountdown } from './relock-countdown';
import { useDoorTap } from './use-door-tap';

export const DOOR_TILE_HEIGHT = 128;

type TileState = 'idle' | 'unlocking' | 'open' | 'failed' | 'offline';

const STATUS_TEXTS: Record<Exclude<TileState, 'failed'>, string> = {
  idle: 'Tap to unlock',
  unlocking: 'Unlocking…',
  open: 'Open',
  offline: 'Offline – BLE only',
};

const ICONS: Record<Exclude<TileState, 'unlocking'>, IconName> = {
  idle: 'lock-closed-outline',
  open: 'lock-open-outline',
  failed: 'alert-outline',
  offline: 'bluetooth-outline',
};

type TileColors = Record<'fill' | 'border' | 'name' | 'status' | 'iconFill' | 'icon', ColorName>;

const TILE_COLORS: Record<TileState, TileColors> = {
  idle: {
    fill: 'surface',
    border: 'border',
    name: 'text',
    status: 'textMuted',
    iconFill: 'accentSubtle',
    icon: 'accent',
  },
  unlocking: {
    fill: 'accentSubtle',
    border: 'accent',
    name: 'text',
    status: 'accent',
    iconFill: 'accent',
    icon: 'onAccent',
  },
  open: {
    fill: 'success',
    border: 'success',
    name: 'onSuccess',
    status: 'onSuccess',
    iconFill: 'onSuccess',
    icon: 'success',
  },
  failed: {
    fill: 'dangerSubtle',
    border: 'danger',
    name: 'text',
    status: 'danger',
    iconFill: 'danger',
    icon: 'onDanger',
  },
  offline: {
    fill: 'surfaceMuted',
    border: 'border',
    name: 'textMuted',
    status: 'textMuted',
    iconFill: 'surface',
    icon: 'textMuted',
  },
};

export function DoorTile({ door }: { door: Door }): ReactElement {
  const { colors } = useTheme();
  const activity = useDoorActivity(door.id);
  const handleTap = useDoorTap(door);
  const defaultState = useIsOffline() ? 'offline' : 'idle';
  const state = activity?.status ?? defaultState;
  const statusText =
    activity?.status === 'failed'
      ? activity.reason
      : STATUS_TEXTS[activity?.status ?? defaultState];

  const tileColors = TILE_COLORS[state];
  const backgroundColor = colors[tileColors.fill];
  const borderColor = colors[tileColors.border];
  const animatedColors = useAnimatedStyle(() => ({
    backgroundColor: withTiming(backgroundColor, { duration: 150 }),
    borderColor: withTiming(borderColor, { duration: 150 }),
  }));

  return (
    <SpringPressable
      accessibilityLabel={`${door.name}, ${statusText}`}
      aria-busy={state === 'unlocking'}
      onPress={handleTap}
      style={styles.pressable}
    >
      <Animated.View style={[styles.tile, animatedColors]}>
        <View style={styles.topRow}>
          <View style={[styles.icon, { backgroundColor: colors[tileColors.iconFill] }]}>
            {state === 'unlocking' ? (
              <ActivityIndicator color={colors[tileColors.icon]} />
            ) : (
              <Icon name={ICONS[state]} size={20} color={tileColors.icon} />
            )}
          </View>
          {activity?.status === 'open' && <RelockCountdown relocksAtMs={activity.relocksAtMs} />}
        </View>
        <View>
          <Text variant="bodyStrong" color={tileColors.name}>
            {door.name}
          </Text>
          <Text variant={activity ? 'label' : 'secondary'} color={tileColors.status}>
            {statusText}
          </Text>
        </View>
      </Animated.View>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  pressable: { flexGrow: 1 },
  tile: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: SPACING.sm,
    minHeight: DOOR_TILE_HEIGHT,
    padding: SPACING.md,
    borderRadius: RADII.card,
    borderWidth: 1,
  },
  topRow: { flexDirection: 'row', justifyContent: 'space-between' },
  icon: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
  },
});
