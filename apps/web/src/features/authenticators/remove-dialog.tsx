import { useRemoveAuthenticator } from '@foyer/api-client/authenticators';
import { authenticatorProofSchema } from '@foyer/contracts/authenticators';
import { toast } from '@foyer/web-ui/toaster';
import type { ReactElement } from 'react';
import { FormDialog } from '../../components/form-dialog';
import { useApiForm } from '../../components/use-api-form';
import { AuthenticatorCodeField } from './authenticator-code-field';

export function RemoveDialog({ onClose }: { onClose: () => void }): ReactElement {
  const removeAuthenticator = useRemoveAuthenticator();
  const { formProps, registerField } = useApiForm({
    schema: authenticatorProofSchema,
    defaultValues: { authenticatorCode: '' },
    onSubmit: async (input) => {
      await removeAuthenticator.mutateAsync(input);
      toast.success('Your authenticator app was removed');
      onClose();
    },
  });

  return (
    <FormDialog
      title="Remove your authenticator app?"
      description="The code that we send you will be enough to sign in."
      submitLabel="Remove"
      onClose={onClose}
      {...formProps}
    >
      <AuthenticatorCodeField {...registerField('authenticatorCode')} />
    </FormDialog>
  );
}
