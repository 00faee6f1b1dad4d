import type { QrScanner, ViewfinderProps } from '@foyer/mobile/src/adapters/qr-scanner';
import { Button, SPACING, TextField } from '@foyer/mobile-ui';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

function TextViewfinder({ onScan }: ViewfinderProps): ReactElement {
  const [text, setText] = useState('');
  return (
    <View style={styles.viewfinder}>
      <TextField
        label="QR code content"
        placeholder="QR code content"
        isLabelHidden
        value={text}
        onChangeText={setText}
        onSubmitEditing={() => onScan(text)}
      />
      <Button label="Simulate scan" size="small" onPress={() => onScan(text)} />
    </View>
  );
}

/** Takes the content of a QR code as pasted text. */
export const browserQrScanner: QrScanner = {
  hasPermission: async () => true,
  requestPermission: async () => true,
  Viewfinder: TextViewfinder,
};

const styles = StyleSheet.create({
  viewfinder: { flex: 1, justifyContent: 'center', gap: SPACING.xs, paddingHorizontal: '20%' },
});
