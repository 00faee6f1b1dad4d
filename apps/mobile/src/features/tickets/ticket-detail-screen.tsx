import { useTicket } from '@foyer/api-client/tickets';
import { formatTicketLocation, TICKET_CATEGORY_LABELS } from '@foyer/contracts/ticket-labels';
import { isTicketOpen } from '@foyer/contracts/ticket-states';
import { canChangePermissionToEnter, type TicketDetail } from '@foyer/contracts/tickets';
import { Card, CardHeader, DetailScreen, IconText, SectionHeader, Text } from '@foyer/mobile-ui';
import { useLingui } from '@lingui/react';
import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useRef } from 'react';
import { View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { ScreenLoader } from '../../navigation/screen-loader';
import { useCurrentMembership, useHasStaffPermission } from '../memberships/current-membership';
import { useReadReceipt } from '../notifications/use-read-receipt';
import { PhotoThumbnails } from '../photos/photo-thumbnails';
import { TicketRatingCard } from '../ticket-ratings/ticket-rating-card';
import { CommentComposer } from './comment-composer';
import { TicketActions } from './ticket-actions';
import { CATEGORY_ICONS, getStateChip } from './ticket-appearance';
import { TicketContacts } from './ticket-contacts';
import { AssignmentCard, PermissionSwitch } from './ticket-controls';
import { AssigneeFact, PermissionFact, TicketFacts, TicketMarks } from './ticket-facts';
import { TicketTimeline } from './ticket-timeline';

function TicketSummary({ ticket }: { ticket: TicketDetail }): ReactElement {
  const { i18n } = useLingui();
  const { userId } = useCurrentMembership();
  const canWorkTickets = useHasStaffPermission('tickets.work');
  const photos = ticket.photoUrls.map((url, index) => ({
    url,
    thumbnailUrl: ticket.thumbnailUrls[index],
  }));
  const showsCreator = ticket.creatorId !== userId && ticket.creatorName !== '';
  return (
    <Card>
      <CardHeader
        icon={CATEGORY_ICONS[ticket.category]}
        title={i18n.t(TICKET_CATEGORY_LABELS[ticket.category])}
        subtitle={formatTicketLocation(ticket)}
        chip={getStateChip(ticket.state)}
      />
      <Text selectable>{ticket.description}</Text>
      {photos.length > 0 && <PhotoThumbnails photos={photos} />}
      {canWorkTickets && <TicketMarks ticket={ticket} />}
      <TicketFacts>
        {showsCreator && <IconText icon="person-outline" text={ticket.creatorName} />}
        <AssigneeFact ticket={ticket} />
        {!canChangePermissionToEnter(ticket, userId) && <PermissionFact ticket={ticket} />}
      </TicketFacts>
    </Card>
  );
}

export function TicketDetailScreen(): ReactElement {
  const { i18n } = useLingui();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { communityId, userId } = useCurrentMembership();
  const canWorkTickets = useHasStaffPermission('tickets.work');
  const ticketQuery = useTicket(communityId, id);
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const entryCountRef = useRef(Number.POSITIVE_INFINITY);

  useReadReceipt(ticketQuery.data?.id);

  function revealOwnNewComment({ timeline }: TicketDetail): void {
    const newEntries = timeline.slice(entryCountRef.current);
    entryCountRef.current = timeline.length;
    if (!newEntries.some((entry) => entry.authorId === userId && !entry.state)) return;
    // The scroll view has its new content size by the next frame.
    requestAnimationFrame(() => scrollRef.current?.scrollToEnd());
  }

  return (
    <ScreenLoader
      title={i18n.t({ id: 'tickets.detail', message: 'Request' })}
      notFoundTitle={i18n.t({
        id: 'tickets.not_found',
        message: 'This request is no longer available',
      })}
      query={ticketQuery}
    >
      {(ticket) => (
        <DetailScreen
          scrollRef={scrollRef}
          onRefresh={ticketQuery.refetch}
          footer={<CommentComposer key={id} ticketId={id} />}
        >
          <TicketSummary ticket={ticket} />
          {canChangePermissionToEnter(ticket, userId) && <PermissionSwitch ticket={ticket} />}
          <TicketActions ticket={ticket} />
          {canWorkTickets && isTicketOpen(ticket) && <AssignmentCard ticket={ticket} />}
          {canWorkTickets && <TicketContacts contacts={ticket.contacts} />}
          {ticket.resolvedAt !== null && <TicketRatingCard ticketId={ticket.id} />}
          <SectionHeader title={i18n.t('Timeline')} />
          <View onLayout={() => revealOwnNewComment(ticket)}>
            <TicketTimeline entries={ticket.timeline} />
          </View>
        </DetailScreen>
      )}
    </ScreenLoader>
  );
}
