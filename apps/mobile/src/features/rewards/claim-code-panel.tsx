import { InsetPanel, SPACING, Text } from '@foyer/mobile-ui';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

export function ClaimCodePanel({ claimCode }: { claimCode: string }): ReactElement {
  return (
    <InsetPanel style={styles.panel}>
      <Text variant="overline" color="textMuted">
        Claim code
      </Text>
      <Text variant="code" align="center" selectable aria-label={[...claimCode].join(' ')}>
        {claimCode}
      </Text>
    </InsetPanel>
  );
}

const styles = StyleSheet.create({
  panel: { alignItems: 'center', gap: 2, padding: SPACING.sm },
});
