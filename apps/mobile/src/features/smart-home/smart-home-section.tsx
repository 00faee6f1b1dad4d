import { Row, RowGroup, SectionHeader } from '@foyer/mobile-ui';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useCurrentMembership, useHasStaffPermission } from '../memberships/current-membership';

export function SmartHomeSection(): ReactElement | null {
  const { community } = useCurrentMembership();
  const canManageCommunity = useHasStaffPermission('community.manage');
  if (!canManageCommunity) return null;
  const value = community.smartHomeEnabled ? 'On' : 'Off';

  return (
    <>
      <SectionHeader title="For residents" />
      <RowGroup>
        <Row
          title="Smart home tab"
          icon="bulb-outline"
          value={value}
          accessibilityLabel={`Smart home tab, ${value}`}
          onPress={() => router.navigate('/smart-home-settings')}
        />
      </RowGroup>
    </>
  );
}
