import { CompactTextProvider, createThemedStyles, IconText, SPACING } from '@foyer/mobile-ui';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useIsOffline } from '../api/connectivity';

/** Sits above the tab bar, because every tab keeps showing its cached data while offline. */
export function OfflineNotice(): ReactElement | null {
  const styles = useStyles();
  if (!useIsOffline()) return null;

  return (
    <View aria-live="polite" style={styles.notice}>
      <CompactTextProvider>
        <IconText
          icon="cloud-offline-outline"
          text="No connection. Reconnecting…"
          color="warning"
        />
      </CompactTextProvider>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  notice: {
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.xxs,
    backgroundColor: colors.warningSubtle,
  },
}));
