import { useTransitionTicket } from '@foyer/api-client/tickets';
import { listTicketActions, type TicketAction } from '@foyer/contracts/ticket-text';
import type { TicketDetail } from '@foyer/contracts/tickets';
import { Button, confirmAction, SPACING, usePressGuard } from '@foyer/mobile-ui';
import { useLingui } from '@lingui/react';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScreenChangeGuard } from '../../navigation/screen-change-guard';
import { useCurrentMembership, useHasStaffPermission } from '../memberships/current-membership';

export function TicketActions({ ticket }: { ticket: TicketDetail }): ReactElement | null {
  const { i18n } = useLingui();
  const { communityId, userId } = useCurrentMembership();
  const actor = {
    canWorkTickets: useHasStaffPermission('tickets.work'),
    isCreator: ticket.creatorId === userId,
  };
  const transition = useTransitionTicket(communityId, ticket.id);
  // The next step's button replaces the one that was just pressed.
  const isGuarded = usePressGuard(ticket.state);
  const actions = listTicketActions(ticket, actor);
  if (actions.length === 0) return null;

  async function requestTransition({
    state,
    label,
    confirmation,
    needsReason,
  }: TicketAction): Promise<void> {
    if (needsReason) return router.navigate(`/cancel-ticket/${ticket.id}`);
    const isConfirmed =
      !confirmation ||
      (await confirmAction({
        ...confirmation,
        confirmLabel: label,
        cancelLabel: i18n.t('Not now'),
      }));
    if (isConfirmed) transition.mutate({ state, fromState: ticket.state });
  }

  return (
    <View style={styles.row}>
      {actions.map((action) => {
        const { state, label, variant } = action;
        const isLoading = transition.isPending && transition.variables.state === state;
        return (
          <Button
            key={state}
            label={label}
            variant={variant}
            isLoading={isLoading}
            disabled={isGuarded || (transition.isPending && !isLoading)}
            onPress={() => requestTransition(action)}
            style={styles.button}
          />
        );
      })}
      <ScreenChangeGuard />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
  button: { flexGrow: 1 },
});
