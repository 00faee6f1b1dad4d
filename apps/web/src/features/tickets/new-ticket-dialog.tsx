import { matchesTicketInput, useCreateTicket } from '@foyer/api-client/tickets';
import {
  TICKET_CATEGORY_OPTIONS,
  TICKET_PRIORITY_OPTIONS,
  TICKET_TARGET_OPTIONS,
} from '@foyer/contracts/ticket-labels';
import { createTicketSchema, type Ticket } from '@foyer/contracts/tickets';
import { Checkbox } from '@foyer/web-ui/checkbox';
import { Select } from '@foyer/web-ui/select';
import { TextArea } from '@foyer/web-ui/text-area';
import { TextField } from '@foyer/web-ui/text-field';
import type { ReactElement } from 'react';
import { Controller, useController } from 'react-hook-form';
import { FormDialog } from '../../components/form-dialog';
import { useApiForm } from '../../components/use-api-form';
import { useIdempotentRequest } from '../../components/use-idempotent-request';
import { UnitField } from '../households/unit-field';
import { useCommunity } from '../portal/community-context';
import { NO_PHOTOS, PhotosField, photosFieldSchema } from './ticket-photos';

const ticketFormSchema = createTicketSchema.extend({ photoUrls: photosFieldSchema });

interface NewTicketDialogProps {
  onCreated: (ticket: Ticket) => void;
  onClose: () => void;
}

export function NewTicketDialog({ onCreated, onClose }: NewTicketDialogProps): ReactElement {
  const createTicket = useIdempotentRequest({
    sendRequest: useCreateTicket(useCommunity().id).mutateAsync,
    matchesInput: matchesTicketInput,
  });
  const { form, formProps, registerField } = useApiForm({
    schema: ticketFormSchema,
    defaultValues: {
      unitId: null,
      location: '',
      category: 'other',
      priority: 'normal',
      description: '',
      photoUrls: NO_PHOTOS,
      permissionToEnter: false,
    },
    onSubmit: async (input) => {
      onCreated(await createTicket(input));
      onClose();
    },
  });
  const unitId = useController({ control: form.control, name: 'unitId' });
  const isCommonArea = unitId.field.value === null;

  function selectTarget(target: string): void {
    unitId.field.onChange(target === 'unit' ? '' : null);
    form.setValue('location', '');
  }

  return (
    <FormDialog title="New ticket" submitLabel="File ticket" onClose={onClose} {...formProps}>
      <Select
        label="For"
        options={TICKET_TARGET_OPTIONS}
        value={isCommonArea ? 'common_area' : 'unit'}
        onChange={(event) => selectTarget(event.target.value)}
      />
      {isCommonArea ? (
        <TextField
          label="Where (optional)"
          placeholder="Lobby, garage, pool"
          {...registerField('location')}
        />
      ) : (
        <>
          <UnitField
            label="Unit"
            value={unitId.field.value ?? ''}
            onChange={unitId.field.onChange}
            error={unitId.fieldState.error?.message}
          />
          <Checkbox
            label="The resident gave permission to enter"
            {...form.register('permissionToEnter')}
          />
        </>
      )}
      <div className="grid gap-5 sm:grid-cols-2">
        <Select label="Category" options={TICKET_CATEGORY_OPTIONS} {...registerField('category')} />
        <Select label="Priority" options={TICKET_PRIORITY_OPTIONS} {...registerField('priority')} />
      </div>
      <TextArea
        label="Description"
        placeholder="What’s wrong, and since when?"
        {...registerField('description')}
      />
      <Controller
        control={form.control}
        name="photoUrls"
        render={({ field, fieldState }) => (
          <PhotosField
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
    </FormDialog>
  );
}
