import type { InviteCodeInput } from '@foyer/contracts/invites';
import type { PrivacyPolicy } from '@foyer/contracts/privacy-policies';
import {
  type UseMutationResult,
  type UseQueryResult,
  useMutation,
  useQuery,
} from '@tanstack/react-query';
import { unwrapResponse } from './client';
import { useApiClient } from './context';

export function usePrivacyPolicy(communityId: string): UseQueryResult<PrivacyPolicy> {
  const api = useApiClient();
  return useQuery({
    queryKey: ['privacy-policy', communityId],
    queryFn: () =>
      unwrapResponse(api.GET('/api/v1/privacy-policy', { params: { query: { communityId } } })),
    staleTime: 0,
  });
}

export function useLookUpPrivacyPolicy(): UseMutationResult<PrivacyPolicy, Error, InviteCodeInput> {
  const api = useApiClient();
  return useMutation({
    mutationFn: (body) => unwrapResponse(api.POST('/api/v1/privacy-policy/lookup', { body })),
  });
}
