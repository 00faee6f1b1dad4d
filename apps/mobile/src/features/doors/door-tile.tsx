import type { Door } from '@foyer/contracts/doors';
import {
  Icon,
  RADII,
  SPACING,
  SpringPressable,
  Text,
  useHasLargeText,
  useTheme,
} from '@foyer/mobile-ui';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useDoorActivity } from './door-activity-store';
import { DOOR_KIND_ICONS, TILE_COLORS, TILE_ICONS } from './door-tile-appearance';
import { RelockCountdown } from './relock-countdown';
import { useDoorTap } from './use-door-tap';
import { useTileStatus } from './use-tile-status';

export const DOOR_TILE_HEIGHT = 128;

/** The characters of a name that fit one line of a tile, and three lines. */
const MAX_SINGLE_LINE_NAME_LENGTH = 14;
const MAX_FULL_SIZE_NAME_LENGTH = 32;

interface DoorTileProps {
  door: Door;
  /** The length of the grid's longest name, so that all of its tiles have the same layout. */
  maxNameLength: number;
}

/** A name is never truncated, since two doors may differ only in their last word. */
export function DoorTile({ door, maxNameLength }: DoorTileProps): ReactElement {
  const { colors } = useTheme();
  const activity = useDoorActivity(door.id);
  const handleTap = useDoorTap(door);
  const { state, text: statusText } = useTileStatus(door);

  const tileColors = TILE_COLORS[state];
  const backgroundColor = colors[tileColors.fill];
  const borderColor = colors[tileColors.border];
  const animatedColors = useAnimatedStyle(() => ({
    backgroundColor: withTiming(backgroundColor, { duration: 150 }),
    borderColor: withTiming(borderColor, { duration: 150 }),
  }));

  // A compact tile has its status beside the icon, which leaves the remaining height to the name.
  const isCompact = useHasLargeText() || maxNameLength > MAX_SINGLE_LINE_NAME_LENGTH;
  const iconSize = isCompact ? 28 : 40;

  return (
    <SpringPressable
      accessibilityLabel={`${door.name}, ${statusText}`}
      aria-busy={state === 'unlocking'}
      onPress={handleTap}
      style={styles.pressable}
    >
      <Animated.View style={[styles.tile, isCompact && styles.compactTile, animatedColors]}>
        <View style={styles.topRow}>
          <View
            style={[
              styles.icon,
              { width: iconSize, height: iconSize, backgroundColor: colors[tileColors.iconFill] },
            ]}
          >
            {state === 'unlocking' ? (
              <ActivityIndicator color={colors[tileColors.icon]} />
            ) : (
              <Icon
                name={TILE_ICONS[state] ?? DOOR_KIND_ICONS[door.kind]}
                size={isCompact ? 16 : 20}
                color={tileColors.icon}
              />
            )}
          </View>
          {isCompact && (
            <Text variant="caption" color={tileColors.status} style={styles.compactStatus}>
              {statusText}
            </Text>
          )}
          {activity?.status === 'open' && (
            <RelockCountdown relocksAtMs={activity.relocksAtMs} size={iconSize} />
          )}
        </View>
        <View>
          <Text
            variant={maxNameLength > MAX_FULL_SIZE_NAME_LENGTH ? 'label' : 'bodyStrong'}
            color={tileColors.name}
          >
            {door.name}
          </Text>
          {!isCompact && (
            <Text variant={activity ? 'label' : 'secondary'} color={tileColors.status}>
              {statusText}
            </Text>
          )}
        </View>
      </Animated.View>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  pressable: { flexGrow: 1 },
  tile: {
    flexGrow: 1,
    gap: SPACING.sm,
    minHeight: DOOR_TILE_HEIGHT,
    padding: SPACING.md,
    borderRadius: RADII.card,
    borderWidth: 1,
  },
  compactTile: { justifyContent: 'space-between', gap: SPACING.xxs, padding: SPACING.sm },
  topRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
  },
  compactStatus: { flex: 1 },
  icon: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
  },
});
