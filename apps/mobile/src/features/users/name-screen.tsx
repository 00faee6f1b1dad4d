import { useUpdateUser } from '@foyer/api-client/users';
import { updateUserSchema } from '@foyer/contracts/users';
import { FormScreen } from '@foyer/mobile-ui';
import type { ReactElement } from 'react';
import { useApiForm } from '../../forms/use-api-form';
import { AuthHeader } from '../auth/auth-header';
import { SignOutButton } from '../auth/sign-out-controls';
import { NameField } from './name-field';

export function NameScreen(): ReactElement {
  const updateUser = useUpdateUser();
  const { form, screenProps } = useApiForm({
    schema: updateUserSchema,
    defaultValues: { displayName: '' },
    onSubmit: (input) => updateUser.mutateAsync(input),
  });

  return (
    <FormScreen {...screenProps} submitLabel="Continue" hasNativeHeader={false}>
      <AuthHeader
        title="What’s your name?"
        subtitle="You can change it later in Settings."
        action={<SignOutButton />}
      />
      <NameField control={form.control} onSubmit={screenProps.onSubmit} />
    </FormScreen>
  );
}
