import { Icon, type IconName, SPACING, Text } from '@foyer/mobile-ui';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface TicketFactProps {
  icon: IconName;
  text: string;
  color?: 'textMuted' | 'success' | 'warning';
}

export function TicketFact({ icon, text, color = 'textMuted' }: TicketFactProps): ReactElement {
  return (
    <View style={styles.fact}>
      <Icon name={icon} size={16} color={color} />
      <Text variant="secondary" color={color} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

export function PermissionFact({ isGranted }: { isGranted: boolean }): ReactElement {
  return isGranted ? (
    <TicketFact icon="lock-open-outline" text="Permission to enter" color="success" />
  ) : (
    <TicketFact icon="lock-closed-outline" text="Ask before entering" color="warning" />
  );
}

export function TicketFacts({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.facts}>{children}</View>;
}

const styles = StyleSheet.create({
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md, rowGap: SPACING.xxs },
  fact: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xxs, maxWidth: '100%' },
  text: { flexShrink: 1 },
});
