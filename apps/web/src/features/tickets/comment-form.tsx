import { matchesCommentInput, useCreateTicketComment } from '@foyer/api-client/tickets';
import { createTicketCommentSchema } from '@foyer/contracts/tickets';
import { Button } from '@foyer/web-ui/button';
import { Checkbox } from '@foyer/web-ui/checkbox';
import { TextArea } from '@foyer/web-ui/text-area';
import type { ReactElement } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { Form } from '../../components/form';
import { useNavigationGuard } from '../../components/navigation-guard';
import { useApiForm } from '../../components/use-api-form';
import { useIdempotentRequest } from '../../components/use-idempotent-request';
import { useCommunity, useHasPermission } from '../portal/community-context';
import { NO_PHOTOS, PhotosField, photosFieldSchema } from './ticket-photos';

const commentFormSchema = createTicketCommentSchema.extend({ photoUrls: photosFieldSchema });

export function CommentForm({ ticketId }: { ticketId: string }): ReactElement {
  const canWorkTickets = useHasPermission('tickets.work');
  const createComment = useIdempotentRequest({
    sendRequest: useCreateTicketComment(useCommunity().id, ticketId).mutateAsync,
    matchesInput: matchesCommentInput,
  });
  const { form, formProps, registerField } = useApiForm({
    schema: commentFormSchema,
    defaultValues: { body: '', isInternal: false, photoUrls: NO_PHOTOS },
    onSubmit: async (input): Promise<void> => {
      await createComment(input);
      // isInternal stays, so that a follow-up to an internal comment does not reach the resident.
      form.reset({ body: '', isInternal: input.isInternal, photoUrls: NO_PHOTOS });
    },
  });
  const [body, isInternal] = useWatch({ control: form.control, name: ['body', 'isInternal'] });
  useNavigationGuard(body !== '');

  return (
    <Form {...formProps} className="gap-3">
      <TextArea
        label="Comment"
        rows={3}
        readOnly={formProps.isSubmitting}
        {...registerField('body')}
      />
      {canWorkTickets && (
        <>
          <Checkbox
            label="Internal: only managers and technicians see it"
            {...form.register('isInternal')}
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
        </>
      )}
      <Button type="submit" variant="tonal" isLoading={formProps.isSubmitting}>
        {isInternal ? 'Add internal comment' : 'Send comment'}
      </Button>
    </Form>
  );
}
