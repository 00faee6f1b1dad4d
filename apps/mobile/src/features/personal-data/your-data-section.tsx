import { Row, RowGroup, SectionHeader } from '@foyer/mobile-ui';
import { useLingui } from '@lingui/react';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { LeaveCommunityRow } from '../memberships/leave-community-row';
import { DownloadDataRow } from './download-data-row';

export function YourDataSection(): ReactElement {
  const { i18n } = useLingui();

  return (
    <>
      <SectionHeader title={i18n.t('Your data')} />
      <RowGroup>
        <Row
          title={i18n.t('Privacy')}
          subtitle={i18n.t('What is kept, and who sees it')}
          icon="shield-checkmark-outline"
          onPress={() => router.navigate('/privacy')}
        />
        <DownloadDataRow />
        <LeaveCommunityRow />
      </RowGroup>
    </>
  );
}
