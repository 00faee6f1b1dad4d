import { Row } from '@foyer/mobile-ui';
import { useLingui } from '@lingui/react';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

export function ActivityLinkRow(): ReactElement {
  const { i18n } = useLingui();
  return (
    <Row
      title={i18n.t('Activity')}
      subtitle={i18n.t('Entries, guests and calls')}
      icon="footsteps-outline"
      onPress={() => router.navigate('/activity')}
    />
  );
}
