import { Row, RowGroup } from '@foyer/mobile-ui';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useHasStaffPermission } from '../memberships/current-membership';

export function LockdownRow(): ReactElement | null {
  if (!useHasStaffPermission('doors.lock_down')) return null;
  return (
    <RowGroup>
      <Row
        title="Lock down doors"
        subtitle="Let only managers in"
        icon="shield-outline"
        tone="danger"
        onPress={() => router.navigate('/lockdown')}
      />
    </RowGroup>
  );
}
