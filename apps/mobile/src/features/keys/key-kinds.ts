import { DELIVERY_DURATION_MINUTES } from '@foyer/contracts/key-state';
import type { CreateKeyInput } from '@foyer/contracts/keys';
import type { WeeklyHours } from '@foyer/contracts/weekly-hours';

const INITIAL_WEEKLY_HOURS: WeeklyHours = { weekdays: [], startTime: '09:00', endTime: '17:00' };

export const KEY_KIND_OPTIONS = [
  { value: 'visit', label: 'Visit', icon: 'person-outline' },
  { value: 'delivery', label: 'Delivery', icon: 'cube-outline' },
  { value: 'weekly', label: 'Weekly', icon: 'repeat-outline' },
  { value: 'single_use', label: 'Single use', icon: 'flash-outline' },
] as const;
export type KeyKind = (typeof KEY_KIND_OPTIONS)[number]['value'];

export const KEY_KIND_HINTS: Record<KeyKind, string> = {
  visit: 'Your guest can come and go until the key ends.',
  delivery: `Ends ${DELIVERY_DURATION_MINUTES} minutes after the first door opens.`,
  weekly: 'Works every week, on the days and hours you choose.',
  single_use: 'Opens one door, one time.',
};

type KindFields = Pick<CreateKeyInput, 'singleUse' | 'delivery' | 'weeklyHours'>;

export function getKeyKind({ singleUse, delivery, weeklyHours }: KindFields): KeyKind {
  if (weeklyHours) return 'weekly';
  if (delivery) return 'delivery';
  return singleUse ? 'single_use' : 'visit';
}

export function getKindFields(kind: KeyKind, weeklyHours?: WeeklyHours | null): KindFields {
  return {
    singleUse: kind === 'single_use',
    delivery: kind === 'delivery',
    weeklyHours: kind === 'weekly' ? (weeklyHours ?? INITIAL_WEEKLY_HOURS) : null,
  };
}
