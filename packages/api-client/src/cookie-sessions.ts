import type { CreateSessionInput } from '@foyer/contracts/auth';
import type { User } from '@foyer/contracts/users';
import { type UseMutationResult, useMutation } from '@tanstack/react-query';
import { unwrapResponse } from './client';
import { useApiClient } from './context';

export function useCreateCookieSession(): UseMutationResult<User, Error, CreateSessionInput> {
  const api = useApiClient();
  return useMutation({
    mutationFn: (body) => unwrapResponse(api.POST('/api/v1/auth/cookie-sessions', { body })),
    meta: { hasInlineError: true },
  });
}

export function useDeleteCookieSession(): UseMutationResult<unknown, Error, void> {
  const api = useApiClient();
  return useMutation({ mutationFn: () => api.DELETE('/api/v1/auth/sessions/current') });
}
