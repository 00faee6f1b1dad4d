import { acceptInviteSchema } from '@foyer/contracts/invites';
import { FormScreen, showToast, Text } from '@foyer/mobile-ui';
import { useLingui } from '@lingui/react';
import { router, Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useModalForm } from '../../forms/use-modal-form';
import { PrivacyConsent } from '../privacy-policies/privacy-consent';
import { InviteCodeField } from './invite-code-field';
import { useJoinCommunity } from './use-join-community';
import { useSwitchCommunity } from './use-switch-community';

export function JoinCommunityScreen(): ReactElement {
  const { i18n } = useLingui();
  const { submitCode } = useJoinCommunity();
  const switchCommunity = useSwitchCommunity();
  const { form, screenProps } = useModalForm({
    schema: acceptInviteSchema,
    defaultValues: { inviteCode: '' },
    errorField: 'inviteCode',
    onSubmit: submitCode,
    onSaved: (membership) => {
      if (membership) return switchCommunity(membership.communityId);
      showToast('success', i18n.t('A manager has been asked to approve you'));
      router.back();
    },
  });

  return (
    <FormScreen {...screenProps} submitLabel={i18n.t('Join')}>
      <Stack.Screen options={{ title: i18n.t('Join a community') }} />
      <Text color="textMuted">
        {i18n.t(
          'Ask its manager for an invite code. You can switch between your communities on Home.',
        )}
      </Text>
      <InviteCodeField control={form.control} onSubmit={screenProps.onSubmit} />
      <PrivacyConsent control={form.control} />
    </FormScreen>
  );
}
