import { Banner } from '@foyer/mobile-ui';
import { useLingui } from '@lingui/react';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useCurrentMembership } from '../memberships/current-membership';

/** Asks a member who joined without accepting. It blocks nothing. */
export function PrivacyBanner(): ReactElement | null {
  const { i18n } = useLingui();
  const { privacyAcceptedAt } = useCurrentMembership();
  // A membership that an earlier release cached has no such field.
  if (privacyAcceptedAt !== null) return null;
  return (
    <Banner
      tone="info"
      icon="shield-checkmark-outline"
      title={i18n.t('How your data is used')}
      message={i18n.t(
        'Please read and accept your community’s privacy page. Your doors keep working meanwhile.',
      )}
      action={{ label: i18n.t('Read it'), onPress: () => router.navigate('/privacy') }}
    />
  );
}
