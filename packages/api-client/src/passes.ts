import type { RenewKeyInput } from '@foyer/contracts/keys';
import type { CreatePassInput, Pass, PassQuery } from '@foyer/contracts/passes';
import {
  type QueryKey,
  type UseMutationResult,
  type UseQueryResult,
  useQuery,
} from '@tanstack/react-query';
import { unwrapResponse } from './client';
import { useApiClient } from './context';
import { useInvalidatingMutation } from './invalidation';
import { getKeysQueryKey } from './keys';
import { type CountedPagedQueryResult, useCountedPagedQuery } from './paged-query';
import { POLLING_OPTIONS } from './polling';

const PASSES_PATH = '/api/v1/communities/{communityId}/community-keys';
const PASS_PATH = `${PASSES_PATH}/{passId}`;

function getPassesQueryKey(communityId: string): QueryKey {
  return [...getKeysQueryKey(communityId), 'passes'];
}

export function usePasses(
  communityId: string,
  filter?: Partial<Omit<PassQuery, 'cursor'>>,
): CountedPagedQueryResult<Pass> {
  const api = useApiClient();
  return useCountedPagedQuery({
    queryKey: [...getPassesQueryKey(communityId), 'list', filter],
    fetchPage: (cursor) =>
      api.GET(PASSES_PATH, { params: { path: { communityId }, query: { ...filter, cursor } } }),
    ...POLLING_OPTIONS,
  });
}

export function usePass(communityId: string, passId: string): UseQueryResult<Pass> {
  const api = useApiClient();
  return useQuery({
    queryKey: [...getPassesQueryKey(communityId), 'detail', passId],
    queryFn: () =>
      unwrapResponse(api.GET(PASS_PATH, { params: { path: { communityId, passId } } })),
    ...POLLING_OPTIONS,
  });
}

export function useCreatePass(
  communityId: string,
): UseMutationResult<Pass, Error, CreatePassInput> {
  const api = useApiClient();
  return useInvalidatingMutation([getPassesQueryKey(communityId)], {
    mutationFn: (body) =>
      unwrapResponse(api.POST(PASSES_PATH, { params: { path: { communityId } }, body })),
    meta: { hasInlineError: true },
  });
}

export function useRenewPass({
  communityId,
  id: passId,
}: Pass): UseMutationResult<unknown, Error, RenewKeyInput> {
  const api = useApiClient();
  return useInvalidatingMutation([getPassesQueryKey(communityId)], {
    mutationFn: (body) =>
      api.POST(`${PASS_PATH}/renew`, { params: { path: { communityId, passId } }, body }),
    meta: { hasInlineError: true },
  });
}

export function useReplacePassPin({
  communityId,
  id: passId,
}: Pass): UseMutationResult<unknown, Error, void> {
  const api = useApiClient();
  return useInvalidatingMutation([getPassesQueryKey(communityId)], {
    mutationFn: () => api.POST(`${PASS_PATH}/pin`, { params: { path: { communityId, passId } } }),
  });
}

export function useRevokePass({
  communityId,
  id: passId,
}: Pass): UseMutationResult<unknown, Error, void> {
  const api = useApiClient();
  return useInvalidatingMutation([getPassesQueryKey(communityId)], {
    mutationFn: () =>
      api.POST(`${PASS_PATH}/revoke`, { params: { path: { communityId, passId } } }),
  });
}
