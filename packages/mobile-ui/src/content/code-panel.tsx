import { SPACING } from '@foyer/design-tokens';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { InsetPanel } from './card';
import { Text } from './text';

/** Screen readers spell `code` out one character at a time. */
export function CodePanel({ label, code }: { label: string; code: string }): ReactElement {
  return (
    <InsetPanel style={styles.panel}>
      <Text variant="overline" color="textMuted" align="center">
        {label}
      </Text>
      <Text variant="code" align="center" selectable aria-label={[...code].join(' ')}>
        {code}
      </Text>
    </InsetPanel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 2, padding: SPACING.sm },
});
