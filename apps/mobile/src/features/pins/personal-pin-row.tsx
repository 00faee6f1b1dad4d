import { Row } from '@foyer/mobile-ui';
import { useLingui } from '@lingui/react';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

export function PersonalPinRow(): ReactElement {
  const { i18n } = useLingui();
  return (
    <Row
      title={i18n.t('Personal PIN')}
      subtitle={i18n.t('Get in without your phone')}
      icon="keypad-outline"
      onPress={() => router.navigate('/personal-pin')}
    />
  );
}
