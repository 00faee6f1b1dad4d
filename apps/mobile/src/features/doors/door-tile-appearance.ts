import type { ColorName } from '@foyer/design-tokens';
import type { IconName } from '@foyer/mobile-ui';

type TileState = 'idle' | 'unlocking' | 'open' | 'failed' | 'offline';

export const STATUS_TEXTS: Record<Exclude<TileState, 'failed'>, string> = {
  idle: 'Tap to unlock',
  unlocking: 'Unlocking…',
  open: 'Open',
  offline: 'Offline – BLE only',
};

export const TILE_ICONS: Record<Exclude<TileState, 'unlocking'>, IconName> = {
  idle: 'lock-closed-outline',
  open: 'lock-open-outline',
  failed: 'alert-outline',
  offline: 'bluetooth-outline',
};

type TileColors = Record<'fill' | 'border' | 'name' | 'status' | 'iconFill' | 'icon', ColorName>;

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
  offline: {
    fill: 'surfaceMuted',
    border: 'border',
    name: 'textMuted',
    status: 'textMuted',
    iconFill: 'surface',
    icon: 'textMuted',
  },
};
