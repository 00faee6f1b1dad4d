import { formatUnitName } from '@foyer/contracts/unit-name';
import { Row } from '@foyer/mobile-ui';
import { useLingui } from '@lingui/react';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useCurrentMembership } from '../memberships/current-membership';

export function HouseholdRow(): ReactElement | null {
  const { i18n } = useLingui();
  const { unit } = useCurrentMembership();
  if (!unit) return null;

  return (
    <Row
      title={i18n.t('Household')}
      subtitle={i18n.t('Who lives in {unitName}', { unitName: formatUnitName(unit) })}
      icon="people-outline"
      onPress={() => router.navigate('/household')}
    />
  );
}
