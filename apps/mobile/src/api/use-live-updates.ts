import { ACTIVITY_QUERY_KEY } from '@foyer/api-client/activity';
import { DOORS_QUERY_KEY, getDoorsQueryKey } from '@foyer/api-client/doors';
import { getHouseholdsQueryKey } from '@foyer/api-client/households-cache';
import { useInvalidateQueries } from '@foyer/api-client/invalidation';
import { getKeysQueryKey } from '@foyer/api-client/keys';
import { MEMBERSHIPS_QUERY_KEY, useRefetchOnAccessChange } from '@foyer/api-client/memberships';
import { getNoticeQueryKeys } from '@foyer/api-client/notices';
import { getInboxQueryKeys } from '@foyer/api-client/notifications';
import { getPerksAndBalanceQueryKeys, getPerksQueryKey } from '@foyer/api-client/perks-cache';
import { getTicketQueryKeys } from '@foyer/api-client/tickets';
import { getVideosQueryKey } from '@foyer/api-client/videos';
import type { Notification } from '@foyer/contracts/notifications';
import type { QueryKey } from '@tanstack/react-query';
import { useSocketEvent } from './socket';

/** Redemptions and household requests are announced only by their notification. */
function getSubjectQueryKeys({ communityId, subject }: Notification): QueryKey[] {
  if (subject.kind === 'reward') return [getPerksQueryKey(communityId)];
  return subject.kind === 'household_request' ? [getHouseholdsQueryKey(communityId)] : [];
}

/** Refetches the queries that each socket event outdates. */
export function useLiveUpdates(): void {
  const invalidateQueries = useInvalidateQueries();

  useRefetchOnAccessChange();
  // A member's doors depend on their unit's building.
  useSocketEvent('memberships:update', () =>
    invalidateQueries([MEMBERSHIPS_QUERY_KEY, DOORS_QUERY_KEY]),
  );
  useSocketEvent('doors:update', ({ communityId }) =>
    invalidateQueries([getDoorsQueryKey(communityId)]),
  );
  useSocketEvent('door:result', () => invalidateQueries([ACTIVITY_QUERY_KEY]));
  useSocketEvent('call:ended', () => invalidateQueries([ACTIVITY_QUERY_KEY]));
  useSocketEvent('keys:update', ({ communityId }) =>
    invalidateQueries([getKeysQueryKey(communityId), ACTIVITY_QUERY_KEY]),
  );
  useSocketEvent('ticket:update', ({ communityId, ticketId }) =>
    invalidateQueries(getTicketQueryKeys(communityId, ticketId)),
  );
  // Editing an event's start moves its check-in window, which is cached with the perks.
  useSocketEvent('notices:update', ({ communityId }) =>
    invalidateQueries([...getNoticeQueryKeys(communityId), getPerksQueryKey(communityId)]),
  );
  useSocketEvent('videos:update', ({ communityId }) =>
    invalidateQueries([getVideosQueryKey(communityId)]),
  );
  useSocketEvent('perks:update', ({ communityId }) =>
    invalidateQueries([getPerksQueryKey(communityId)]),
  );
  useSocketEvent('points:update', ({ communityId }) =>
    invalidateQueries(getPerksAndBalanceQueryKeys(communityId)),
  );
  useSocketEvent('notifications:update', ({ communityId }) =>
    invalidateQueries(getInboxQueryKeys(communityId)),
  );
  useSocketEvent('notification:push', (notification) =>
    invalidateQueries([
      ...getInboxQueryKeys(notification.communityId),
      ...getSubjectQueryKeys(notification),
    ]),
  );
}
