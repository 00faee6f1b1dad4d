import { CompactTextProvider, createThemedStyles, SPACING } from '@foyer/mobile-ui';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface CallLayoutProps {
  /** The row of round buttons at the bottom. */
  buttons: ReactNode;
  children: ReactNode;
}

export function CallLayout({ buttons, children }: CallLayoutProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const padding = {
    paddingTop: insets.top + SPACING.sm,
    paddingBottom: insets.bottom + SPACING.md,
  };
  return (
    <CompactTextProvider>
      <View style={[styles.screen, padding]}>
        <StatusBar style="light" />
        {children}
        <View style={styles.buttons}>{buttons}</View>
      </View>
    </CompactTextProvider>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: {
    flex: 1,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    backgroundColor: colors.background,
  },
  buttons: { flexDirection: 'row' },
}));
