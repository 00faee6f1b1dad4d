import { useTicket } from '@foyer/api-client/tickets';
import { TICKET_CATEGORY_LABELS } from '@foyer/contracts/ticket-labels';
import type { TicketDetail } from '@foyer/contracts/tickets';
import { formatUnitName } from '@foyer/contracts/unit-name';
import { Card, CardHeader, DetailScreen, IconText, SectionHeader, Text } from '@foyer/mobile-ui';
import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useRef } from 'react';
import { View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { ScreenLoader } from '../../navigation/screen-loader';
import { useCurrentMembership } from '../memberships/current-membership';
import { PhotoThumbnails } from '../photos/photo-thumbnails';
import { TicketRatingCard } from '../ticket-ratings/ticket-rating-card';
import { CommentComposer } from './comment-composer';
import { TicketActions } from './ticket-actions';
import { CATEGORY_ICONS, getStateChip } from './ticket-appearance';
import { PermissionFact, TicketFacts } from './ticket-facts';
import { TicketTimeline } from './ticket-timeline';

function TicketSummary({ ticket }: { ticket: TicketDetail }): ReactElement {
  const { userId } = useCurrentMembership();
  const photos = ticket.photoUrls.map((url, index) => ({
    url,
    thumbnailUrl: ticket.thumbnailUrls[index],
  }));
  const showsCreator = ticket.creatorId !== userId && ticket.creatorName !== '';
  return (
    <Card>
      <CardHeader
        icon={CATEGORY_ICONS[ticket.category]}
        title={TICKET_CATEGORY_LABELS[ticket.category]}
        subtitle={formatUnitName(ticket.unit)}
        chip={getStateChip(ticket.state)}
      />
      <Text selectable>{ticket.description}</Text>
      {photos.length > 0 && <PhotoThumbnails photos={photos} />}
      <TicketFacts>
        {showsCreator && <IconText icon="person-outline" text={ticket.creatorName} />}
        <PermissionFact isGranted={ticket.permissionToEnter} />
      </TicketFacts>
    </Card>
  );
}

export function TicketDetailScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { communityId, userId } = useCurrentMembership();
  const ticketQuery = useTicket(communityId, id);
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const entryCountRef = useRef(Number.POSITIVE_INFINITY);

  function revealOwnNewComment({ timeline }: TicketDetail): void {
    const newEntries = timeline.slice(entryCountRef.current);
    entryCountRef.current = timeline.length;
    if (!newEntries.some((entry) => entry.authorId === userId && !entry.state)) return;
    // The scroll view has its new content size by the next frame.
    requestAnimationFrame(() => scrollRef.current?.scrollToEnd());
  }

  return (
    <ScreenLoader
      title="Request"
      notFoundTitle="This request is no longer available"
      query={ticketQuery}
    >
      {(ticket) => (
        <DetailScreen
          scrollRef={scrollRef}
          onRefresh={ticketQuery.refetch}
          footer={<CommentComposer key={id} ticketId={id} />}
        >
          <TicketSummary ticket={ticket} />
          <TicketActions ticket={ticket} />
          {ticket.resolvedAt !== null && <TicketRatingCard ticketId={ticket.id} />}
          <SectionHeader title="Timeline" />
          <View onLayout={() => revealOwnNewComment(ticket)}>
            <TicketTimeline entries={ticket.timeline} />
          </View>
        </DetailScreen>
      )}
    </ScreenLoader>
  );
}
