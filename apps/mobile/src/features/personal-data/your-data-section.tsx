import { Row, RowGroup, SectionHeader } from '@foyer/mobile-ui';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { LeaveCommunityRow } from '../memberships/leave-community-row';
import { DownloadDataRow } from './download-data-row';

export function YourDataSection(): ReactElement {
  return (
    <>
      <SectionHeader title="Your data" />
      <RowGroup>
        <Row
          title="Privacy"
          subtitle="What is kept, and who sees it"
          icon="shield-checkmark-outline"
          onPress={() => router.navigate('/privacy')}
        />
        <DownloadDataRow />
        <LeaveCommunityRow />
      </RowGroup>
    </>
  );
}
