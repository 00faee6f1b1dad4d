import { Row, RowGroup } from '@foyer/mobile-ui';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useHasStaffPermission } from '../memberships/current-membership';

export function PassesRow(): ReactElement | null {
  if (!useHasStaffPermission('passes.issue')) return null;
  return (
    <RowGroup>
      <Row
        title="Passes"
        subtitle="Carriers, vendors, tours and lockouts"
        icon="id-card-outline"
        onPress={() => router.navigate('/passes')}
      />
    </RowGroup>
  );
}
