import type { ActivityItem } from '@foyer/contracts/activity';
import { formatTime } from '@foyer/contracts/time-format';
import type { CallState } from '@foyer/contracts/visits';
import { type IconName, Row, type Tone } from '@foyer/mobile-ui';
import type { I18n } from '@lingui/core';
import { useLingui } from '@lingui/react';
import type { ReactElement } from 'react';
import { useTimeZone } from '../memberships/current-membership';

const KIND_APPEARANCES: Record<ActivityItem['kind'], { icon: IconName; tone: Tone }> = {
  tap: { icon: 'lock-open-outline', tone: 'neutral' },
  ble: { icon: 'bluetooth-outline', tone: 'neutral' },
  pin: { icon: 'keypad-outline', tone: 'neutral' },
  key_link: { icon: 'key-outline', tone: 'success' },
  key_pin: { icon: 'keypad-outline', tone: 'success' },
  call: { icon: 'call-outline', tone: 'accent' },
};

const DEFAULT_CALL_TITLE = /* i18n */ 'Incoming call';
const CALL_TITLES: Partial<Record<CallState, string>> = {
  answered: /* i18n */ 'Answered call',
  declined: /* i18n */ 'Declined call',
  missed: /* i18n */ 'Missed call',
  dnd_skipped: /* i18n */ 'Call during Do Not Disturb',
};

function getTitle(i18n: I18n, { kind, holderName, callState, openedDoor }: ActivityItem): string {
  switch (kind) {
    case 'tap':
      return i18n.t('You came in');
    case 'ble':
      return i18n.t('You came in by Bluetooth');
    case 'pin':
      return i18n.t('You came in with your PIN');
    case 'key_link':
      return i18n.t('{holderName} came in', { holderName });
    case 'key_pin':
      return i18n.t('{holderName} came in with a PIN', { holderName });
    case 'call':
      if (openedDoor) return i18n.t('Caller let in');
      return i18n.t((callState && CALL_TITLES[callState]) ?? DEFAULT_CALL_TITLE);
  }
}

export function ActivityRow({ item }: { item: ActivityItem }): ReactElement {
  const { i18n } = useLingui();
  const time = formatTime(item.at, useTimeZone());
  return (
    <Row
      {...KIND_APPEARANCES[item.kind]}
      title={getTitle(i18n, item)}
      subtitle={`${time} · ${item.locationName}`}
    />
  );
}
