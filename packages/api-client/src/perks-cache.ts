import type { QueryKey } from '@tanstack/react-query';
import { MEMBERSHIPS_QUERY_KEY } from './memberships';

/** Coupons, rewards, points, ratings and check-ins share a prefix, since one write affects several. */
export function getPerksQueryKey(communityId: string, ...parts: unknown[]): QueryKey {
  return ['perks', communityId, ...parts];
}

/** The membership holds the points balance. */
export function getPerksAndBalanceQueryKeys(communityId: string): QueryKey[] {
  return [getPerksQueryKey(communityId), MEMBERSHIPS_QUERY_KEY];
}
