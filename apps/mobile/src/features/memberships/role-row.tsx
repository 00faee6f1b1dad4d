import { Row } from '@foyer/mobile-ui';
import type { ReactElement } from 'react';
import { canSwitchRole, useActiveRole, useCurrentMembership } from './current-membership';
import { getMembershipLabel } from './membership-label';
import { selectRole } from './selection-store';

export function RoleRow(): ReactElement | null {
  const membership = useCurrentMembership();
  const otherRole = useActiveRole() === 'manager' ? 'resident' : 'manager';
  if (!canSwitchRole(membership)) return null;

  return (
    <Row
      title={`Switch to ${otherRole} view`}
      subtitle={
        otherRole === 'resident' ? getMembershipLabel(membership) : membership.community.name
      }
      icon="swap-horizontal-outline"
      tone="info"
      onPress={() => selectRole(otherRole)}
    />
  );
}
