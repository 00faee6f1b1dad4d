import { suggestRenewalEnd } from '@foyer/contracts/key-presets';
import { getLatestKeyEnd, type WindowLimit } from '@foyer/contracts/key-window';
import { type RenewKeyInput, renewKeySchema, type SharedKey } from '@foyer/contracts/keys';
import { Card, DateTimeField, FormScreen, showToast } from '@foyer/mobile-ui';
import { useLingui } from '@lingui/react';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useModalForm } from '../../forms/use-modal-form';
import { useTimeZone } from '../memberships/current-membership';
import { KeySummary } from './key-summary';

interface RenewalFormProps {
  sharedKey: SharedKey;
  limit: WindowLimit;
  hint: string;
  sendRequest: (input: RenewKeyInput) => Promise<unknown>;
}

export function RenewalForm({
  sharedKey,
  limit,
  hint,
  sendRequest,
}: RenewalFormProps): ReactElement {
  const { i18n } = useLingui();
  const timeZone = useTimeZone();
  const now = new Date();
  const { form, screenProps } = useModalForm({
    schema: renewKeySchema,
    defaultValues: {
      endsAt: suggestRenewalEnd(sharedKey, timeZone, now, limit)?.toISOString() ?? sharedKey.endsAt,
    },
    onSubmit: (input) => sendRequest(input),
    onSaved: () => {
      showToast('success', i18n.t('Renewed, with the same link and PIN'));
      router.back();
    },
  });
  const { field, fieldState } = useController({ control: form.control, name: 'endsAt' });

  return (
    <FormScreen {...screenProps} submitLabel={i18n.t('Save new end')}>
      <Card>
        <KeySummary sharedKey={sharedKey} />
      </Card>
      <DateTimeField
        label={i18n.t('New end')}
        value={new Date(field.value)}
        onChange={(endsAt) => field.onChange(endsAt.toISOString())}
        timeZone={timeZone}
        minimumDate={now}
        maximumDate={getLatestKeyEnd(now, timeZone, limit)}
        hint={hint}
        error={fieldState.error?.message}
      />
    </FormScreen>
  );
}
