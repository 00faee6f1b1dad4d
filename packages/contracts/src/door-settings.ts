import { DOOR_OPEN_DURATION_MS } from './unlock-timing';

export const DOOR_KINDS = [
  'entrance',
  'gate',
  'garage',
  'gym',
  'pool',
  'bike_room',
  'package_room',
  'utility',
  'other',
] as const;
export type DoorKind = (typeof DOOR_KINDS)[number];

export const MIN_PULSE_DURATION_MS = 200;
export const MAX_PULSE_DURATION_MS = 30_000;
export const MAX_WEEKLY_PERIOD_COUNT = 21;
export const MAX_HOLD_DURATION_HOURS = 24;
export const MAX_DOOR_NOTE_LENGTH = 200;

/** A door with these settings opens at any time, for 5 s, also with a shared key. */
export const DEFAULT_DOOR_SETTINGS = {
  kind: 'entrance',
  pulseDurationMs: DOOR_OPEN_DURATION_MS,
  isShareable: true,
  isContinuousDuty: false,
  hasSensor: false,
  maxOpenSeconds: 120,
} as const;
