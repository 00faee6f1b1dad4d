import {
  CompactTextProvider,
  FoyerMark,
  ScreenHeader,
  type ScreenHeaderProps,
  SPACING,
  useHasLargeText,
} from '@foyer/mobile-ui';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

interface AuthHeaderProps extends ScreenHeaderProps {
  /** Replaces the mark, except at large font sizes, where the form needs the height. */
  illustration?: ReactElement;
}

export function AuthHeader({
  action,
  illustration,
  ...headerProps
}: AuthHeaderProps): ReactElement {
  const hasLargeText = useHasLargeText();
  return (
    <View style={styles.header}>
      {illustration && !hasLargeText ? (
        illustration
      ) : (
        <View style={styles.markRow}>
          <FoyerMark />
          {action}
        </View>
      )}
      <CompactTextProvider>
        <ScreenHeader {...headerProps} />
      </CompactTextProvider>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.xl, marginTop: SPACING.md },
  markRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
