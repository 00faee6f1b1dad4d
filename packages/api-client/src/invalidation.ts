import {
  type QueryKey,
  type UseMutationOptions,
  type UseMutationResult,
  useMutation,
  useQueryClient,
} from '@tanstack/react-query';

export const ALL_QUERIES_KEY: QueryKey = [];

/** The returned function takes key prefixes, and resolves once their mounted queries have refetched. */
export function useInvalidateQueries(): (queryKeys: QueryKey[]) => Promise<void> {
  const queryClient = useQueryClient();
  return async (queryKeys) => {
    await Promise.all(queryKeys.map((queryKey) => queryClient.invalidateQueries({ queryKey })));
  };
}

/** A write that outdates `staleQueryKeys`. It stays pending until the screens show its result. */
export function useInvalidatingMutation<Result, Variables = void>(
  staleQueryKeys: QueryKey[],
  options: Omit<UseMutationOptions<Result, Error, Variables>, 'onSettled'>,
): UseMutationResult<Result, Error, Variables> {
  const invalidateQueries = useInvalidateQueries();
  return useMutation({
    ...options,
    // A failure outdates them too: someone else changed the record, or only the response was lost.
    onSettled: (_result, error) => {
      const invalidation = invalidateQueries(staleQueryKeys);
      return error ? undefined : invalidation;
    },
  });
}
