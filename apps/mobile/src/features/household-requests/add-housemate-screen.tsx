import { useCreateHouseholdRequest } from '@foyer/api-client/household-requests';
import { createHouseholdRequestSchema } from '@foyer/contracts/household-requests';
import { FormScreen, Text } from '@foyer/mobile-ui';
import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { FormTextField } from '../../forms/form-text-field';
import { useModalForm } from '../../forms/use-modal-form';
import { useCurrentMembership } from '../memberships/current-membership';

export function AddHousemateScreen(): ReactElement {
  const createRequest = useCreateHouseholdRequest(useCurrentMembership().communityId);
  const { form, screenProps } = useModalForm({
    schema: createHouseholdRequestSchema,
    defaultValues: { displayName: '', email: '' },
    onSubmit: (input) => createRequest.mutateAsync(input),
  });

  return (
    <FormScreen {...screenProps} submitLabel="Send request">
      <Stack.Screen options={{ title: 'Add someone' }} />
      <Text color="textMuted">
        For someone who lives with you. Once your manager approves, they get an invite by email.
      </Text>
      <FormTextField
        control={form.control}
        name="displayName"
        label="Their name"
        autoComplete="off"
        autoCapitalize="words"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('email')}
      />
      <FormTextField
        control={form.control}
        name="email"
        label="Their email"
        keyboardType="email-address"
        autoComplete="off"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={screenProps.onSubmit}
      />
    </FormScreen>
  );
}
