import { matchesCommentInput, useCreateTicketComment } from '@foyer/api-client/tickets';
import { createTicketCommentSchema } from '@foyer/contracts/tickets';
import { ChipGroup, IconButton, SPACING } from '@foyer/mobile-ui';
import { useLingui } from '@lingui/react';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useIdempotentRequest } from '../../api/use-idempotent-request';
import { FormTextField } from '../../forms/form-text-field';
import { useApiForm } from '../../forms/use-api-form';
import { useDiscardPrompt } from '../../forms/use-discard-prompt';
import { useCurrentMembership, useHasStaffPermission } from '../memberships/current-membership';

const INPUT_HEIGHT = 52;

const VISIBILITY_OPTIONS = [
  { value: 'public', label: 'Reply' },
  { value: 'internal', label: 'Internal' },
] as const;

export function CommentComposer({ ticketId }: { ticketId: string }): ReactElement {
  const { i18n } = useLingui();
  const { communityId } = useCurrentMembership();
  const canWorkTickets = useHasStaffPermission('tickets.work');
  const [visibility, setVisibility] = useState<'public' | 'internal'>('public');
  const isInternal = visibility === 'internal';
  const createComment = useIdempotentRequest({
    sendRequest: useCreateTicketComment(communityId, ticketId).mutateAsync,
    matchesInput: matchesCommentInput,
  });
  const { form, screenProps } = useApiForm({
    schema: createTicketCommentSchema,
    defaultValues: { body: '' },
    errorField: 'body',
    onSubmit: async ({ body }): Promise<void> => {
      await createComment({ body, isInternal });
      // Keeps whatever was typed while the request was in flight.
      form.reset({ body: form.getValues('body').replace(body, '').trimStart() });
    },
  });
  const hasText = useWatch({ control: form.control, name: 'body' }).trim() !== '';
  useDiscardPrompt(hasText);

  return (
    <View style={styles.composer}>
      {canWorkTickets && (
        <View style={styles.staffControls}>
          <View style={styles.field}>
            <ChipGroup options={VISIBILITY_OPTIONS} value={visibility} onChange={setVisibility} />
          </View>
          <IconButton
            icon="camera-outline"
            accessibilityLabel="Add photos"
            onPress={() => router.navigate(`/ticket-photos/${ticketId}?visibility=${visibility}`)}
          />
        </View>
      )}
      <View style={styles.field}>
        <FormTextField
          control={form.control}
          name="body"
          label={i18n.t('Comment')}
          isLabelHidden
          placeholder={isInternal ? 'The resident won’t see this' : i18n.t('Write a comment')}
          multiline
          style={styles.input}
        />
      </View>
      <View style={styles.sendButton}>
        <IconButton
          variant="primary"
          icon="arrow-up"
          accessibilityLabel={i18n.t('Send comment')}
          disabled={!hasText || screenProps.isSubmitting}
          onPress={screenProps.onSubmit}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  composer: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
  staffControls: { flexDirection: 'row', alignItems: 'center', width: '100%' },
  field: { flex: 1 },
  input: { minHeight: INPUT_HEIGHT, maxHeight: 120 },
  sendButton: { justifyContent: 'center', height: INPUT_HEIGHT },
});
