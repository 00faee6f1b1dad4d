import { ApiError, getErrorReason } from '@foyer/api-client/api-error';
import { showToast } from '@foyer/mobile-ui';
import { MutationCache } from '@tanstack/react-query';
import { useConnectivityStore } from './connectivity';

/** Every write passes through here: it is refused while offline, and its failure is shown. */
export function createMutationCache(): MutationCache {
  return new MutationCache({
    // An error thrown here fails the mutation before its mutationFn runs.
    onMutate: (_variables, mutation) => {
      if (useConnectivityStore.getState().isOffline && !mutation.meta?.isAllowedOffline) {
        throw new ApiError({
          code: 'offline',
          reason: /* i18n */ 'You’re offline. Reconnect and try again.',
        });
      }
    },
    onError: (error, _variables, _onMutateResult, mutation) => {
      if (!mutation.meta?.hasInlineError) showToast('error', getErrorReason(error));
    },
  });
}
