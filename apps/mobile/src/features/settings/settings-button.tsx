import { IconButton } from '@foyer/mobile-ui';
import { useLingui } from '@lingui/react';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

export function SettingsButton(): ReactElement {
  const { i18n } = useLingui();

  return (
    <IconButton
      icon="settings-outline"
      accessibilityLabel={i18n.t('Settings')}
      onPress={() => router.navigate('/settings')}
    />
  );
}
