import type { SignInResult } from '@foyer/contracts/auth';
import type {
  AnswerChallengeInput,
  AuthenticatorProof,
  AuthenticatorSetup,
  AuthenticatorStatus,
  ConfirmAuthenticatorInput,
  RecoveryCodes,
} from '@foyer/contracts/authenticators';
import {
  type UseMutationResult,
  type UseQueryResult,
  useMutation,
  useQuery,
} from '@tanstack/react-query';
import { ApiError } from './api-error';
import { unwrapResponse } from './client';
import { useApiClient } from './context';
import { useInvalidatingMutation } from './invalidation';
import { MEMBERSHIPS_QUERY_KEY } from './memberships';

const AUTHENTICATOR_PATH = '/api/v1/users/me/authenticator';
const AUTHENTICATOR_QUERY_KEY = ['authenticator'];

/** Returns the challenge of a sign-in that failed only for lack of an authenticator code. */
export function findChallenge(error: unknown): string | undefined {
  return error instanceof ApiError ? error.challenge : undefined;
}

export function useAnswerChallenge(): UseMutationResult<SignInResult, Error, AnswerChallengeInput> {
  const api = useApiClient();
  return useMutation({
    mutationFn: (body) => unwrapResponse(api.POST('/api/v1/auth/authenticator/sessions', { body })),
    meta: { hasInlineError: true },
  });
}

export function useAnswerCookieChallenge(): UseMutationResult<
  unknown,
  Error,
  AnswerChallengeInput
> {
  const api = useApiClient();
  return useMutation({
    mutationFn: (body) => api.POST('/api/v1/auth/authenticator/cookie-sessions', { body }),
    meta: { hasInlineError: true },
  });
}

export function useAuthenticatorStatus(): UseQueryResult<AuthenticatorStatus> {
  const api = useApiClient();
  return useQuery({
    queryKey: AUTHENTICATOR_QUERY_KEY,
    queryFn: () => unwrapResponse(api.GET(AUTHENTICATOR_PATH)),
    staleTime: 0,
  });
}

export function useStartAuthenticatorSetup(): UseMutationResult<AuthenticatorSetup, Error, void> {
  const api = useApiClient();
  return useMutation({ mutationFn: () => unwrapResponse(api.POST(`${AUTHENTICATOR_PATH}/setup`)) });
}

export function useConfirmAuthenticator(): UseMutationResult<
  RecoveryCodes,
  Error,
  ConfirmAuthenticatorInput
> {
  const api = useApiClient();
  return useInvalidatingMutation([AUTHENTICATOR_QUERY_KEY, MEMBERSHIPS_QUERY_KEY], {
    mutationFn: (body) => unwrapResponse(api.PUT(AUTHENTICATOR_PATH, { body })),
    meta: { hasInlineError: true },
  });
}

export function useRemoveAuthenticator(): UseMutationResult<unknown, Error, AuthenticatorProof> {
  const api = useApiClient();
  return useInvalidatingMutation([AUTHENTICATOR_QUERY_KEY], {
    mutationFn: (body) => api.POST(`${AUTHENTICATOR_PATH}/remove`, { body }),
    meta: { hasInlineError: true },
  });
}
