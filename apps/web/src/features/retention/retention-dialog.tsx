import { useUpdateCommunity } from '@foyer/api-client/communities';
import { DEFAULT_RETENTION_DAYS, retentionDaysSchema } from '@foyer/contracts/retention';
import { ENTRY_PHOTO_RETENTION_DAYS } from '@foyer/contracts/visits';
import { RadioGroup } from '@foyer/web-ui/radio-group';
import { TextField } from '@foyer/web-ui/text-field';
import { toast } from '@foyer/web-ui/toaster';
import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import * as z from 'zod';
import { FormDialog } from '../../components/form-dialog';
import { useApiForm } from '../../components/use-api-form';
import { useCommunity } from '../portal/community-context';
import { ErasureConfirmation } from './erasure-confirmation';

const CHOICES = [
  {
    value: 'limited',
    label: 'Erase after a period',
    description: 'The charts keep each entry’s door, time, method and result.',
  },
  {
    value: 'unlimited',
    label: 'Keep without a limit',
    description: 'Your privacy page will say so. Local law may set a limit.',
  },
];

const formSchema = z.discriminatedUnion('choice', [
  z.object({
    choice: z.literal('limited'),
    dayCount: z.string().transform(Number).pipe(retentionDaysSchema),
  }),
  z.object({ choice: z.literal('unlimited'), dayCount: z.string() }),
]);

export function RetentionDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { id, accessLogRetentionDays, isRetentionChosen } = useCommunity();
  const updateCommunity = useUpdateCommunity(id);
  const [unconfirmedDayCount, setUnconfirmedDayCount] = useState<number>();
  const { form, formProps, registerField } = useApiForm({
    schema: formSchema,
    defaultValues: {
      choice: isRetentionChosen && accessLogRetentionDays === null ? 'unlimited' : 'limited',
      dayCount: String(accessLogRetentionDays ?? DEFAULT_RETENTION_DAYS),
    },
    onSubmit: async (values) => {
      if (values.choice === 'limited') return setUnconfirmedDayCount(values.dayCount);
      await updateCommunity.mutateAsync({ accessLogRetentionDays: null });
      toast.success('Records are kept without a limit');
      onClose();
    },
  });
  const isLimited = useWatch({ control: form.control, name: 'choice' }) === 'limited';

  return (
    <FormDialog
      title="Retention period"
      description={`Kiosk photos are deleted after ${ENTRY_PHOTO_RETENTION_DAYS} days at the latest, whatever you choose.`}
      submitLabel={isLimited ? 'Review' : 'Save'}
      onClose={onClose}
      {...formProps}
    >
      <RadioGroup
        label="Names in entries, visits, ended keys and former residents’ records"
        options={CHOICES}
        {...registerField('choice')}
      />
      {isLimited && (
        <TextField
          label="Days to keep"
          inputMode="numeric"
          autoComplete="off"
          {...registerField('dayCount')}
        />
      )}
      {unconfirmedDayCount !== undefined && (
        <ErasureConfirmation
          dayCount={unconfirmedDayCount}
          onSaved={onClose}
          onClose={() => setUnconfirmedDayCount(undefined)}
        />
      )}
    </FormDialog>
  );
}
