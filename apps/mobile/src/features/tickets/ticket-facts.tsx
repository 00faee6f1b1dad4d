import { listTicketMarks } from '@foyer/contracts/ticket-text';
import type { Ticket } from '@foyer/contracts/tickets';
import { IconText, SPACING, StateChip } from '@foyer/mobile-ui';
import { useLingui } from '@lingui/react';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

export function PermissionFact({ ticket }: { ticket: Ticket }): ReactElement | null {
  const { i18n } = useLingui();
  if (!ticket.unitId) return null;
  return ticket.permissionToEnter ? (
    <IconText icon="lock-open-outline" text={i18n.t('Permission to enter')} color="success" />
  ) : (
    <IconText icon="lock-closed-outline" text={i18n.t('Ask before entering')} color="warning" />
  );
}

export function TicketMarks({ ticket }: { ticket: Ticket }): ReactElement | null {
  const marks = listTicketMarks(ticket);
  if (marks.length === 0) return null;
  return (
    <View style={styles.marks}>
      {marks.map((mark) => (
        <StateChip key={mark.label} {...mark} />
      ))}
    </View>
  );
}

export function AssigneeFact({ ticket }: { ticket: Ticket }): ReactElement | null {
  const { i18n } = useLingui();
  if (!ticket.assigneeName) return null;
  return (
    <IconText
      icon="construct-outline"
      text={i18n.t('Assigned to {name}', { name: ticket.assigneeName })}
    />
  );
}

export function TicketFacts({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.facts}>{children}</View>;
}

const styles = StyleSheet.create({
  marks: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xxs },
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md, rowGap: SPACING.xxs },
});
