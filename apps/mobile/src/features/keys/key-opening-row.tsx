import type { RelayStatus } from '@foyer/contracts/access-events';
import type { KeyOpening } from '@foyer/contracts/keys';
import { formatDateTime } from '@foyer/contracts/time-format';
import { Row, StateChip, type StateChipProps } from '@foyer/mobile-ui';
import type { ReactElement } from 'react';
import { useTimeZone } from '../memberships/current-membership';

const DENIED_CHIP: StateChipProps = { label: 'Refused', tone: 'danger' };

const RELAY_STATUS_CHIPS: Record<RelayStatus, StateChipProps> = {
  pulsed: { label: 'Opened', tone: 'success' },
  not_pulsed: { label: 'Didn’t open', tone: 'warning' },
  unconfirmed: { label: 'Not confirmed', tone: 'neutral' },
};

const DENIAL_DESCRIPTIONS: Record<string, string> = {
  scheduled: 'Key wasn’t active yet',
  outside_hours: 'Outside the key’s hours',
  used: 'Key was already used',
  expired: 'Key had expired',
  revoked: 'Key was revoked',
  door_not_allowed: 'Key doesn’t open this door',
};

export function KeyOpeningRow({ opening }: { opening: KeyOpening }): ReactElement {
  const time = formatDateTime(opening.at, useTimeZone());
  const denial = opening.reason && DENIAL_DESCRIPTIONS[opening.reason];
  const chip = opening.result === 'denied' ? DENIED_CHIP : RELAY_STATUS_CHIPS[opening.relayStatus];
  return (
    <Row
      title={opening.doorName}
      subtitle={denial ? `${time}\n${denial}` : time}
      trailing={<StateChip {...chip} />}
    />
  );
}
