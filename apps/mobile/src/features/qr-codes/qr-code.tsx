import { RADII, useTheme } from '@foyer/mobile-ui';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import SvgQrCode from 'react-native-qrcode-svg';

/** About four modules of a short code, the margin that the QR standard requires. */
const QUIET_ZONE_RATIO = 0.16;

interface QrCodeProps {
  value: string;
  size: number;
  accessibilityLabel: string;
}

export function QrCode({ value, size, accessibilityLabel }: QrCodeProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View accessible role="img" aria-label={accessibilityLabel} style={styles.frame}>
      <SvgQrCode
        value={value}
        size={size}
        quietZone={size * QUIET_ZONE_RATIO}
        color={colors.qrForeground}
        backgroundColor={colors.qrBackground}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderRadius: RADII.panel },
});
