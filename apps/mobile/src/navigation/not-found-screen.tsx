import { DetailScreen, EmptyState } from '@foyer/mobile-ui';
import { router, Stack } from 'expo-router';
import type { ReactElement } from 'react';

export function NotFoundScreen(): ReactElement {
  return (
    <DetailScreen>
      <Stack.Screen options={{ title: 'Not found' }} />
      <EmptyState
        icon="compass-outline"
        title="This link leads nowhere"
        message="It may be mistyped, or meant for a newer version of Foyer."
        action={{ label: 'Go back', onPress: () => router.back() }}
      />
    </DetailScreen>
  );
}
