import type {
  CodeDelivery,
  CreateSessionInput,
  RequestCodeInput,
  SignInResult,
} from '@foyer/contracts/auth';
import { type UseMutationResult, useMutation } from '@tanstack/react-query';
import { unwrapResponse } from './client';
import { useApiClient } from './context';

export function useRequestCode(): UseMutationResult<CodeDelivery, Error, RequestCodeInput> {
  const api = useApiClient();
  return useMutation({
    mutationFn: (body) => unwrapResponse(api.POST('/api/v1/auth/codes', { body })),
    meta: { hasInlineError: true },
  });
}

export function useCreateSession(): UseMutationResult<SignInResult, Error, CreateSessionInput> {
  const api = useApiClient();
  return useMutation({
    mutationFn: (body) => unwrapResponse(api.POST('/api/v1/auth/sessions', { body })),
    meta: { hasInlineError: true },
  });
}
