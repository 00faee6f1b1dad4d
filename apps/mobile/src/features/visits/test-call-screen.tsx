import { Icon, SPACING, Text } from '@foyer/mobile-ui';
import { useLingui } from '@lingui/react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CallButton, HangUpIcon } from './call-button';
import { CallLayout } from './call-layout';
import type { CallScreenProps } from './call-screen';
import { removeCall } from './call-store';

export function TestCallScreen({ call, isPressGuarded }: CallScreenProps): ReactElement {
  const { i18n } = useLingui();
  return (
    <CallLayout
      buttons={
        <CallButton
          label={i18n.t('End test call')}
          icon={<HangUpIcon />}
          tone="danger"
          disabled={isPressGuarded}
          onPress={() => removeCall(call.visit.id)}
        />
      }
    >
      <View style={styles.message}>
        <Icon name="notifications-outline" size={64} color="success" />
        <Text role="heading" variant="title" align="center">
          {i18n.t('Test call')}
        </Text>
        <Text color="textMuted" align="center">
          {i18n.t(
            'This is how a visitor’s call rings. If you hear nothing, check your phone’s ring volume.',
          )}
        </Text>
      </View>
    </CallLayout>
  );
}

const styles = StyleSheet.create({
  message: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.sm },
});
