import { hasMovedIn, hasMovedOut } from '@foyer/contracts/membership-period';
import { createFullDateTimeMessage } from '@foyer/contracts/time-format';
import { createUnitNameMessage } from '@foyer/contracts/unit-name';
import { getMoveOutTime, type MoveOutSchedule } from '#identity/memberships/move-out-schedule';
import type { Period } from '#identity/memberships/period-fields';
import type { UnitName } from '#identity/units/units.repository';
import type { NotificationMessages } from '#messaging/notifications/notification-text';

export function describeMoveOut(schedule: MoveOutSchedule, timeZone: string): NotificationMessages {
  const movesOutAt = getMoveOutTime(schedule);
  if (!movesOutAt) {
    return {
      title: /* i18n */ { id: 'move_out_cancelled.title', message: 'Your move-out was cancelled' },
      body: /* i18n */ { id: 'move_out_cancelled.body', message: 'Your access continues.' },
    };
  }
  const values = { endsAt: createFullDateTimeMessage(movesOutAt, timeZone) };
  return {
    title: /* i18n */ { id: 'move_out_scheduled.title', message: 'Your move-out is scheduled' },
    body: hasMovedOut(schedule, movesOutAt)
      ? /* i18n */ {
          id: 'move_out_scheduled.body',
          message: 'Your access and the keys you shared end on {endsAt}.',
          values,
        }
      : /* i18n */ {
          id: 'move_out_scheduled.staff_body',
          message:
            'Your unit’s calls and the keys you shared end on {endsAt}. You stay on the staff.',
          values,
        },
  };
}

export function describeMoveIn(
  { startsAt }: Period,
  timeZone: string,
  now: Date,
): NotificationMessages {
  return {
    title: /* i18n */ { id: 'move_in.title', message: 'Your move-in date has changed' },
    body:
      !startsAt || hasMovedIn({ startsAt }, now)
        ? /* i18n */ { id: 'move_in.started_body', message: 'Your access has started.' }
        : /* i18n */ {
            id: 'move_in.body',
            message: 'Your access starts on {startsAt}.',
            values: { startsAt: createFullDateTimeMessage(startsAt, timeZone) },
          },
  };
}

export function describeTransfer(unit: UnitName): NotificationMessages {
  return {
    title: /* i18n */ {
      id: 'transfer.title',
      message: 'Your unit is now {unitName}',
      values: { unitName: createUnitNameMessage(unit) },
    },
    body: /* i18n */ {
      id: 'transfer.body',
      message:
        'Your points, requests and keys came with you. A key no longer opens a door that you can’t open yourself.',
    },
  };
}
