import { i18n } from '@foyer/contracts/i18n';
import { DELIVERY_DURATION_MINUTES } from '@foyer/contracts/key-state';
import type { CreateKeyInput } from '@foyer/contracts/keys';
import type { WeeklyHours } from '@foyer/contracts/weekly-hours';

const INITIAL_WEEKLY_HOURS: WeeklyHours = { weekdays: [], startTime: '09:00', endTime: '17:00' };

export const KEY_KIND_OPTIONS = [
  { value: 'visit', label: /* i18n */ 'Visit', icon: 'person-outline' },
  { value: 'delivery', label: /* i18n */ 'Delivery', icon: 'cube-outline' },
  { value: 'weekly', label: /* i18n */ 'Weekly', icon: 'repeat-outline' },
  { value: 'single_use', label: /* i18n */ 'Single use', icon: 'flash-outline' },
] as const;
export type KeyKind = (typeof KEY_KIND_OPTIONS)[number]['value'];

export function describeKeyKind(kind: KeyKind): string {
  switch (kind) {
    case 'visit':
      return i18n.t('Your guest can come and go until the key ends.');
    case 'delivery':
      return i18n.t('Ends {minuteCount} minutes after the first door opens.', {
        minuteCount: DELIVERY_DURATION_MINUTES,
      });
    case 'weekly':
      return i18n.t('Works every week, on the days and hours you choose.');
    case 'single_use':
      return i18n.t('Opens one door, one time.');
  }
}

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
