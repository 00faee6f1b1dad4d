import { useTickets } from '@foyer/api-client/tickets';
import { Button, PagedList } from '@foyer/mobile-ui';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useCurrentMembership } from '../memberships/current-membership';
import { ResidentTicketCard } from './ticket-card';

function openNewRequest(): void {
  router.navigate('/new-request');
}

export function MaintenanceScreen(): ReactElement {
  const { communityId } = useCurrentMembership();
  const ticketsQuery = useTickets(communityId, { scope: 'own' });

  return (
    <PagedList
      query={ticketsQuery}
      tabHeader={{
        label: 'Your requests',
        title: 'Maintenance',
        action: <Button size="small" label="New request" onPress={openNewRequest} />,
      }}
      renderItem={(ticket) => <ResidentTicketCard ticket={ticket} />}
      empty={{
        icon: 'construct-outline',
        title: 'No requests yet',
        message: 'When something needs fixing, send a request and follow its progress here.',
        action: { label: 'Report a problem', onPress: openNewRequest },
      }}
    />
  );
}
