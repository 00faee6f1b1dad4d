import { DetailScreen, EmptyState } from '@foyer/mobile-ui';
import { useLingui } from '@lingui/react';
import { router, Stack } from 'expo-router';
import type { ReactElement } from 'react';

export function NotFoundScreen(): ReactElement {
  const { i18n } = useLingui();

  return (
    <DetailScreen>
      <Stack.Screen options={{ title: i18n.t('Not found') }} />
      <EmptyState
        icon="compass-outline"
        title={i18n.t('This link leads nowhere')}
        message={i18n.t('It may be mistyped, or meant for a newer version of Foyer.')}
        action={{ label: i18n.t('Go back'), onPress: () => router.back() }}
      />
    </DetailScreen>
  );
}
