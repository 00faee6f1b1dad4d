import { useUpdateCommunity } from '@foyer/api-client/communities';
import {
  type Community,
  communityDetailsSchema,
  communitySchema,
} from '@foyer/contracts/communities';
import { listTimeZoneNames } from '@foyer/contracts/time-zone-names';
import { Select } from '@foyer/web-ui/select';
import { TextField } from '@foyer/web-ui/text-field';
import { toast } from '@foyer/web-ui/toaster';
import type { ReactElement } from 'react';
import type * as z from 'zod';
import { useApiForm } from '../../components/use-api-form';
import { LOCALE_OPTIONS } from '../languages/locale-options';
import { useCommunity } from '../portal/community-context';
import { SettingsForm } from './settings-form';

const formSchema = communityDetailsSchema.extend({ locale: communitySchema.shape.locale });

function getFormValues(community: Community): z.input<typeof formSchema> {
  const { name, address, lat, lng, timezone, locale } = community;
  return { name, address, lat, lng, timezone, locale };
}

/** Labels start with the city, which is what a user types to find an option. */
function getTimeZoneOptions(currentTimeZone: string): { value: string; label: string }[] {
  const names = new Set([currentTimeZone, ...listTimeZoneNames()]);
  return [...names]
    .map((name) => ({
      value: name,
      label: name.replaceAll('_', ' ').split('/').reverse().join(', '),
    }))
    .sort((firstOption, secondOption) => firstOption.label.localeCompare(secondOption.label));
}

export function CommunityDetailsForm(): ReactElement {
  const community = useCommunity();
  const updateCommunity = useUpdateCommunity(community.id);
  const { form, formProps, registerField } = useApiForm({
    schema: formSchema,
    defaultValues: getFormValues(community),
    onSubmit: async (_details, changes) => {
      form.reset(getFormValues(changes ? await updateCommunity.mutateAsync(changes) : community));
      toast.success('Community details saved');
    },
  });

  return (
    <SettingsForm
      title="Community"
      description="Residents and their guests see these details in the app and on shared keys."
      submitLabel="Save details"
      {...formProps}
    >
      <TextField label="Name" autoComplete="off" {...registerField('name')} />
      <TextField label="Street address" autoComplete="off" {...registerField('address')} />
      <div className="grid grid-cols-1 gap-5 sm:grid-cols-2">
        <TextField
          label="Latitude"
          type="number"
          step="any"
          {...registerField('lat', { valueAsNumber: true })}
        />
        <TextField
          label="Longitude"
          type="number"
          step="any"
          {...registerField('lng', { valueAsNumber: true })}
        />
      </div>
      <Select
        label="Time zone"
        hint="Every time in Foyer is entered and shown in this zone."
        options={getTimeZoneOptions(community.timezone)}
        {...registerField('timezone')}
      />
      <Select
        label="Language"
        hint="Kiosks start in this language. It is also used for residents whose own language isn’t known."
        options={LOCALE_OPTIONS}
        {...registerField('locale')}
      />
    </SettingsForm>
  );
}
