import { DetailScreen, RowGroup, SectionHeader, Text } from '@foyer/mobile-ui';
import { useLingui } from '@lingui/react';
import { nativeApplicationVersion } from 'expo-application';
import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { AccountSection } from '../accounts/account-section';
import { useServerOrigin } from '../auth/session-store';
import { AutoUnlockSection } from '../ble/auto-unlock-section';
import { DirectionsRows } from '../directions/directions-rows';
import { HouseholdRow } from '../household-requests/household-row';
import { DirectoryListingRow } from '../kiosks/directory-listing-row';
import { LanguageSection } from '../languages/language-section';
import { CommunitiesSection } from '../memberships/communities-section';
import { useCurrentMembership, useHasMovedIn } from '../memberships/current-membership';
import { ViewSwitchRow } from '../memberships/view-switch-row';
import { NotificationsSection } from '../notifications/notifications-section';
import { YourDataSection } from '../personal-data/your-data-section';
import { PersonalPinRow } from '../pins/personal-pin-row';
import { RingSettingsSection } from '../ringing/ring-settings-section';
import { getServerHost } from '../servers/server-address';
import { SmartHomeSection } from '../smart-home/smart-home-section';
import { ProfileRow } from '../users/profile-row';

export function SettingsScreen(): ReactElement {
  const { i18n } = useLingui();
  const { unit } = useCurrentMembership();
  const hasMovedIn = useHasMovedIn();
  const serverHost = getServerHost(useServerOrigin());

  return (
    <DetailScreen>
      <Stack.Screen options={{ title: i18n.t('Settings') }} />
      <RowGroup>
        <ProfileRow />
        {hasMovedIn && <HouseholdRow />}
        <PersonalPinRow />
        <ViewSwitchRow />
      </RowGroup>
      <RingSettingsSection />
      <AutoUnlockSection />
      {unit && (
        <>
          <SectionHeader title={i18n.t('Guests')} />
          <RowGroup>
            {hasMovedIn && <DirectionsRows />}
            <DirectoryListingRow />
          </RowGroup>
        </>
      )}
      <NotificationsSection />
      <LanguageSection />
      <SmartHomeSection />
      <CommunitiesSection />
      <YourDataSection />
      <AccountSection />
      <Text variant="caption" color="textMuted" align="center">
        Foyer {nativeApplicationVersion} · {serverHost}
      </Text>
    </DetailScreen>
  );
}
