import { useRateTicket } from '@foyer/api-client/ticket-ratings';
import { formatPoints } from '@foyer/contracts/points';
import {
  MAX_RATING_COMMENT_LENGTH,
  rateTicketSchema,
  TICKET_RATING_POINTS,
} from '@foyer/contracts/ticket-ratings';
import { Banner, Button, Card, CardHeader, showToast } from '@foyer/mobile-ui';
import { useLingui } from '@lingui/react';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { FormTextField } from '../../forms/form-text-field';
import { useApiForm } from '../../forms/use-api-form';
import { useDiscardPrompt } from '../../forms/use-discard-prompt';
import { useCurrentMembership } from '../memberships/current-membership';
import { StarInput } from './stars';

interface RatingFormProps {
  ticketId: string;
  /** Only the first rating of a ticket earns points. */
  isFirstRating: boolean;
}

export function RatingForm({ ticketId, isFirstRating }: RatingFormProps): ReactElement {
  const { i18n } = useLingui();
  const rateTicket = useRateTicket(useCurrentMembership().communityId, ticketId);
  const { form, screenProps } = useApiForm({
    schema: rateTicketSchema,
    defaultValues: { score: 0, comment: '' },
    onSubmit: async (input) => {
      await rateTicket.mutateAsync(input);
      showToast(
        'success',
        isFirstRating
          ? i18n.t('Thank you. You earned {points}.', {
              points: formatPoints(TICKET_RATING_POINTS),
            })
          : i18n.t('Thank you.'),
      );
    },
  });
  const { field: scoreField } = useController({ control: form.control, name: 'score' });
  useDiscardPrompt(Boolean(form.formState.dirtyFields.comment));

  return (
    <Card>
      <CardHeader
        title={i18n.t('How was the repair?')}
        chip={
          isFirstRating
            ? { label: `+${formatPoints(TICKET_RATING_POINTS)}`, tone: 'success' }
            : undefined
        }
      />
      <StarInput value={scoreField.value} onChange={scoreField.onChange} />
      {scoreField.value > 0 && (
        <>
          <FormTextField
            control={form.control}
            name="comment"
            label={i18n.t('Feedback (optional)')}
            counterLimit={MAX_RATING_COMMENT_LENGTH}
            multiline
          />
          {screenProps.error ? <Banner tone="danger" message={screenProps.error} /> : null}
          <Button
            label={i18n.t('Send rating')}
            isLoading={screenProps.isSubmitting}
            onPress={screenProps.onSubmit}
          />
        </>
      )}
    </Card>
  );
}
