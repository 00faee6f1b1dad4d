import { useUpdateUser } from '@foyer/api-client/users';
import { updateUserSchema } from '@foyer/contracts/users';
import { FormScreen } from '@foyer/mobile-ui';
import { useLingui } from '@lingui/react';
import type { ReactElement } from 'react';
import { useApiForm } from '../../forms/use-api-form';
import { AuthHeader } from '../auth/auth-header';
import { SignOutButton } from '../auth/sign-out-controls';
import { NameField } from './name-field';

export function NameScreen(): ReactElement {
  const { i18n } = useLingui();
  const updateUser = useUpdateUser();
  const { form, screenProps } = useApiForm({
    schema: updateUserSchema,
    defaultValues: { displayName: '' },
    onSubmit: (input) => updateUser.mutateAsync(input),
  });

  return (
    <FormScreen {...screenProps} submitLabel={i18n.t('Continue')} hasNativeHeader={false}>
      <AuthHeader
        title={i18n.t('What’s your name?')}
        subtitle={i18n.t('You can change it later in Settings.')}
        action={<SignOutButton />}
      />
      <NameField control={form.control} onSubmit={screenProps.onSubmit} />
    </FormScreen>
  );
}
