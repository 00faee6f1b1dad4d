import { acceptInviteSchema } from '@foyer/contracts/invites';
import { FormScreen, showToast, Text } from '@foyer/mobile-ui';
import { router, Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useModalForm } from '../../forms/use-modal-form';
import { PrivacyConsent } from '../privacy-policies/privacy-consent';
import { InviteCodeField } from './invite-code-field';
import { useJoinCommunity } from './use-join-community';
import { useSwitchCommunity } from './use-switch-community';

export function JoinCommunityScreen(): ReactElement {
  const { submitCode } = useJoinCommunity();
  const switchCommunity = useSwitchCommunity();
  const { form, screenProps } = useModalForm({
    schema: acceptInviteSchema,
    defaultValues: { inviteCode: '' },
    errorField: 'inviteCode',
    onSubmit: submitCode,
    onSaved: (membership) => {
      if (membership) return switchCommunity(membership.communityId);
      showToast('success', 'A manager has been asked to approve you');
      router.back();
    },
  });

  return (
    <FormScreen {...screenProps} submitLabel="Join">
      <Stack.Screen options={{ title: 'Join a community' }} />
      <Text color="textMuted">
        Ask its manager for an invite code. You can switch between your communities on Home.
      </Text>
      <InviteCodeField control={form.control} onSubmit={screenProps.onSubmit} />
      <PrivacyConsent control={form.control} />
    </FormScreen>
  );
}
