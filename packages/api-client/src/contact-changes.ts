import type {
  ConfirmContactChangeInput,
  ContactChange,
  RequestContactChangeInput,
} from '@foyer/contracts/contact-changes';
import type { User } from '@foyer/contracts/users';
import { type UseMutationResult, useMutation } from '@tanstack/react-query';
import { unwrapResponse } from './client';
import { useApiClient } from './context';
import { ALL_QUERIES_KEY, useInvalidatingMutation } from './invalidation';

export function useRequestContactChange(): UseMutationResult<
  ContactChange,
  Error,
  RequestContactChangeInput
> {
  const api = useApiClient();
  return useMutation({
    mutationFn: (body) => unwrapResponse(api.POST('/api/v1/users/me/contact-changes', { body })),
    meta: { hasInlineError: true },
  });
}

export function useConfirmContactChange(
  contactChangeId: string,
): UseMutationResult<User, Error, ConfirmContactChangeInput> {
  const api = useApiClient();
  // The profile, the household and the call settings of every community show the contact.
  return useInvalidatingMutation([ALL_QUERIES_KEY], {
    mutationFn: (body) =>
      unwrapResponse(
        api.POST('/api/v1/users/me/contact-changes/{contactChangeId}/confirm', {
          params: { path: { contactChangeId } },
          body,
        }),
      ),
    meta: { hasInlineError: true },
  });
}
