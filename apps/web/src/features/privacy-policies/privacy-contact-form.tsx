import { useUpdateCommunity } from '@foyer/api-client/communities';
import { privacyContactSchema } from '@foyer/contracts/communities';
import { TextField } from '@foyer/web-ui/text-field';
import { toast } from '@foyer/web-ui/toaster';
import type { ReactElement } from 'react';
import { useApiForm } from '../../components/use-api-form';
import { useCommunity } from '../portal/community-context';
import { SettingsForm } from '../settings/settings-form';

export function PrivacyContactForm(): ReactElement {
  const community = useCommunity();
  const updateCommunity = useUpdateCommunity(community.id);
  const { form, formProps, registerField } = useApiForm({
    schema: privacyContactSchema,
    defaultValues: { privacyContact: community.privacyContact },
    onSubmit: async (_values, changes) => {
      const { privacyContact } = changes ? await updateCommunity.mutateAsync(changes) : community;
      form.reset({ privacyContact });
      toast.success('Privacy contact saved');
    },
  });

  return (
    <SettingsForm
      title="Whom to ask"
      description="When a former resident asks for their data or its erasure, open their page under Find a person."
      submitLabel="Save contact"
      {...formProps}
    >
      <TextField
        label="Privacy contact"
        hint="A name with an email address or a phone number. It is public."
        autoComplete="off"
        {...registerField('privacyContact')}
      />
    </SettingsForm>
  );
}
