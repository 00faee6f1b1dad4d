import { usePerson } from '@foyer/api-client/people';
import { DetailPanel } from '@foyer/web-ui/detail-panel';
import type { ReactElement } from 'react';
import { getPersonName } from '../households/person-labels';
import { useCommunity } from '../portal/community-context';
import { PersonPageLink } from '../portal/portal-link';
import { EntitlementList } from './entitlement-list';

interface EntitlementsPanelProps {
  membershipId: string;
  onClose: () => void;
}

export function EntitlementsPanel({ membershipId, onClose }: EntitlementsPanelProps): ReactElement {
  const { data: person } = usePerson(useCommunity().id, membershipId);
  return (
    <DetailPanel
      title={person ? getPersonName(person) : 'Doors'}
      description="The doors that they may open, and why."
      onClose={onClose}
    >
      <EntitlementList membershipId={membershipId} />
      <PersonPageLink membershipId={membershipId} />
    </DetailPanel>
  );
}
