import { RADII, SPACING, TONES, type Tone } from '@foyer/design-tokens';
import type { ReactElement } from 'react';
import { AccessibilityInfo, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { Icon } from '../content/icon';
import { Text } from '../content/text';
import { ThemeProvider } from '../theme/theme-provider';
import { createThemedStyles } from '../theme/themed-styles';
import { TONE_ICONS } from './tone-icons';

type ToastType = 'success' | 'error' | 'info';

function ToastCard({ tone, message }: { tone: Tone; message?: string }): ReactElement | null {
  const styles = useStyles();
  // The library renders its default type off screen before the first toast is shown.
  if (!message) return null;
  return (
    <View style={styles.card}>
      <Icon name={TONE_ICONS[tone]} size={24} color={TONES[tone].solid} />
      <Text variant="label" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: ({ text1 }) => <ToastCard tone="success" message={text1} />,
  error: ({ text1 }) => <ToastCard tone="danger" message={text1} />,
  info: ({ text1 }) => <ToastCard tone="info" message={text1} />,
};

/** Mount as the last child of the root layout. */
export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  // A light toast would blend into the white cards beneath it.
  const toast = (
    <ThemeProvider scheme="dark">
      <Toast config={TOAST_CONFIG} topOffset={insets.top + SPACING.xs} />
    </ThemeProvider>
  );
  if (Platform.OS !== 'ios') return toast;
  // iOS presents modals above the root view, where they would cover the toast. The overlay is
  // modal for VoiceOver by default, which would hide the rest of the app.
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
      {toast}
    </FullWindowOverlay>
  );
}

export function showToast(type: ToastType, message: string): void {
  Toast.show({ type, text1: message });
  AccessibilityInfo.announceForAccessibility(message);
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: SPACING.sm,
    marginHorizontal: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
    boxShadow: `0 12px 28px -12px ${colors.scrim}`,
  },
  message: { flex: 1 },
}));
