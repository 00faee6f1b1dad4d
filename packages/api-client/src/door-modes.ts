import type { LockdownInput, SetDoorModeInput } from '@foyer/contracts/doors';
import type { UseMutationResult } from '@tanstack/react-query';
import { useApiClient } from './context';
import { getDoorsQueryKey } from './doors';
import { useInvalidatingMutation } from './invalidation';

const LOCKDOWN_PATH = '/api/v1/communities/{communityId}/lockdown';
const DOOR_PATH = '/api/v1/communities/{communityId}/doors/{doorId}';

type LockdownRequest = LockdownInput & { doorId?: string };

export function useSetDoorMode(
  communityId: string,
): UseMutationResult<unknown, Error, SetDoorModeInput & { doorId: string }> {
  const api = useApiClient();
  return useInvalidatingMutation([getDoorsQueryKey(communityId)], {
    mutationFn: ({ doorId, ...body }) =>
      api.PUT(`${DOOR_PATH}/mode`, { params: { path: { communityId, doorId } }, body }),
    meta: { hasInlineError: true },
  });
}

/** Without `doorId`, it locks down every door. */
export function useStartLockdown(
  communityId: string,
): UseMutationResult<unknown, Error, LockdownRequest> {
  const api = useApiClient();
  return useInvalidatingMutation<unknown, LockdownRequest>([getDoorsQueryKey(communityId)], {
    mutationFn: ({ doorId, note }) =>
      doorId
        ? api.PUT(`${DOOR_PATH}/mode`, {
            params: { path: { communityId, doorId } },
            body: { mode: 'locked_down', note },
          })
        : api.PUT(LOCKDOWN_PATH, { params: { path: { communityId } }, body: { note } }),
    meta: { hasInlineError: true },
  });
}

/** Without `doorId`, it ends the lockdown of every door. */
export function useEndLockdown(
  communityId: string,
): UseMutationResult<unknown, Error, { doorId?: string }> {
  const api = useApiClient();
  return useInvalidatingMutation<unknown, { doorId?: string }>([getDoorsQueryKey(communityId)], {
    mutationFn: ({ doorId }) =>
      doorId
        ? api.DELETE(`${DOOR_PATH}/lockdown`, { params: { path: { communityId, doorId } } })
        : api.DELETE(LOCKDOWN_PATH, { params: { path: { communityId } } }),
  });
}
