import { Button } from '@foyer/mobile-ui';
import { useLingui } from '@lingui/react';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

export function BackButton(): ReactElement {
  const { i18n } = useLingui();

  return (
    <Button label={i18n.t('Back')} variant="secondary" size="small" onPress={() => router.back()} />
  );
}
