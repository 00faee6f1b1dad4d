import { useAcceptInvite } from '@foyer/api-client/memberships';
import { acceptInviteSchema } from '@foyer/contracts/invites';
import type { User } from '@foyer/contracts/users';
import { Banner } from '@foyer/web-ui/banner';
import { Button } from '@foyer/web-ui/button';
import { TextField } from '@foyer/web-ui/text-field';
import type { ReactElement } from 'react';
import { Form } from '../../components/form';
import { useApiForm } from '../../components/use-api-form';
import { canUsePortal } from '../portal/portal-access';
import { AuthLayout } from './auth-layout';

interface NonStaffScreenProps {
  user: User;
  onSignOut: () => void;
}

export function NonStaffScreen({ user, onSignOut }: NonStaffScreenProps): ReactElement {
  const acceptInvite = useAcceptInvite();
  const { formProps, registerField } = useApiForm({
    schema: acceptInviteSchema,
    defaultValues: { inviteCode: '' },
    errorField: 'inviteCode',
    onSubmit: (input) => acceptInvite.mutateAsync(input),
  });

  return (
    <AuthLayout
      title="This portal is for staff"
      message={`You’re signed in as ${user.email ?? user.phone}, which isn’t on a community’s staff. Residents use the Foyer app on their phone.`}
    >
      {acceptInvite.data?.unit && !canUsePortal(acceptInvite.data) && (
        <Banner tone="success" title={`You joined ${acceptInvite.data.community.name}`}>
          That was a resident’s code. Sign in to the Foyer app to open your doors.
        </Banner>
      )}
      <Form {...formProps}>
        <TextField
          label="Staff invite code"
          hint="A manager of your community can send you one."
          autoComplete="off"
          spellCheck={false}
          {...registerField('inviteCode')}
        />
        <Button type="submit" size="large" isLoading={formProps.isSubmitting}>
          Join
        </Button>
      </Form>
      <Button variant="ghost" className="-my-2" onClick={onSignOut}>
        Sign out
      </Button>
    </AuthLayout>
  );
}
