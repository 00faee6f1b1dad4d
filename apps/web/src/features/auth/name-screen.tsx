import { useUpdateUser } from '@foyer/api-client/users';
import { updateUserSchema } from '@foyer/contracts/users';
import { Button } from '@foyer/web-ui/button';
import { TextField } from '@foyer/web-ui/text-field';
import type { ReactElement } from 'react';
import { Form } from '../../components/form';
import { useApiForm } from '../../components/use-api-form';
import { AuthLayout } from './auth-layout';

export function NameScreen(): ReactElement {
  const updateUser = useUpdateUser();
  const { formProps, registerField } = useApiForm({
    schema: updateUserSchema,
    defaultValues: { displayName: '' },
    errorField: 'displayName',
    onSubmit: (input) => updateUser.mutateAsync(input),
  });

  return (
    <AuthLayout
      title="What’s your name?"
      message="Residents and other staff see it beside what you do."
    >
      <Form {...formProps}>
        <TextField
          label="Your name"
          autoComplete="name"
          autoFocus
          {...registerField('displayName')}
        />
        <Button type="submit" size="large" isLoading={formProps.isSubmitting}>
          Continue
        </Button>
      </Form>
    </AuthLayout>
  );
}
