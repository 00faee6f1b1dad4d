import { Row, RowGroup, SectionHeader } from '@foyer/mobile-ui';
import { useLingui } from '@lingui/react';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { SignOutRow } from '../auth/sign-out-controls';
import { AuthenticatorRow } from '../authenticators/authenticator-row';
import { ContactRow } from '../contact-changes/contact-row';

export function AccountSection(): ReactElement {
  const { i18n } = useLingui();

  return (
    <>
      <SectionHeader title={i18n.t('Account')} />
      <RowGroup>
        <ContactRow channel="email" />
        <ContactRow channel="phone" />
        <Row
          title={i18n.t('Signed-in devices')}
          subtitle={i18n.t('Sign out a lost phone')}
          icon="phone-portrait-outline"
          onPress={() => router.navigate('/devices')}
        />
        <AuthenticatorRow />
        <Row
          title={i18n.t('Delete account')}
          icon="trash-outline"
          tone="neutral"
          onPress={() => router.navigate('/delete-account')}
        />
        <SignOutRow />
      </RowGroup>
    </>
  );
}
