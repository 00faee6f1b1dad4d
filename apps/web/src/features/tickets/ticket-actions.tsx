import { useCancelTicket, useTransitionTicket } from '@foyer/api-client/tickets';
import { listTicketActions, type TicketAction } from '@foyer/contracts/ticket-text';
import { type TicketDetail, ticketCancellationSchema } from '@foyer/contracts/tickets';
import { Button } from '@foyer/web-ui/button';
import { ConfirmDialog } from '@foyer/web-ui/confirm-dialog';
import { PressGuard } from '@foyer/web-ui/press-guard';
import { TextArea } from '@foyer/web-ui/text-area';
import { type ReactElement, useState } from 'react';
import { FormDialog } from '../../components/form-dialog';
import { useApiForm } from '../../components/use-api-form';
import { useCommunity, useHasPermission, useMembership } from '../portal/community-context';

function CancellationDialog({
  ticketId,
  onClose,
}: {
  ticketId: string;
  onClose: () => void;
}): ReactElement {
  const cancelTicket = useCancelTicket(useCommunity().id, ticketId);
  const { formProps, registerField } = useApiForm({
    schema: ticketCancellationSchema,
    defaultValues: { reason: '' },
    onSubmit: async (input) => {
      await cancelTicket.mutateAsync(input);
      onClose();
    },
  });
  return (
    <FormDialog
      title="Cancel this request?"
      description="It can’t be reopened later."
      submitLabel="Mark cancelled"
      onClose={onClose}
      {...formProps}
    >
      <TextArea
        label="Reason"
        placeholder="A duplicate of an earlier request"
        hint="Whoever made the request sees this."
        {...registerField('reason')}
      />
    </FormDialog>
  );
}

export function TicketActions({ ticket }: { ticket: TicketDetail }): ReactElement | null {
  const { communityId, userId } = useMembership();
  const actor = {
    canWorkTickets: useHasPermission('tickets.work'),
    isCreator: ticket.creatorId === userId,
  };
  const transition = useTransitionTicket(communityId, ticket.id);
  const [pendingAction, setPendingAction] = useState<TicketAction>();
  const actions = listTicketActions(ticket, actor);
  if (actions.length === 0) return null;

  const closeDialog = (): void => setPendingAction(undefined);

  function runAction({ state }: TicketAction): void {
    closeDialog();
    transition.mutate({ state, fromState: ticket.state });
  }

  function requestAction(action: TicketAction): void {
    if (action.confirmation || action.needsReason) setPendingAction(action);
    else runAction(action);
  }

  return (
    <div className="flex flex-wrap gap-3">
      <PressGuard contentKey={ticket.state}>
        {actions.map((action) => (
          <Button
            key={action.state}
            variant={action.variant}
            isLoading={transition.isPending && transition.variables.state === action.state}
            onClick={() => requestAction(action)}
          >
            {action.label}
          </Button>
        ))}
      </PressGuard>
      {pendingAction?.needsReason && (
        <CancellationDialog ticketId={ticket.id} onClose={closeDialog} />
      )}
      {pendingAction?.confirmation && (
        <ConfirmDialog
          title={pendingAction.confirmation.title}
          description={pendingAction.confirmation.message}
          confirmLabel={pendingAction.label}
          cancelLabel="Not now"
          onConfirm={() => runAction(pendingAction)}
          onClose={closeDialog}
        />
      )}
    </div>
  );
}
