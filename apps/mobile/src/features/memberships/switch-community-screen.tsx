import { DetailScreen } from '@foyer/mobile-ui';
import { useLingui } from '@lingui/react';
import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { CommunitiesSection } from './communities-section';

export function SwitchCommunityScreen(): ReactElement {
  const { i18n } = useLingui();

  return (
    <DetailScreen>
      <Stack.Screen options={{ title: i18n.t('Switch community') }} />
      <CommunitiesSection />
    </DetailScreen>
  );
}
