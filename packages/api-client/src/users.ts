import type { UpdateUserInput, User } from '@foyer/contracts/users';
import {
  type UseMutationResult,
  type UseQueryOptions,
  type UseQueryResult,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { unwrapResponse } from './client';
import { useApiClient } from './context';

export const CURRENT_USER_QUERY_KEY = ['current-user'];

/** A cached user is not requested again on mount, unless `refetchOnMount` asks for it. */
export function useCurrentUser(
  options: Pick<UseQueryOptions<User>, 'enabled' | 'refetchOnMount'> = {},
): UseQueryResult<User> {
  const api = useApiClient();
  return useQuery<User>({
    queryKey: CURRENT_USER_QUERY_KEY,
    queryFn: () => unwrapResponse(api.GET('/api/v1/users/me')),
    staleTime: Number.POSITIVE_INFINITY,
    gcTime: Number.POSITIVE_INFINITY,
    meta: { isPersisted: true },
    ...options,
  });
}

export function useUpdateUser(): UseMutationResult<User, Error, UpdateUserInput> {
  const api = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body) => unwrapResponse(api.PATCH('/api/v1/users/me', { body })),
    onSuccess: async (user) => {
      await queryClient.cancelQueries({ queryKey: CURRENT_USER_QUERY_KEY });
      // The cache is empty if the user signed out meanwhile, and must stay so.
      queryClient.setQueryData<User>(CURRENT_USER_QUERY_KEY, (cachedUser) => cachedUser && user);
    },
    meta: { hasInlineError: true },
  });
}
