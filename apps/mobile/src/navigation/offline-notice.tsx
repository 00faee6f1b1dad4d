import { CompactTextProvider, createThemedStyles, IconText, SPACING } from '@foyer/mobile-ui';
import { useLingui } from '@lingui/react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useIsOffline } from '../api/connectivity';

/** Sits above the tab bar, because every tab keeps showing its cached data while offline. */
export function OfflineNotice(): ReactElement | null {
  const { i18n } = useLingui();
  const styles = useStyles();
  if (!useIsOffline()) return null;

  return (
    <View aria-live="polite" style={styles.notice}>
      <CompactTextProvider>
        <IconText
          icon="cloud-offline-outline"
          text={i18n.t('No connection. Reconnecting…')}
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
