import { useUpdateDirections } from '@foyer/api-client/directions';
import { updateDirectionsSchema } from '@foyer/contracts/directions';
import { directionsTextSchema } from '@foyer/contracts/units';
import { FormScreen } from '@foyer/mobile-ui';
import { useLingui } from '@lingui/react';
import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { FormTextField } from '../../forms/form-text-field';
import { useModalForm } from '../../forms/use-modal-form';
import { useCurrentMembership } from '../memberships/current-membership';

export function EditDirectionsScreen(): ReactElement {
  const { i18n } = useLingui();
  const { communityId, unit } = useCurrentMembership();
  const updateDirections = useUpdateDirections(communityId);
  const { form, screenProps } = useModalForm({
    schema: updateDirectionsSchema,
    defaultValues: { directionsText: unit?.directionsText ?? '' },
    onSubmit: async (input, changes) => changes && updateDirections.mutateAsync(input),
  });

  return (
    <FormScreen {...screenProps} submitLabel={i18n.t('Save')}>
      <Stack.Screen options={{ title: i18n.t('Unit directions') }} />
      <FormTextField
        control={form.control}
        name="directionsText"
        label={i18n.t('Steps to your door')}
        hint={i18n.t('Write one step per line. Everyone in your unit shares these.')}
        placeholder={i18n.t('Take the elevator to floor 2\nTurn left\nSecond door on the right')}
        counterLimit={directionsTextSchema.maxLength ?? undefined}
        autoCapitalize="sentences"
        multiline
      />
    </FormScreen>
  );
}
