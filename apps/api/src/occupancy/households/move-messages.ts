import { hasMovedIn } from '@foyer/contracts/membership-period';
import { createFullDateTimeMessage } from '@foyer/contracts/time-format';
import { createUnitNameMessage } from '@foyer/contracts/unit-name';
import type { Period } from '#identity/memberships/period-fields';
import type { UnitName } from '#identity/units/units.repository';
import type { NotificationMessages } from '#messaging/notifications/notification-text';

export function describeMoveOut({ endsAt }: Period, timeZone: string): NotificationMessages {
  if (!endsAt) {
    return {
      title: /* i18n */ { id: 'move_out_cancelled.title', message: 'Your move-out was cancelled' },
      body: /* i18n */ { id: 'move_out_cancelled.body', message: 'Your access continues.' },
    };
  }
  return {
    title: /* i18n */ { id: 'move_out_scheduled.title', message: 'Your move-out is scheduled' },
    body: /* i18n */ {
      id: 'move_out_scheduled.body',
      message: 'Your access and the keys you shared end on {endsAt}.',
      values: { endsAt: createFullDateTimeMessage(endsAt, timeZone) },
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
