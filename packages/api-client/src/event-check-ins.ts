import type {
  CheckInCode,
  CheckInStatus,
  CheckInWindow,
  CreateCheckInInput,
} from '@foyer/contracts/event-check-ins';
import { type UseMutationResult, type UseQueryResult, useQuery } from '@tanstack/react-query';
import { unwrapResponse } from './client';
import { useApiClient } from './context';
import { useInvalidatingMutation } from './invalidation';
import { getPerksAndBalanceQueryKeys, getPerksQueryKey } from './perks-cache';

const POLL_INTERVAL_MS = 15_000;

/** No socket event announces that a window has opened or that another member has checked in. */
function getPollInterval(checkInWindow: CheckInWindow | undefined): number | false {
  return checkInWindow?.state === 'closed' ? false : POLL_INTERVAL_MS;
}

export function useCheckInStatus(
  communityId: string,
  noticeId: string,
): UseQueryResult<CheckInStatus> {
  const api = useApiClient();
  return useQuery({
    queryKey: getPerksQueryKey(communityId, 'check-in', noticeId),
    queryFn: () =>
      unwrapResponse(
        api.GET('/api/v1/communities/{communityId}/notices/{noticeId}/check-in', {
          params: { path: { communityId, noticeId } },
        }),
      ),
    staleTime: 0,
    refetchInterval: ({ state }) => getPollInterval(state.data),
  });
}

export function useCheckInCode(communityId: string, noticeId: string): UseQueryResult<CheckInCode> {
  const api = useApiClient();
  return useQuery({
    queryKey: getPerksQueryKey(communityId, 'check-in-code', noticeId),
    queryFn: () =>
      unwrapResponse(
        api.GET('/api/v1/communities/{communityId}/notices/{noticeId}/check-in-code', {
          params: { path: { communityId, noticeId } },
        }),
      ),
    staleTime: 0,
    refetchInterval: ({ state }) => getPollInterval(state.data),
  });
}

export function useCreateCheckIn(
  communityId: string,
  noticeId: string,
): UseMutationResult<CheckInStatus, Error, CreateCheckInInput> {
  const api = useApiClient();
  return useInvalidatingMutation(getPerksAndBalanceQueryKeys(communityId), {
    mutationFn: (body) =>
      unwrapResponse(
        api.POST('/api/v1/communities/{communityId}/notices/{noticeId}/check-in', {
          params: { path: { communityId, noticeId } },
          body,
        }),
      ),
    meta: { hasInlineError: true },
  });
}
