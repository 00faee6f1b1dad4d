import { useAcceptInvite } from '@foyer/api-client/memberships';
import { acceptInviteSchema } from '@foyer/contracts/invites';
import { FormScreen, Text } from '@foyer/mobile-ui';
import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useModalForm } from '../../forms/use-modal-form';
import { InviteCodeField } from './invite-code-field';
import { useSwitchCommunity } from './use-switch-community';

export function JoinCommunityScreen(): ReactElement {
  const acceptInvite = useAcceptInvite();
  const switchCommunity = useSwitchCommunity();
  const { form, screenProps } = useModalForm({
    schema: acceptInviteSchema,
    defaultValues: { inviteCode: '' },
    errorField: 'inviteCode',
    onSubmit: (input) => acceptInvite.mutateAsync(input),
    onSaved: ({ communityId }) => switchCommunity(communityId),
  });

  return (
    <FormScreen {...screenProps} submitLabel="Join">
      <Stack.Screen options={{ title: 'Join a community' }} />
      <Text color="textMuted">
        Ask its manager for an invite code. You can switch between your communities in Settings.
      </Text>
      <InviteCodeField control={form.control} onSubmit={screenProps.onSubmit} />
    </FormScreen>
  );
}
