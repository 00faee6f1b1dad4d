import { Row, RowGroup, SectionHeader } from '@foyer/mobile-ui';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { SignOutRow } from '../auth/sign-out-controls';
import { AuthenticatorRow } from '../authenticators/authenticator-row';
import { ContactRow } from '../contact-changes/contact-row';

export function AccountSection(): ReactElement {
  return (
    <>
      <SectionHeader title="Account" />
      <RowGroup>
        <ContactRow channel="email" />
        <ContactRow channel="phone" />
        <Row
          title="Signed-in devices"
          subtitle="Sign out a lost phone"
          icon="phone-portrait-outline"
          onPress={() => router.navigate('/devices')}
        />
        <AuthenticatorRow />
        <Row
          title="Delete account"
          icon="trash-outline"
          tone="neutral"
          onPress={() => router.navigate('/delete-account')}
        />
        <SignOutRow />
      </RowGroup>
    </>
  );
}
