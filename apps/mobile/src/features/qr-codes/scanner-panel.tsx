import { Banner, createThemedStyles, RADII, SPACING, Text } from '@foyer/mobile-ui';
import { useLingui } from '@lingui/react';
import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { type ReactElement, useRef, useState } from 'react';
import { Linking, View } from 'react-native';
import { useAdapters } from '../../adapters/adapters';
import { useCameraPermission } from './use-camera-permission';

interface ScannerPanelProps {
  instruction: string;
  /** Returns null for a QR code of another kind, which shows `mismatchMessage`. */
  parseCode: (scannedText: string) => string | null;
  mismatchMessage: string;
  /** Called at most once per mount. */
  onCode: (code: string) => void;
}

export function ScannerPanel({
  instruction,
  parseCode,
  mismatchMessage,
  onCode,
}: ScannerPanelProps): ReactElement {
  const { i18n } = useLingui();
  const styles = useStyles();
  const { Viewfinder } = useAdapters().qrScanner;
  const permission = useCameraPermission();
  const [hasCameraError, setHasCameraError] = useState(false);
  const [hasMismatch, setHasMismatch] = useState(false);
  const hasReportedCodeRef = useRef(false);

  function handleScan(scannedText: string): void {
    if (hasReportedCodeRef.current) return;
    const code = parseCode(scannedText);
    setHasMismatch(code === null);
    if (code === null) return;
    hasReportedCodeRef.current = true;
    void notificationAsync(NotificationFeedbackType.Success);
    onCode(code);
  }

  if (permission === 'denied') {
    return (
      <Banner
        tone="warning"
        icon="camera-outline"
        title={i18n.t('Camera access is off')}
        message={i18n.t('Allow Foyer to use the camera to scan a QR code.')}
        action={{ label: i18n.t('Open phone settings'), onPress: () => Linking.openSettings() }}
      />
    );
  }
  if (hasCameraError) {
    return (
      <Banner
        tone="danger"
        message={i18n.t('The camera didn’t start.')}
        action={{ label: i18n.t('Retry'), onPress: () => setHasCameraError(false) }}
      />
    );
  }
  return (
    <View style={styles.panel}>
      {hasMismatch ? (
        <Banner tone="warning" message={mismatchMessage} />
      ) : (
        <Text color="textMuted" align="center">
          {instruction}
        </Text>
      )}
      <View style={styles.viewport}>
        {permission === 'granted' && (
          <Viewfinder onScan={handleScan} onError={() => setHasCameraError(true)} />
        )}
        <View style={styles.reticle} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: { gap: SPACING.sm },
  viewport: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 400,
    aspectRatio: 1,
    overflow: 'hidden',
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.overlay,
  },
  reticle: {
    position: 'absolute',
    top: '15%',
    left: '15%',
    width: '70%',
    height: '70%',
    pointerEvents: 'none',
    borderRadius: RADII.card,
    borderWidth: 3,
    borderColor: colors.onOverlay,
  },
}));
