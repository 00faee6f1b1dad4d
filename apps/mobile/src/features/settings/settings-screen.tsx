import { DetailScreen, RowGroup, SectionHeader, Text } from '@foyer/mobile-ui';
import { nativeApplicationVersion } from 'expo-application';
import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { SignOutRow } from '../auth/sign-out-controls';
import { AutoUnlockSection } from '../ble/auto-unlock-section';
import { DirectionsSection } from '../directions/directions-section';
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
      <AutoUnlockSection />
      <DirectionsSection />
      <DirectoryListingSection />
      <NotificationsSection />
      <SmartHomeSection />
      <CommunitiesSection />
      <SectionHeader title="Account" />
      <RowGroup>
        <SignOutRow />
      </RowGroup>
      <Text variant="caption" color="textMuted" align="center">
        Foyer {nativeApplicationVersion}
      </Text>
    </DetailScreen>
  );
}
