import { DetailScreen } from '@foyer/mobile-ui';
import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { CommunitiesSection } from './communities-section';

export function SwitchCommunityScreen(): ReactElement {
  return (
    <DetailScreen>
      <Stack.Screen options={{ title: 'Switch community' }} />
      <CommunitiesSection />
    </DetailScreen>
  );
}
