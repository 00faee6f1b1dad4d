import { formatTicketLocation, TICKET_CATEGORY_LABELS } from '@foyer/contracts/ticket-labels';
import { formatTicketAge } from '@foyer/contracts/ticket-text';
import type { Ticket } from '@foyer/contracts/tickets';
import { formatTimeAgo } from '@foyer/contracts/time-format';
import { Card, CardHeader, IconText, Text } from '@foyer/mobile-ui';
import { useLingui } from '@lingui/react';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTimeZone } from '../memberships/current-membership';
import { CATEGORY_ICONS, getStateChip } from './ticket-appearance';
import { AssigneeFact, PermissionFact, TicketFacts, TicketMarks } from './ticket-facts';

interface TicketCardProps {
  ticket: Ticket;
}

function PhotoCountFact({ ticket }: TicketCardProps): ReactElement | null {
  const { i18n } = useLingui();
  const photoCount = ticket.photoUrls.length;
  if (photoCount === 0) return null;
  return (
    <IconText
      icon="image-outline"
      text={i18n.t('{photoCount, plural, one {# photo} other {# photos}}', { photoCount })}
    />
  );
}

export function ResidentTicketCard({ ticket }: TicketCardProps): ReactElement {
  const { i18n } = useLingui();
  const timeZone = useTimeZone();
  return (
    <Card onPress={() => router.navigate(`/tickets/${ticket.id}`)}>
      <CardHeader
        icon={CATEGORY_ICONS[ticket.category]}
        title={i18n.t(TICKET_CATEGORY_LABELS[ticket.category])}
        subtitle={formatTimeAgo(ticket.createdAt, timeZone)}
        chip={getStateChip(ticket.state)}
      />
      <Text numberOfLines={2}>{ticket.description}</Text>
      <PhotoCountFact ticket={ticket} />
    </Card>
  );
}

export function BoardTicketCard({ ticket }: TicketCardProps): ReactElement {
  const { i18n } = useLingui();
  const timeZone = useTimeZone();
  return (
    <Card onPress={() => router.navigate(`/tickets/${ticket.id}`)}>
      <CardHeader
        icon={CATEGORY_ICONS[ticket.category]}
        title={formatTicketLocation(ticket)}
        subtitle={`${i18n.t(TICKET_CATEGORY_LABELS[ticket.category])} · ${formatTicketAge(ticket, timeZone)}`}
        chip={getStateChip(ticket.state)}
      />
      <Text numberOfLines={2}>{ticket.description}</Text>
      <TicketMarks ticket={ticket} />
      <TicketFacts>
        <AssigneeFact ticket={ticket} />
        <PermissionFact ticket={ticket} />
        <PhotoCountFact ticket={ticket} />
      </TicketFacts>
    </Card>
  );
}
