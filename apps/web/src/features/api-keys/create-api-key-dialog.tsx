import { useCreateApiKey } from '@foyer/api-client/api-keys';
import { type CreateApiKeyInput, createApiKeySchema } from '@foyer/contracts/api-keys';
import { ROLE_LABELS, STAFF_ROLES } from '@foyer/contracts/users';
import { Select } from '@foyer/web-ui/select';
import { TextField } from '@foyer/web-ui/text-field';
import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { FormDialog } from '../../components/form-dialog';
import { useApiForm } from '../../components/use-api-form';
import { useCommunity } from '../portal/community-context';
import { TokenDialog } from './token-dialog';

const ROLE_OPTIONS = STAFF_ROLES.map((role) => ({ value: role, label: ROLE_LABELS[role] }));

const ROLE_HINTS: Record<CreateApiKeyInput['role'], string> = {
  manager: 'Sends rosters, and reads units, residents and the access log.',
  concierge: 'Reads units and residents, and changes nothing.',
  technician: 'Reads only the community’s details.',
};

export function CreateApiKeyDialog({ onClose }: { onClose: () => void }): ReactElement {
  const createApiKey = useCreateApiKey(useCommunity().id);
  const [token, setToken] = useState<string>();
  const { form, formProps, registerField } = useApiForm({
    schema: createApiKeySchema,
    defaultValues: { name: '', role: 'manager' },
    onSubmit: async (input) => setToken((await createApiKey.mutateAsync(input)).token),
  });
  const role = useWatch({ control: form.control, name: 'role' });

  if (token) return <TokenDialog token={token} onClose={onClose} />;
  return (
    <FormDialog
      title="Create an API key"
      description="It works until it is revoked, or until you stop being a manager here."
      submitLabel="Create key"
      onClose={onClose}
      {...formProps}
    >
      <TextField
        label="Name"
        hint="The program that will use it."
        autoComplete="off"
        {...registerField('name')}
      />
      <Select
        label="Role"
        hint={ROLE_HINTS[role]}
        options={ROLE_OPTIONS}
        {...registerField('role')}
      />
    </FormDialog>
  );
}
