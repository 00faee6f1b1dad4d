import type { JoinStatus } from '@foyer/contracts/households';
import type { Tone } from '@foyer/design-tokens';
import { StateChip } from '@foyer/web-ui/state-chip';
import type { ReactElement } from 'react';

const CHIPS: Record<JoinStatus, { label: string; tone: Tone }> = {
  joined: { label: 'Joined', tone: 'success' },
  no_account: { label: 'No account', tone: 'success' },
  invited: { label: 'Invited', tone: 'info' },
  not_invited: { label: 'Not invited', tone: 'warning' },
  unconfirmed: { label: 'Still here?', tone: 'warning' },
};

const MEMBER_STATUSES: JoinStatus[] = ['joined', 'no_account'];
const STATUSES_BY_PRIORITY: JoinStatus[] = [
  'unconfirmed',
  'not_invited',
  'invited',
  ...MEMBER_STATUSES,
];

export function JoinStatusChip({ status }: { status: JoinStatus }): ReactElement {
  return <StateChip tone={CHIPS[status].tone}>{CHIPS[status].label}</StateChip>;
}

export function UnitStatusChip({ statuses }: { statuses: JoinStatus[] }): ReactElement {
  const status = STATUSES_BY_PRIORITY.find((candidate) => statuses.includes(candidate));
  const joinedCount = statuses.filter((candidate) => MEMBER_STATUSES.includes(candidate)).length;
  if (!status) return <StateChip>Vacant</StateChip>;
  if (joinedCount === 0 || joinedCount === statuses.length)
    return <JoinStatusChip status={status} />;
  return (
    <StateChip tone={CHIPS[status].tone}>
      {joinedCount} of {statuses.length} joined
    </StateChip>
  );
}
