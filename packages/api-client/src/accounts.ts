import { type UseMutationResult, useMutation } from '@tanstack/react-query';
import { useApiClient } from './context';

/** `onDeleted` runs even if the revoked session has unmounted the caller by then. */
export function useDeleteAccount(onDeleted: () => void): UseMutationResult<unknown, Error, void> {
  const api = useApiClient();
  return useMutation({
    mutationFn: () => api.DELETE('/api/v1/users/me'),
    onSuccess: onDeleted,
  });
}
