import { Row } from '@foyer/mobile-ui';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

export function PersonalPinRow(): ReactElement {
  return (
    <Row
      title="Personal PIN"
      subtitle="Get in without your phone"
      icon="keypad-outline"
      onPress={() => router.navigate('/personal-pin')}
    />
  );
}
