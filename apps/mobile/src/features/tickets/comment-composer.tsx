import { useCreateTicketComment } from '@foyer/api-client/tickets';
import { createTicketCommentSchema } from '@foyer/contracts/tickets';
import { IconButton, SPACING } from '@foyer/mobile-ui';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useIdempotentRequest } from '../../api/use-idempotent-request';
import { FormTextField } from '../../forms/form-text-field';
import { useApiForm } from '../../forms/use-api-form';
import { useDiscardPrompt } from '../../forms/use-discard-prompt';
import { useCurrentMembership } from '../memberships/current-membership';

const INPUT_HEIGHT = 52;

export function CommentComposer({ ticketId }: { ticketId: string }): ReactElement {
  const { communityId } = useCurrentMembership();
  const createComment = useIdempotentRequest({
    sendRequest: useCreateTicketComment(communityId, ticketId).mutateAsync,
    matchesInput: (comment, { body }) => comment.body === body,
  });
  const { form, screenProps } = useApiForm({
    schema: createTicketCommentSchema,
    defaultValues: { body: '' },
    errorField: 'body',
    onSubmit: async ({ body }): Promise<void> => {
      await createComment({ body });
      // Keeps whatever was typed while the request was in flight.
      form.reset({ body: form.getValues('body').replace(body, '').trimStart() });
    },
  });
  const hasText = useWatch({ control: form.control, name: 'body' }).trim() !== '';
  useDiscardPrompt(hasText);

  return (
    <View style={styles.composer}>
      <View style={styles.field}>
        <FormTextField
          control={form.control}
          name="body"
          label="Comment"
          isLabelHidden
          placeholder="Write a comment"
          multiline
          style={styles.input}
        />
      </View>
      <View style={styles.sendButton}>
        <IconButton
          variant="primary"
          icon="arrow-up"
          accessibilityLabel="Send comment"
          disabled={!hasText || screenProps.isSubmitting}
          onPress={screenProps.onSubmit}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  composer: { flexDirection: 'row', gap: SPACING.xs },
  field: { flex: 1 },
  input: { minHeight: INPUT_HEIGHT, maxHeight: 120 },
  sendButton: { justifyContent: 'center', height: INPUT_HEIGHT },
});
