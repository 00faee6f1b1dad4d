import { useCurrentUser } from '@foyer/api-client/users';
import { acceptInviteSchema } from '@foyer/contracts/invites';
import { Banner, FormScreen, Row, RowGroup, SectionHeader } from '@foyer/mobile-ui';
import { useLingui } from '@lingui/react';
import type { ReactElement } from 'react';
import { useApiForm } from '../../forms/use-api-form';
import { useAccountDeletion } from '../accounts/use-account-deletion';
import { AuthHeader } from '../auth/auth-header';
import { SignOutButton } from '../auth/sign-out-controls';
import { DownloadDataRow } from '../personal-data/download-data-row';
import { PrivacyConsent } from '../privacy-policies/privacy-consent';
import { InviteCodeField } from './invite-code-field';
import { AccessEndedBanner } from './move-notices';
import { useJoinCommunity } from './use-join-community';

export function InviteCodeScreen(): ReactElement {
  const { i18n } = useLingui();
  const { data: user } = useCurrentUser();
  const { confirmDeletion, isDeleting } = useAccountDeletion();
  const { submitCode, approvalMessage } = useJoinCommunity();
  const { form, screenProps } = useApiForm({
    schema: acceptInviteSchema,
    defaultValues: { inviteCode: '' },
    errorField: 'inviteCode',
    onSubmit: submitCode,
  });

  return (
    <FormScreen {...screenProps} submitLabel={i18n.t('Join')} hasNativeHeader={false}>
      <AuthHeader
        title={i18n.t('Join your community')}
        subtitle={i18n.t('Ask your manager for an invite code')}
        action={<SignOutButton />}
      />
      <AccessEndedBanner />
      {approvalMessage && (
        <Banner
          tone="info"
          icon="time-outline"
          title={i18n.t('Waiting for approval')}
          message={approvalMessage}
        />
      )}
      <InviteCodeField control={form.control} onSubmit={screenProps.onSubmit} />
      <PrivacyConsent control={form.control} />
      <SectionHeader title={i18n.t('Your account')} />
      <RowGroup>
        {user && (
          <Row
            title={user.displayName}
            subtitle={user.email ?? user.phone ?? undefined}
            icon="person-outline"
            tone="neutral"
          />
        )}
        <DownloadDataRow />
        <Row
          title={i18n.t('Delete my account')}
          icon="trash-outline"
          tone="neutral"
          trailing={null}
          disabled={isDeleting}
          onPress={confirmDeletion}
        />
      </RowGroup>
    </FormScreen>
  );
}
