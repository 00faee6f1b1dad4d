import { useKiosks } from '@foyer/api-client/kiosks';
import { ENTRY_PHOTO_RETENTION_DAYS } from '@foyer/contracts/visits';
import { QueryState, Row, RowGroup, TabScreen } from '@foyer/mobile-ui';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useCurrentMembership } from '../memberships/current-membership';
import { RecallForm } from './recall-form';

export function EntryPhotosScreen(): ReactElement {
  const { community } = useCurrentMembership();
  const kiosks = useKiosks(community.id, 'all');

  return (
    <TabScreen
      label="Security"
      title="Entry photos"
      subtitle={`See who called from a kiosk. Photos are kept for ${ENTRY_PHOTO_RETENTION_DAYS} days.`}
      onRefresh={kiosks.refetch}
    >
      <QueryState
        query={kiosks}
        empty={{
          icon: 'tablet-portrait-outline',
          title: 'No kiosks yet',
          message: 'Add a kiosk in the management portal, and it takes a photo at each visit.',
        }}
      >
        {(items) => <RecallForm kiosks={items} />}
      </QueryState>
      <RowGroup>
        <Row
          title="Recall log"
          subtitle="Every search is recorded"
          icon="shield-checkmark-outline"
          tone="info"
          onPress={() => router.navigate('/recall-log')}
        />
      </RowGroup>
    </TabScreen>
  );
}
