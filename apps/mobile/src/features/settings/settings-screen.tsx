import { DetailScreen, Text } from '@foyer/mobile-ui';
import { nativeApplicationVersion } from 'expo-application';
import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { AccountSection } from '../accounts/account-section';
import { AutoUnlockSection } from '../ble/auto-unlock-section';
import { DirectionsSection } from '../directions/directions-section';
import { HouseholdSection } from '../household-requests/household-section';
import { DirectoryListingSection } from '../kiosks/directory-listing-section';
import { CommunitiesSection } from '../memberships/communities-section';
import { RoleSection } from '../memberships/role-section';
import { NotificationsSection } from '../notifications/notifications-section';
import { SmartHomeSection } from '../smart-home/smart-home-section';
import { ProfileSection } from '../users/profile-section';

export function SettingsScreen(): ReactElement {
  return (
    <DetailScreen>
      <Stack.Screen options={{ title: 'Settings' }} />
      <ProfileSection />
      <RoleSection />
      <HouseholdSection />
      <AutoUnlockSection />
      <DirectionsSection />
      <DirectoryListingSection />
      <NotificationsSection />
      <SmartHomeSection />
      <CommunitiesSection />
      <AccountSection />
      <Text variant="caption" color="textMuted" align="center">
        Foyer {nativeApplicationVersion}
      </Text>
    </DetailScreen>
  );
}
