import type { Person } from '@foyer/contracts/people';
import { formatDateTime, formatFullDateTime } from '@foyer/contracts/time-format';
import { ROLE_LABELS } from '@foyer/contracts/users';
import { DetailList } from '@foyer/web-ui/detail-panel';
import type { ReactElement } from 'react';
import { formatPhone } from '../../components/text-format';
import { useCommunity } from '../portal/community-context';
import { getPersonHref } from '../portal/portal-hrefs';
import { PortalLink, UnitLink } from '../portal/portal-link';
import { PersonStatusChip } from './person-status-chip';

export function PersonDetails({ person }: { person: Person }): ReactElement {
  const { timezone } = useCommunity();
  const { unit, startsAt, endsAt, endedAt, groupNames, otherMemberships } = person;
  const formatInstant = (instant: string | null): string | null =>
    instant && formatDateTime(instant, timezone);

  const items = [
    { label: 'Status', value: <PersonStatusChip person={person} /> },
    { label: 'Role', value: ROLE_LABELS[person.role] },
    { label: 'Unit', value: unit && <UnitLink unit={unit} /> },
    { label: 'Email', value: person.email },
    { label: 'Phone', value: formatPhone(person.phone) },
    { label: 'Telephone for calls', value: formatPhone(person.callPhone) },
    { label: 'Joined', value: formatInstant(person.joinedAt) },
    { label: 'Accepted the privacy page', value: formatInstant(person.privacyAcceptedAt) },
    { label: 'Access from', value: formatInstant(startsAt) },
    { label: 'Access until', value: formatInstant(endedAt ?? endsAt) },
    {
      label: 'Access groups',
      value: groupNames.length > 0 && (
        <PortalLink href="/manage/access-groups">{groupNames.join(', ')}</PortalLink>
      ),
    },
    {
      label: 'Also joined',
      value:
        otherMemberships.length > 0 &&
        otherMemberships.map(({ id, joinedAt }) => (
          <p key={id}>
            <PortalLink href={getPersonHref(id)}>
              {formatFullDateTime(joinedAt, timezone)}
            </PortalLink>
          </p>
        )),
    },
  ];
  return <DetailList items={items.filter(({ value }) => value)} />;
}
