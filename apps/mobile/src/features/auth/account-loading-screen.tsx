import { getErrorReason } from '@foyer/api-client/api-error';
import { useMemberships } from '@foyer/api-client/memberships';
import { useCurrentUser } from '@foyer/api-client/users';
import { DetailScreen, ErrorState, SkeletonCards } from '@foyer/mobile-ui';
import { useLingui } from '@lingui/react';
import type { ReactElement } from 'react';
import { AuthHeader } from './auth-header';
import { SignOutButton } from './sign-out-controls';

/** Shown while a signed-in user's profile or memberships are in neither the cache nor a response. */
export function AccountLoadingScreen(): ReactElement {
  const { i18n } = useLingui();
  const userQuery = useCurrentUser();
  const membershipsQuery = useMemberships();
  const error = userQuery.error ?? membershipsQuery.error;

  return (
    <DetailScreen hasNativeHeader={false}>
      <AuthHeader title={i18n.t('Signing you in')} action={error && <SignOutButton />} />
      {error ? (
        <ErrorState
          message={getErrorReason(error)}
          onRetry={() => Promise.all([userQuery.refetch(), membershipsQuery.refetch()])}
        />
      ) : (
        <SkeletonCards />
      )}
    </DetailScreen>
  );
}
