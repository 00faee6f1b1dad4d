import { useUpdateCommunity } from '@foyer/api-client/communities';
import { smartHomeFormSchema } from '@foyer/contracts/smart-home-form';
import { FormScreen, RowGroup, SwitchRow } from '@foyer/mobile-ui';
import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { FormTextField } from '../../forms/form-text-field';
import { useModalForm } from '../../forms/use-modal-form';
import { useCurrentMembership } from '../memberships/current-membership';

export function SmartHomeSettingsScreen(): ReactElement {
  const { community } = useCurrentMembership();
  const updateCommunity = useUpdateCommunity(community.id);
  const { form, screenProps } = useModalForm({
    schema: smartHomeFormSchema,
    defaultValues: {
      smartHomeEnabled: community.smartHomeEnabled,
      smartHomeUrl: community.smartHomeUrl ?? '',
    },
    onSubmit: async (_settings, changes) => changes && updateCommunity.mutateAsync(changes),
  });
  const { field } = useController({ control: form.control, name: 'smartHomeEnabled' });

  return (
    <FormScreen {...screenProps} submitLabel="Save">
      <Stack.Screen options={{ title: 'Smart home' }} />
      <RowGroup>
        <SwitchRow
          title="Show the tab"
          subtitle={`For every resident of ${community.name}`}
          icon="bulb-outline"
          value={field.value}
          onValueChange={field.onChange}
        />
      </RowGroup>
      <FormTextField
        control={form.control}
        name="smartHomeUrl"
        label="Web address"
        hint="Your smart-home provider’s page. Residents sign in there; Foyer shares nothing with it."
        placeholder="https://"
        keyboardType="url"
        textContentType="URL"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={screenProps.onSubmit}
      />
    </FormScreen>
  );
}
