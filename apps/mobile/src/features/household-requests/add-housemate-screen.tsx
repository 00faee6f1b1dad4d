import { useCreateHouseholdRequest } from '@foyer/api-client/household-requests';
import { createHouseholdRequestSchema } from '@foyer/contracts/household-requests';
import { ChipGroup, FormScreen, Text } from '@foyer/mobile-ui';
import { useLingui } from '@lingui/react';
import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { FormTextField } from '../../forms/form-text-field';
import { useModalForm } from '../../forms/use-modal-form';
import { useCurrentMembership } from '../memberships/current-membership';

export function AddHousemateScreen(): ReactElement {
  const { i18n } = useLingui();
  const createRequest = useCreateHouseholdRequest(useCurrentMembership().communityId);
  const { form, screenProps } = useModalForm({
    schema: createHouseholdRequestSchema,
    defaultValues: { kind: 'invite', displayName: '', email: '' },
    onSubmit: (input) => createRequest.mutateAsync(input),
  });
  const { field: kindField } = useController({ control: form.control, name: 'kind' });
  const needsEmail = kindField.value === 'invite';

  return (
    <FormScreen {...screenProps} submitLabel={i18n.t('Send request')}>
      <Stack.Screen options={{ title: i18n.t('Add someone') }} />
      <ChipGroup
        label={i18n.t('How will they get in?')}
        options={[
          { value: 'invite', label: i18n.t('With the app') },
          { value: 'no_account', label: i18n.t('Without an account') },
        ]}
        value={kindField.value}
        onChange={kindField.onChange}
      />
      <Text color="textMuted">
        {needsEmail
          ? i18n.t(
              'For someone who lives with you. Once your manager approves, they get an invite by email.',
            )
          : i18n.t(
              'For a child, or someone who lives with you and doesn’t use the app. Once your manager approves, they’re a resident.',
            )}
      </Text>
      <FormTextField
        control={form.control}
        name="displayName"
        label={i18n.t('Their name')}
        autoComplete="off"
        autoCapitalize="words"
        returnKeyType={needsEmail ? 'next' : 'send'}
        submitBehavior="submit"
        onSubmitEditing={needsEmail ? () => form.setFocus('email') : screenProps.onSubmit}
      />
      {needsEmail && (
        <FormTextField
          control={form.control}
          name="email"
          label={i18n.t('Their email')}
          keyboardType="email-address"
          autoComplete="off"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="send"
          onSubmitEditing={screenProps.onSubmit}
        />
      )}
    </FormScreen>
  );
}
