import type { ActivityItem } from '@foyer/contracts/activity';
import { formatTime } from '@foyer/contracts/time-format';
import type { CallState } from '@foyer/contracts/visits';
import { type IconName, Row, type Tone } from '@foyer/mobile-ui';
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

const CALL_TITLES: Partial<Record<CallState, string>> = {
  answered: 'Answered call',
  declined: 'Declined call',
  missed: 'Missed call',
  dnd_skipped: 'Call during Do Not Disturb',
};

function getTitle({ kind, holderName, callState, openedDoor }: ActivityItem): string {
  switch (kind) {
    case 'tap':
      return 'You came in';
    case 'ble':
      return 'You came in by Bluetooth';
    case 'pin':
      return 'You came in with your PIN';
    case 'key_link':
      return `${holderName} came in`;
    case 'key_pin':
      return `${holderName} came in with a PIN`;
    case 'call':
      if (openedDoor) return 'Caller let in';
      return (callState && CALL_TITLES[callState]) ?? 'Incoming call';
  }
}

export function ActivityRow({ item }: { item: ActivityItem }): ReactElement {
  const time = formatTime(item.at, useTimeZone());
  return (
    <Row
      {...KIND_APPEARANCES[item.kind]}
      title={getTitle(item)}
      subtitle={`${time} · ${item.locationName}`}
    />
  );
}
