import { useAuthenticatorStatus } from '@foyer/api-client/authenticators';
import { useUpdateCommunity } from '@foyer/api-client/communities';
import { communitySchema } from '@foyer/contracts/communities';
import { Switch } from '@foyer/web-ui/switch';
import { toast } from '@foyer/web-ui/toaster';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { GuardedLink } from '../../components/navigation-guard';
import { useApiForm } from '../../components/use-api-form';
import { useCommunity } from '../portal/community-context';
import { ACCOUNT_HREF } from '../portal/portal-pages';
import { SettingsForm } from './settings-form';

const formSchema = communitySchema.pick({ requiresAuthenticator: true });

export function StaffSignInForm(): ReactElement {
  const community = useCommunity();
  const updateCommunity = useUpdateCommunity(community.id);
  const { data: ownAuthenticator } = useAuthenticatorStatus();
  const { form, formProps } = useApiForm({
    schema: formSchema,
    defaultValues: { requiresAuthenticator: community.requiresAuthenticator },
    onSubmit: async (_settings, changes) => {
      const { requiresAuthenticator } = changes
        ? await updateCommunity.mutateAsync(changes)
        : community;
      form.reset({ requiresAuthenticator });
      toast.success(
        requiresAuthenticator
          ? 'Staff now need an authenticator app'
          : 'An authenticator app is now optional',
      );
    },
  });
  const { field } = useController({ control: form.control, name: 'requiresAuthenticator' });

  return (
    <SettingsForm
      title="Staff sign-in"
      description="Keep a stolen mailbox from opening your doors."
      submitLabel="Save staff sign-in"
      {...formProps}
    >
      <Switch
        label="Require an authenticator app"
        hint="Staff who have none lose their staff access, doors included, until they set one up."
        checked={field.value}
        onCheckedChange={field.onChange}
      />
      {ownAuthenticator?.isEnabled === false && (
        <GuardedLink
          href={ACCOUNT_HREF}
          className="self-start font-semibold text-accent text-sm underline"
        >
          Set up your own first
        </GuardedLink>
      )}
    </SettingsForm>
  );
}
