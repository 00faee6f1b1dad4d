import { Banner } from '@foyer/mobile-ui';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useCurrentMembership } from '../memberships/current-membership';

export function AuthenticatorBanner(): ReactElement | null {
  const { needsAuthenticator, community } = useCurrentMembership();
  if (!needsAuthenticator) return null;
  return (
    <Banner
      tone="warning"
      title={`${community.name} requires an authenticator app`}
      message="Your staff access is paused until you set one up."
      action={{ label: 'Set one up', onPress: () => router.navigate('/authenticator') }}
    />
  );
}
