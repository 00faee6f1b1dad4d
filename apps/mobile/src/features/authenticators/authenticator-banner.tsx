import { Banner } from '@foyer/mobile-ui';
import { useLingui } from '@lingui/react';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useCurrentMembership } from '../memberships/current-membership';

export function AuthenticatorBanner(): ReactElement | null {
  const { i18n } = useLingui();
  const { needsAuthenticator, community } = useCurrentMembership();
  if (!needsAuthenticator) return null;
  return (
    <Banner
      tone="warning"
      title={i18n.t('{communityName} requires an authenticator app', {
        communityName: community.name,
      })}
      message={i18n.t('Your staff access is paused until you set one up.')}
      action={{ label: i18n.t('Set one up'), onPress: () => router.navigate('/authenticator') }}
    />
  );
}
