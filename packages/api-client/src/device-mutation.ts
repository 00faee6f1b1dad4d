import { type UseMutationResult, useMutation, useQueryClient } from '@tanstack/react-query';
import { type ApiClient, unwrapResponse } from './client';
import { useApiClient } from './context';
import { getDoorsQueryKey } from './doors';

/** A write to a door or kiosk. It settles after both lists, which refer to each other, refetch. */
export function useDeviceMutation<Result, Input = void>(
  communityId: string,
  sendRequest: (api: ApiClient, input: Input) => Promise<{ data?: Result }>,
  meta: { hasInlineError?: boolean } = {},
): UseMutationResult<Result, Error, Input> {
  const api = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input) => unwrapResponse(sendRequest(api, input)),
    onSuccess: () =>
      Promise.all([
        queryClient.invalidateQueries({ queryKey: getDoorsQueryKey(communityId) }),
        queryClient.invalidateQueries({ queryKey: ['kiosks', communityId] }),
      ]),
    meta,
  });
}
