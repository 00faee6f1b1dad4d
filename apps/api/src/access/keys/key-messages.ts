import { createFullDateTimeMessage } from '@foyer/contracts/time-format';
import type { NotificationMessages } from '#messaging/notifications/notification-text';
import type { KeyRow } from './keys.tables';

interface Overuse {
  key: KeyRow;
  doorName: string;
  isPaused: boolean;
}

export function describeArrival({ holderName }: KeyRow, doorName: string): NotificationMessages {
  return {
    title: /* i18n */ {
      id: 'guest_arrival.title',
      message: '{holderName} has arrived',
      values: { holderName },
    },
    body: /* i18n */ {
      id: 'guest_arrival.body',
      message: 'They opened {doorName} with your key.',
      values: { doorName },
    },
  };
}

export function describeRevocation({ holderName }: KeyRow): NotificationMessages {
  return {
    title: /* i18n */ {
      id: 'key_revoked.title',
      message: 'A manager revoked your key for {holderName}',
      values: { holderName },
    },
    body: /* i18n */ {
      id: 'key_revoked.body',
      message: 'Its link and PIN no longer open any door.',
    },
  };
}

export function describeOveruseForIssuer({
  key,
  doorName,
  isPaused,
}: Overuse): NotificationMessages {
  return {
    title: /* i18n */ {
      id: 'key_overuse.title',
      message: '{holderName} keeps opening {doorName}',
      values: { holderName: key.holderName, doorName },
    },
    body: isPaused
      ? /* i18n */ {
          id: 'key_overuse.paused_body',
          message:
            'The key is paused at this door for a few minutes. Revoke it if you didn’t expect this.',
        }
      : /* i18n */ { id: 'key_overuse.body', message: 'Revoke the key if you didn’t expect this.' },
  };
}

export function describeOveruseForStaff({
  key,
  doorName,
  isPaused,
}: Overuse): NotificationMessages {
  const values = { doorName };
  return {
    title: key.purpose
      ? /* i18n */ {
          id: 'key_overuse.pass_title',
          message: 'A pass keeps opening {doorName}',
          values,
        }
      : /* i18n */ {
          id: 'key_overuse.staff_title',
          message: 'A shared key keeps opening {doorName}',
          values,
        },
    body: isPaused
      ? /* i18n */ {
          id: 'key_overuse.staff_paused_body',
          message: 'It is paused at this door for a few minutes. The access log shows whose it is.',
        }
      : /* i18n */ { id: 'key_overuse.staff_body', message: 'The access log shows whose it is.' },
  };
}

export function describeEnding(key: KeyRow, endsAt: Date, timeZone: string): NotificationMessages {
  const values = { holderName: key.holderName };
  return {
    title: key.purpose
      ? /* i18n */ {
          id: 'key_ending.pass_title',
          message: 'The pass for {holderName} ends soon',
          values,
        }
      : /* i18n */ {
          id: 'key_ending.title',
          message: 'Your weekly key for {holderName} ends soon',
          values,
        },
    body: /* i18n */ {
      id: 'key_ending.body',
      message: 'It works until {endsAt}. Renew it to keep the same link and PIN.',
      values: { endsAt: createFullDateTimeMessage(endsAt, timeZone) },
    },
  };
}
