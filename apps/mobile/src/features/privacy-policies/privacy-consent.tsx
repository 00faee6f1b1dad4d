import { useLookUpPrivacyPolicy } from '@foyer/api-client/privacy-policies';
import { type AcceptInviteInput, inviteCodeSchema } from '@foyer/contracts/invites';
import { getPrivacyPagePath } from '@foyer/contracts/privacy-links';
import { openLink, showToast, Text, TextButton } from '@foyer/mobile-ui';
import { useLingui } from '@lingui/react';
import type { ReactElement } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { useServerOrigin } from '../auth/session-store';

/** Belongs on every form that joins a community. The invite code says whose page it is. */
export function PrivacyConsent({ control }: { control: Control<AcceptInviteInput> }): ReactElement {
  const { i18n } = useLingui();
  const origin = useServerOrigin();
  const inviteCode = useWatch({ control, name: 'inviteCode' });
  const lookUpPolicy = useLookUpPrivacyPolicy();

  function openPrivacyPage(): void {
    const { data: input } = inviteCodeSchema.safeParse({ inviteCode });
    if (!input) {
      showToast('error', i18n.t('Enter your invite code first'));
      return;
    }
    lookUpPolicy.mutate(input, {
      onSuccess: ({ communityId }) => openLink(origin + getPrivacyPagePath(communityId)),
    });
  }

  return (
    <View>
      <Text variant="caption" color="textMuted">
        {i18n.t(
          'By joining, you accept the community’s privacy page. Foyer records which doors you open and when, and its managers can see that.',
        )}
      </Text>
      <TextButton label={i18n.t('Read the privacy page')} onPress={openPrivacyPage} />
    </View>
  );
}
