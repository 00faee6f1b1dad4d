import {
  type QueryKey,
  type UseMutationOptions,
  type UseMutationResult,
  useMutation,
  useQueryClient,
} from '@tanstack/react-query';

/** Units, residents, managers and invites share a prefix, since one write affects several. */
export function getHouseholdsQueryKey(communityId: string, ...parts: unknown[]): QueryKey {
  return ['households', communityId, ...parts];
}

/** A mutation that stays pending until the screens show its result. */
export function useHouseholdsMutation<Result, Variables>(
  communityId: string,
  options: Pick<UseMutationOptions<Result, Error, Variables>, 'mutationFn' | 'meta' | 'onSuccess'>,
): UseMutationResult<Result, Error, Variables> {
  const queryClient = useQueryClient();
  return useMutation({
    ...options,
    // A refusal usually means that someone else changed the same record.
    onSettled: (_result, error) => {
      const refetch = queryClient.invalidateQueries({
        queryKey: getHouseholdsQueryKey(communityId),
      });
      return error ? undefined : refetch;
    },
  });
}
