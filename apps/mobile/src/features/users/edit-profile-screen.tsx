import { useCurrentUser, useUpdateUser } from '@foyer/api-client/users';
import { updateUserSchema } from '@foyer/contracts/users';
import { FormScreen } from '@foyer/mobile-ui';
import { useLingui } from '@lingui/react';
import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useModalForm } from '../../forms/use-modal-form';
import { NameField } from './name-field';

export function EditProfileScreen(): ReactElement {
  const { i18n } = useLingui();
  const { data: user } = useCurrentUser();
  const updateUser = useUpdateUser();
  const { form, screenProps } = useModalForm({
    schema: updateUserSchema,
    defaultValues: { displayName: user?.displayName },
    onSubmit: async (input, changes) => changes && updateUser.mutateAsync(input),
  });

  return (
    <FormScreen {...screenProps} submitLabel={i18n.t('Save')}>
      <Stack.Screen options={{ title: i18n.t('Edit profile') }} />
      <NameField control={form.control} onSubmit={screenProps.onSubmit} />
    </FormScreen>
  );
}
