import { Row } from '@foyer/mobile-ui';
import { useLingui } from '@lingui/react';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useCurrentMembership } from '../memberships/current-membership';

export function DirectionsRows(): ReactElement {
  const { i18n } = useLingui();
  const { unit } = useCurrentMembership();

  return (
    <>
      <Row
        title={i18n.t('Unit directions')}
        subtitle={
          unit?.directionsText
            ? i18n.t('Edit the steps to your door')
            : i18n.t('Add the steps to your door')
        }
        icon="footsteps-outline"
        onPress={() => router.navigate('/edit-directions')}
      />
      <Row
        title={i18n.t('Preview directions')}
        subtitle={i18n.t('See what a guest sees')}
        icon="map-outline"
        onPress={() => router.navigate('/directions')}
      />
    </>
  );
}
