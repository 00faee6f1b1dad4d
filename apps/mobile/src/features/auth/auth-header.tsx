import { FoyerMark, ScreenHeader, type ScreenHeaderProps, SPACING } from '@foyer/mobile-ui';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

export function AuthHeader({ action, ...headerProps }: ScreenHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <View style={styles.markRow}>
        <FoyerMark />
        {action}
      </View>
      <ScreenHeader {...headerProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.xl, marginTop: SPACING.md },
  markRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
