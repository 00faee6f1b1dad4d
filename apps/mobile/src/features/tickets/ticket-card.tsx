import { TICKET_CATEGORY_LABELS } from '@foyer/contracts/ticket-labels';
import type { Ticket } from '@foyer/contracts/tickets';
import { formatTimeAgo } from '@foyer/contracts/time-format';
import { formatUnitName } from '@foyer/contracts/unit-name';
import { Card, CardHeader, IconText, Text } from '@foyer/mobile-ui';
import { differenceInDays } from 'date-fns/differenceInDays';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTimeZone } from '../memberships/current-membership';
import { CATEGORY_ICONS, getStateChip } from './ticket-appearance';
import { PermissionFact, TicketFacts } from './ticket-facts';

interface TicketCardProps {
  ticket: Ticket;
}

function formatTicketAge({ createdAt }: Ticket, timeZone: string): string {
  const dayCount = differenceInDays(new Date(), createdAt);
  if (dayCount < 1) return formatTimeAgo(createdAt, timeZone);
  return dayCount === 1 ? '1 day ago' : `${dayCount} days ago`;
}

function PhotoCountFact({ ticket }: TicketCardProps): ReactElement | null {
  const photoCount = ticket.photoUrls.length;
  if (photoCount === 0) return null;
  return (
    <IconText icon="image-outline" text={photoCount === 1 ? '1 photo' : `${photoCount} photos`} />
  );
}

export function ResidentTicketCard({ ticket }: TicketCardProps): ReactElement {
  const timeZone = useTimeZone();
  return (
    <Card onPress={() => router.navigate(`/tickets/${ticket.id}`)}>
      <CardHeader
        icon={CATEGORY_ICONS[ticket.category]}
        title={TICKET_CATEGORY_LABELS[ticket.category]}
        subtitle={formatTimeAgo(ticket.createdAt, timeZone)}
        chip={getStateChip(ticket.state)}
      />
      <Text numberOfLines={2}>{ticket.description}</Text>
      <PhotoCountFact ticket={ticket} />
    </Card>
  );
}

export function BoardTicketCard({ ticket }: TicketCardProps): ReactElement {
  const timeZone = useTimeZone();
  return (
    <Card onPress={() => router.navigate(`/tickets/${ticket.id}`)}>
      <CardHeader
        icon={CATEGORY_ICONS[ticket.category]}
        title={formatUnitName(ticket.unit)}
        subtitle={`${TICKET_CATEGORY_LABELS[ticket.category]} · ${formatTicketAge(ticket, timeZone)}`}
        chip={getStateChip(ticket.state)}
      />
      <Text numberOfLines={2}>{ticket.description}</Text>
      <TicketFacts>
        <PermissionFact isGranted={ticket.permissionToEnter} />
        <PhotoCountFact ticket={ticket} />
      </TicketFacts>
    </Card>
  );
}
