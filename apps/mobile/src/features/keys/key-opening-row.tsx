import type { RelayStatus } from '@foyer/contracts/access-events';
import type { KeyOpening } from '@foyer/contracts/keys';
import { formatDateTime } from '@foyer/contracts/time-format';
import { Row, StateChip, type StateChipProps } from '@foyer/mobile-ui';
import { useLingui } from '@lingui/react';
import type { ReactElement } from 'react';
import { useTimeZone } from '../memberships/current-membership';

const DENIED_CHIP: StateChipProps = { label: /* i18n */ 'Refused', tone: 'danger' };

const RELAY_STATUS_CHIPS: Record<RelayStatus, StateChipProps> = {
  pulsed: { label: /* i18n */ 'Opened', tone: 'success' },
  not_pulsed: { label: /* i18n */ 'Didn’t open', tone: 'warning' },
  unconfirmed: { label: /* i18n */ 'Not confirmed', tone: 'neutral' },
};

const DENIAL_DESCRIPTIONS: Record<string, string> = {
  scheduled: /* i18n */ 'Key wasn’t active yet',
  outside_hours: /* i18n */ 'Outside the key’s hours',
  used: /* i18n */ 'Key was already used',
  expired: /* i18n */ 'Key had expired',
  revoked: /* i18n */ 'Key was revoked',
  door_not_allowed: /* i18n */ 'Key doesn’t open this door',
  rate_limited: /* i18n */ 'Key was used too often',
  outside_opening_hours: /* i18n */ 'Outside the door’s opening hours',
  door_closed: /* i18n */ 'Door was closed',
  locked_down: /* i18n */ 'Door was locked down',
};

export function KeyOpeningRow({ opening }: { opening: KeyOpening }): ReactElement {
  const { i18n } = useLingui();
  const time = formatDateTime(opening.at, useTimeZone());
  const denial = opening.reason && DENIAL_DESCRIPTIONS[opening.reason];
  const chip = opening.result === 'denied' ? DENIED_CHIP : RELAY_STATUS_CHIPS[opening.relayStatus];
  return (
    <Row
      title={opening.doorName}
      subtitle={denial ? `${time}\n${i18n.t(denial)}` : time}
      trailing={<StateChip label={i18n.t(chip.label)} tone={chip.tone} />}
    />
  );
}
