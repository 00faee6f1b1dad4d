import type { DoorKind } from '@foyer/contracts/door-settings';
import type { ColorName } from '@foyer/design-tokens';
import type { IconName } from '@foyer/mobile-ui';

export type TileState =
  | 'idle'
  | 'unlocking'
  | 'open'
  | 'failed'
  | 'relocked'
  | 'offline'
  | 'closed'
  | 'locked_down'
  | 'faulty';

export const DOOR_KIND_ICONS: Record<DoorKind, IconName> = {
  entrance: 'enter-outline',
  gate: 'grid-outline',
  garage: 'car-outline',
  gym: 'barbell-outline',
  pool: 'water-outline',
  bike_room: 'bicycle-outline',
  package_room: 'cube-outline',
  utility: 'construct-outline',
  other: 'lock-closed-outline',
};

/** A tile in any other state shows the icon of its door's kind. */
export const TILE_ICONS: Partial<Record<TileState, IconName>> = {
  open: 'lock-open-outline',
  failed: 'alert-outline',
  offline: 'bluetooth-outline',
  locked_down: 'shield-outline',
  faulty: 'warning-outline',
};

type TileColors = Record<'fill' | 'border' | 'name' | 'status' | 'iconFill' | 'icon', ColorName>;

const MUTED_COLORS: TileColors = {
  fill: 'surfaceMuted',
  border: 'border',
  name: 'textMuted',
  status: 'textMuted',
  iconFill: 'surface',
  icon: 'textMuted',
};

export const TILE_COLORS: Record<TileState, TileColors> = {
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
  relocked: MUTED_COLORS,
  offline: MUTED_COLORS,
  closed: MUTED_COLORS,
  locked_down: { ...MUTED_COLORS, iconFill: 'dangerSubtle', icon: 'danger' },
  faulty: { ...MUTED_COLORS, iconFill: 'warningSubtle', icon: 'warning' },
};
