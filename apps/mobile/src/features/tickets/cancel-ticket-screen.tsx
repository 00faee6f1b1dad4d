import { useCancelTicket } from '@foyer/api-client/tickets';
import { ticketCancellationSchema } from '@foyer/contracts/tickets';
import { FormScreen } from '@foyer/mobile-ui';
import { Stack, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { FormTextField } from '../../forms/form-text-field';
import { useModalForm } from '../../forms/use-modal-form';
import { useCurrentMembership } from '../memberships/current-membership';

export function CancelTicketScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const cancelTicket = useCancelTicket(useCurrentMembership().communityId, id);
  const { form, screenProps } = useModalForm({
    schema: ticketCancellationSchema,
    defaultValues: { reason: '' },
    onSubmit: (input) => cancelTicket.mutateAsync(input),
  });

  return (
    <FormScreen {...screenProps} submitLabel="Cancel request">
      <Stack.Screen options={{ title: 'Cancel this request' }} />
      <FormTextField
        control={form.control}
        name="reason"
        label="Reason"
        placeholder="A duplicate of an earlier request"
        hint="Whoever made the request sees this. It can’t be reopened later."
        multiline
      />
    </FormScreen>
  );
}
