import { formatUnitName } from '@foyer/contracts/unit-name';
import { Row } from '@foyer/mobile-ui';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useCurrentMembership } from '../memberships/current-membership';

export function HouseholdRow(): ReactElement | null {
  const { unit } = useCurrentMembership();
  if (!unit) return null;

  return (
    <Row
      title="Household"
      subtitle={`Who lives in ${formatUnitName(unit)}`}
      icon="people-outline"
      onPress={() => router.navigate('/household')}
    />
  );
}
