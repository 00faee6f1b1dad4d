import { useTickets } from '@foyer/api-client/tickets';
import { Button, PagedList } from '@foyer/mobile-ui';
import { useLingui } from '@lingui/react';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useCurrentMembership } from '../memberships/current-membership';
import { ResidentTicketCard } from './ticket-card';

function openNewRequest(): void {
  router.navigate('/new-request');
}

export function MaintenanceScreen(): ReactElement {
  const { i18n } = useLingui();
  const { communityId } = useCurrentMembership();
  const ticketsQuery = useTickets(communityId, { scope: 'own' });

  return (
    <PagedList
      query={ticketsQuery}
      tabHeader={{
        label: i18n.t({ id: 'tickets.own', message: 'Your requests' }),
        title: i18n.t({ id: 'tickets.tab', message: 'Maintenance' }),
        action: (
          <Button
            size="small"
            label={i18n.t({ id: 'tickets.new', message: 'New request' })}
            onPress={openNewRequest}
          />
        ),
      }}
      renderItem={(ticket) => <ResidentTicketCard ticket={ticket} />}
      empty={{
        icon: 'construct-outline',
        title: i18n.t({ id: 'tickets.empty', message: 'No requests yet' }),
        message: i18n.t(
          'When something needs fixing, send a request and follow its progress here.',
        ),
        action: { label: i18n.t('Report a problem'), onPress: openNewRequest },
      }}
    />
  );
}
