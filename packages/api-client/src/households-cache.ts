import type { QueryKey } from '@tanstack/react-query';

/** Units, residents, managers and invites share a prefix, since one write affects several. */
export function getHouseholdsQueryKey(communityId: string, ...parts: unknown[]): QueryKey {
  return ['households', communityId, ...parts];
}
