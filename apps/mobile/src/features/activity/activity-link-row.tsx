import { Row } from '@foyer/mobile-ui';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

export function ActivityLinkRow(): ReactElement {
  return (
    <Row
      title="Activity"
      subtitle="Entries, guests and calls"
      icon="footsteps-outline"
      onPress={() => router.navigate('/activity')}
    />
  );
}
