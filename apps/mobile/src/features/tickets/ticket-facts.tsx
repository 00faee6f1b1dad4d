import { IconText, SPACING } from '@foyer/mobile-ui';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

export function PermissionFact({ isGranted }: { isGranted: boolean }): ReactElement {
  return isGranted ? (
    <IconText icon="lock-open-outline" text="Permission to enter" color="success" />
  ) : (
    <IconText icon="lock-closed-outline" text="Ask before entering" color="warning" />
  );
}

export function TicketFacts({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.facts}>{children}</View>;
}

const styles = StyleSheet.create({
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md, rowGap: SPACING.xxs },
});
