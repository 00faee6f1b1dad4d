import { useTicketRatingStatus } from '@foyer/api-client/ticket-ratings';
import { Banner, Card, CardHeader, Text } from '@foyer/mobile-ui';
import { useLingui } from '@lingui/react';
import type { ReactElement } from 'react';
import { useActiveView, useCurrentMembership } from '../memberships/current-membership';
import { RatingForm } from './rating-form';
import { StarScore } from './stars';

/** For a resolved or closed ticket: its rating, or the rating form if the caller may rate it. */
export function TicketRatingCard({ ticketId }: { ticketId: string }): ReactElement | null {
  const { i18n } = useLingui();
  const activeView = useActiveView();
  const {
    data: status,
    error,
    refetch,
  } = useTicketRatingStatus(useCurrentMembership().communityId, ticketId);

  if (!status && error) {
    return (
      <Banner
        tone="warning"
        message={i18n.t('The rating didn’t load.')}
        action={{ label: i18n.t('Retry'), onPress: refetch }}
      />
    );
  }
  if (status?.canRate) return <RatingForm ticketId={ticketId} isFirstRating={!status.rating} />;
  if (!status?.rating) return null;
  return (
    <Card>
      <CardHeader title={activeView === 'manager' ? 'Resident’s rating' : i18n.t('Your rating')} />
      <StarScore score={status.rating.score} />
      {status.rating.comment ? <Text>{status.rating.comment}</Text> : null}
    </Card>
  );
}
