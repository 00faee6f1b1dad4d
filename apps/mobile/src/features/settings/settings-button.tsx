import { IconButton } from '@foyer/mobile-ui';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

export function SettingsButton(): ReactElement {
  return (
    <IconButton
      icon="settings-outline"
      accessibilityLabel="Settings"
      onPress={() => router.navigate('/settings')}
    />
  );
}
