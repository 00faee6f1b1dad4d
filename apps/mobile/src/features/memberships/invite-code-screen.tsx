import { useAcceptInvite } from '@foyer/api-client/memberships';
import { useCurrentUser } from '@foyer/api-client/users';
import { acceptInviteSchema } from '@foyer/contracts/invites';
import { FormScreen, Row, RowGroup } from '@foyer/mobile-ui';
import type { ReactElement } from 'react';
import { useApiForm } from '../../forms/use-api-form';
import { DeleteAccountButton } from '../accounts/delete-account-button';
import { AuthHeader } from '../auth/auth-header';
import { SignOutButton } from '../auth/sign-out-controls';
import { InviteCodeField } from './invite-code-field';

export function InviteCodeScreen(): ReactElement {
  const { data: user } = useCurrentUser();
  const acceptInvite = useAcceptInvite();
  const { form, screenProps } = useApiForm({
    schema: acceptInviteSchema,
    defaultValues: { inviteCode: '' },
    errorField: 'inviteCode',
    onSubmit: (input) => acceptInvite.mutateAsync(input),
  });

  return (
    <FormScreen {...screenProps} submitLabel="Join" hasNativeHeader={false}>
      <AuthHeader
        title="Join your community"
        subtitle="Ask your manager for an invite code"
        action={<SignOutButton />}
      />
      <InviteCodeField control={form.control} onSubmit={screenProps.onSubmit} />
      {user && (
        <RowGroup>
          <Row
            title={user.displayName}
            subtitle={user.email ?? user.phone ?? undefined}
            icon="person-outline"
            tone="neutral"
          />
        </RowGroup>
      )}
      <DeleteAccountButton variant="ghost" />
    </FormScreen>
  );
}
