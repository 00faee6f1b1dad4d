import { useUpdateCommunity } from '@foyer/api-client/communities';
import type { Community } from '@foyer/contracts/communities';
import { smartHomeFormSchema } from '@foyer/contracts/smart-home-form';
import { Switch } from '@foyer/web-ui/switch';
import { TextField } from '@foyer/web-ui/text-field';
import { toast } from '@foyer/web-ui/toaster';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import type * as z from 'zod';
import { useApiForm } from '../../components/use-api-form';
import { useCommunity } from '../portal/community-context';
import { SettingsForm } from './settings-form';

function getFormValues({
  smartHomeEnabled,
  smartHomeUrl,
}: Community): z.input<typeof smartHomeFormSchema> {
  return { smartHomeEnabled, smartHomeUrl: smartHomeUrl ?? '' };
}

export function SmartHomeForm(): ReactElement {
  const community = useCommunity();
  const updateCommunity = useUpdateCommunity(community.id);
  const { form, formProps, registerField } = useApiForm({
    schema: smartHomeFormSchema,
    defaultValues: getFormValues(community),
    onSubmit: async (_values, changes) => {
      const settings = changes ? await updateCommunity.mutateAsync(changes) : community;
      form.reset(getFormValues(settings));
      toast.success(`The Smart home tab is ${settings.smartHomeEnabled ? 'shown' : 'hidden'}`);
    },
  });
  const { field } = useController({ control: form.control, name: 'smartHomeEnabled' });

  return (
    <SettingsForm
      title="Smart home"
      description="Give residents a tab that opens your smart-home provider’s controls."
      submitLabel="Save smart home"
      {...formProps}
    >
      <Switch
        label="Show the Smart home tab"
        hint={`For every resident of ${community.name}`}
        checked={field.value}
        onCheckedChange={field.onChange}
      />
      <TextField
        label="Web address"
        hint="Residents sign in there. Foyer shares nothing with the provider."
        placeholder="https://"
        inputMode="url"
        autoComplete="off"
        {...registerField('smartHomeUrl')}
      />
    </SettingsForm>
  );
}
