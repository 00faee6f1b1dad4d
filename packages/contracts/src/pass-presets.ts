import type { Duration } from 'date-fns';
import { isResidentDoor } from './door-access';
import type { DoorKind } from './door-settings';
import type { Door } from './doors';
import { listEntryDoors } from './key-presets';
import { KEY_STATE_CHIPS, type KeyState } from './key-state';
import type { PassPurpose } from './passes';
import { PASS_PURPOSES } from './passes';
import { WEEKDAYS, type WeeklyHours } from './weekly-hours';

interface PassPreset {
  label: string;
  description: string;
  duration: Duration;
  weeklyHours: WeeklyHours | null;
  /** In addition to the entry doors. */
  doorKinds: DoorKind[];
}

/** A vendor's hours, and the initial ones when hours are turned on for any other pass. */
export const DEFAULT_PASS_HOURS: WeeklyHours = {
  weekdays: ['mon', 'tue', 'wed', 'thu', 'fri'],
  startTime: '08:00',
  endTime: '18:00',
};

export const PASS_PRESETS: Record<PassPurpose, PassPreset> = {
  carrier: {
    label: 'Carrier',
    description: 'Daytime for a year. Can tell residents about parcels from a kiosk.',
    duration: { years: 1 },
    weeklyHours: { weekdays: [...WEEKDAYS], startTime: '07:00', endTime: '21:00' },
    doorKinds: ['package_room'],
  },
  vendor: {
    label: 'Vendor',
    description: 'Working hours on weekdays, for three months.',
    duration: { months: 3 },
    weeklyHours: DEFAULT_PASS_HOURS,
    doorKinds: [],
  },
  tour: {
    label: 'Tour',
    description: 'Two hours, with the gym and the pool.',
    duration: { hours: 2 },
    weeklyHours: null,
    doorKinds: ['gym', 'pool'],
  },
  lockout: {
    label: 'Locked-out resident',
    description: 'The way in, for 24 hours.',
    duration: { days: 1 },
    weeklyHours: null,
    doorKinds: [],
  },
  other: {
    label: 'Other',
    description: 'A week, at any hour.',
    duration: { weeks: 1 },
    weeklyHours: null,
    doorKinds: [],
  },
};

export const PASS_PURPOSE_OPTIONS = PASS_PURPOSES.map((value) => ({
  value,
  label: PASS_PRESETS[value].label,
}));

const ENDS_SOON_CHIP = { label: 'Ends soon', tone: 'warning' } as const;

/** A preset never includes a managers-only door. */
export function listPresetDoorIds(purpose: PassPurpose, doors: Door[]): string[] {
  const entryDoors = listEntryDoors(doors);
  return doors
    .filter(isResidentDoor)
    .filter(
      (door) => entryDoors.includes(door) || PASS_PRESETS[purpose].doorKinds.includes(door.kind),
    )
    .map((door) => door.id);
}

export function getPassChip({
  state,
  endsSoon,
}: {
  state: KeyState;
  endsSoon: boolean;
}): (typeof KEY_STATE_CHIPS)[KeyState] | typeof ENDS_SOON_CHIP {
  return state === 'active' && endsSoon ? ENDS_SOON_CHIP : KEY_STATE_CHIPS[state];
}
