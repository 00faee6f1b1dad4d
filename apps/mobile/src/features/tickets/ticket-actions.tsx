import { useTransitionTicket } from '@foyer/api-client/tickets';
import {
  getAllowedTransitions,
  TICKET_STATES,
  type TicketState,
} from '@foyer/contracts/ticket-states';
import type { TicketDetail } from '@foyer/contracts/tickets';
import { Button, confirmAction, SPACING, usePressGuard } from '@foyer/mobile-ui';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScreenChangeGuard } from '../../navigation/screen-change-guard';
import { useCurrentMembership, useHasStaffPermission } from '../memberships/current-membership';

interface TransitionAction {
  label: string;
  variant: 'primary' | 'secondary' | 'danger';
  /** Set for a final state. */
  confirmation?: { title: string; message: string };
}

function getTransitionAction(fromState: TicketState, state: TicketState): TransitionAction {
  if (state === 'assigned') return { label: 'Mark assigned', variant: 'secondary' };
  if (state === 'resolved') return { label: 'Mark resolved', variant: 'primary' };
  if (state === 'closed') {
    const confirmation = { title: 'Close this request?', message: 'It can’t be reopened later.' };
    return { label: 'Close request', variant: 'primary', confirmation };
  }
  if (state === 'cancelled') {
    const confirmation = { title: 'Cancel this request?', message: 'Nobody will come to fix it.' };
    return { label: 'Cancel request', variant: 'danger', confirmation };
  }
  if (fromState === 'resolved') return { label: 'Reopen', variant: 'secondary' };
  return { label: 'Start work', variant: 'primary' };
}

export function TicketActions({ ticket }: { ticket: TicketDetail }): ReactElement | null {
  const { communityId, userId } = useCurrentMembership();
  const actor = {
    canWorkTickets: useHasStaffPermission('tickets.work'),
    isCreator: ticket.creatorId === userId,
  };
  const transition = useTransitionTicket(communityId, ticket.id);
  // The next step's button takes the place of the one that was just pressed.
  const isGuarded = usePressGuard(ticket.state);
  const transitionStates = getAllowedTransitions(ticket, actor, new Date());
  // Workflow order puts the step back before the step forward.
  const allowedStates = TICKET_STATES.filter((state) => transitionStates.includes(state));
  if (allowedStates.length === 0) return null;

  async function requestTransition(state: TicketState): Promise<void> {
    const { label, confirmation } = getTransitionAction(ticket.state, state);
    const isConfirmed =
      !confirmation ||
      (await confirmAction({ ...confirmation, confirmLabel: label, cancelLabel: 'Not now' }));
    if (isConfirmed) transition.mutate({ state, fromState: ticket.state });
  }

  return (
    <View style={styles.row}>
      {allowedStates.map((state) => {
        const { label, variant } = getTransitionAction(ticket.state, state);
        const isLoading = transition.isPending && transition.variables.state === state;
        return (
          <Button
            key={state}
            label={label}
            variant={variant}
            isLoading={isLoading}
            disabled={isGuarded || (transition.isPending && !isLoading)}
            onPress={() => requestTransition(state)}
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
