import { useTicketAssignees, useUpdateTickets } from '@foyer/api-client/tickets';
import { TICKET_PRIORITY_OPTIONS } from '@foyer/contracts/ticket-labels';
import type { TicketAssignee } from '@foyer/contracts/tickets';
import { type Ticket, ticketPrioritySchema } from '@foyer/contracts/tickets';
import { Button } from '@foyer/web-ui/button';
import type { SelectOption } from '@foyer/web-ui/select';
import { Select } from '@foyer/web-ui/select';
import type { ReactElement } from 'react';
import * as z from 'zod';
import { Form } from '../../components/form';
import { FormDialog } from '../../components/form-dialog';
import { useNavigationGuard } from '../../components/navigation-guard';
import { toRecordOption } from '../../components/options';
import { QueryView } from '../../components/query-view';
import { formatCount } from '../../components/text-format';
import { useApiForm } from '../../components/use-api-form';
import { useCommunity } from '../portal/community-context';

const NOBODY = 'none';
const UNCHANGED_OPTION = { value: '', label: 'Leave unchanged' };

/** An empty value leaves the field out of the request. */
const assignmentFormSchema = z.object({
  assigneeId: z.string().transform((value) => (value === NOBODY ? null : value || undefined)),
  priority: z.string().transform((value) => ticketPrioritySchema.safeParse(value).data),
});

function listAssigneeOptions(assignees: TicketAssignee[]): SelectOption[] {
  return [{ value: NOBODY, label: 'Nobody' }, ...assignees.map(toRecordOption)];
}

/** Saves on request, because arrow keys change a select once per option and each assignee is notified. */
export function AssignmentForm({ ticket }: { ticket: Ticket }): ReactElement {
  const communityId = useCommunity().id;
  const assigneesQuery = useTicketAssignees(communityId);
  const updateTicket = useUpdateTickets(communityId, [ticket.id]);
  const { formProps, registerField } = useApiForm({
    schema: assignmentFormSchema,
    defaultValues: { assigneeId: ticket.assigneeId ?? NOBODY, priority: ticket.priority },
    onSubmit: async (_values, changes) => changes && updateTicket.mutateAsync(changes),
  });
  useNavigationGuard(formProps.isDirty);

  return (
    <QueryView query={assigneesQuery}>
      {(assignees) => (
        <Form {...formProps} className="flex-row flex-wrap items-end gap-3">
          <Select
            label="Assignee"
            className="flex-2 basis-[10em]"
            options={listAssigneeOptions(assignees)}
            {...registerField('assigneeId')}
          />
          <Select
            label="Priority"
            className="flex-1 basis-[8em]"
            options={TICKET_PRIORITY_OPTIONS}
            {...registerField('priority')}
          />
          <Button
            type="submit"
            variant="tonal"
            disabled={!formProps.isDirty}
            isLoading={formProps.isSubmitting}
          >
            Save
          </Button>
        </Form>
      )}
    </QueryView>
  );
}

interface BulkEditDialogProps {
  ticketIds: string[];
  onSaved: () => void;
  onClose: () => void;
}

export function BulkEditDialog({ ticketIds, onSaved, onClose }: BulkEditDialogProps): ReactElement {
  const communityId = useCommunity().id;
  const assigneesQuery = useTicketAssignees(communityId);
  const updateTickets = useUpdateTickets(communityId, ticketIds);
  const { formProps, registerField } = useApiForm({
    schema: assignmentFormSchema,
    defaultValues: { assigneeId: '', priority: '' },
    onSubmit: async (_values, changes) => {
      if (changes) await updateTickets.mutateAsync(changes);
      onSaved();
      onClose();
    },
  });

  return (
    <FormDialog
      title={`Change ${formatCount(ticketIds.length, 'ticket')}`}
      submitLabel="Save"
      onClose={onClose}
      {...formProps}
    >
      <QueryView query={assigneesQuery}>
        {(assignees) => (
          <Select
            label="Assignee"
            options={[UNCHANGED_OPTION, ...listAssigneeOptions(assignees)]}
            {...registerField('assigneeId')}
          />
        )}
      </QueryView>
      <Select
        label="Priority"
        options={[UNCHANGED_OPTION, ...TICKET_PRIORITY_OPTIONS]}
        {...registerField('priority')}
      />
    </FormDialog>
  );
}
