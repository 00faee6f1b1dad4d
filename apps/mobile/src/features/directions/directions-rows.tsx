import { Row } from '@foyer/mobile-ui';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useCurrentMembership } from '../memberships/current-membership';

export function DirectionsRows(): ReactElement {
  const { unit } = useCurrentMembership();

  return (
    <>
      <Row
        title="Unit directions"
        subtitle={
          unit?.directionsText ? 'Edit the steps to your door' : 'Add the steps to your door'
        }
        icon="footsteps-outline"
        onPress={() => router.navigate('/edit-directions')}
      />
      <Row
        title="Preview directions"
        subtitle="See what a guest sees"
        icon="map-outline"
        onPress={() => router.navigate('/directions')}
      />
    </>
  );
}
