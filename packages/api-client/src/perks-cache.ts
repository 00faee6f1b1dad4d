import {
  type QueryClient,
  type QueryKey,
  type UseMutationOptions,
  type UseMutationResult,
  useMutation,
  useQueryClient,
} from '@tanstack/react-query';
import { MEMBERSHIPS_QUERY_KEY } from './memberships';

/** Coupons, rewards, points, ratings and check-ins share a prefix, since one write affects several. */
export function getPerksQueryKey(communityId: string, ...parts: unknown[]): QueryKey {
  return ['perks', communityId, ...parts];
}

export function invalidatePerks(queryClient: QueryClient, communityId: string): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: getPerksQueryKey(communityId) });
}

export async function invalidatePerksAndBalance(
  queryClient: QueryClient,
  communityId: string,
): Promise<void> {
  await Promise.all([
    invalidatePerks(queryClient, communityId),
    queryClient.invalidateQueries({ queryKey: MEMBERSHIPS_QUERY_KEY }),
  ]);
}

/** A mutation that stays pending until the screens show its result. */
export function usePerksMutation<Result, Variables>(
  communityId: string,
  options: Pick<UseMutationOptions<Result, Error, Variables>, 'mutationFn' | 'meta'>,
): UseMutationResult<Result, Error, Variables> {
  const queryClient = useQueryClient();
  return useMutation({
    ...options,
    onSuccess: () => invalidatePerksAndBalance(queryClient, communityId),
    // A refusal usually means that the cached stock, cost or balance is stale.
    onError: () => void invalidatePerksAndBalance(queryClient, communityId),
  });
}
