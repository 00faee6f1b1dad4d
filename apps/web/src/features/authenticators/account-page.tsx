'use client';

import {
  useAuthenticatorStatus,
  useStartAuthenticatorSetup,
} from '@foyer/api-client/authenticators';
import type { AuthenticatorStatus } from '@foyer/contracts/authenticators';
import { ROLE_LABELS } from '@foyer/contracts/users';
import { Banner } from '@foyer/web-ui/banner';
import { Button } from '@foyer/web-ui/button';
import { Card } from '@foyer/web-ui/card';
import { PageHeader } from '@foyer/web-ui/page-header';
import { StateChip } from '@foyer/web-ui/state-chip';
import type { ReactElement } from 'react';
import { DialogButton } from '../../components/dialog-button';
import { QueryView } from '../../components/query-view';
import { formatCount } from '../../components/text-format';
import { useCommunity, useMembership } from '../portal/community-context';
import { RemoveDialog } from './remove-dialog';
import { SetupDialog } from './setup-dialog';

function AuthenticatorCard({ isEnabled, recoveryCodeCount }: AuthenticatorStatus): ReactElement {
  const { requiresAuthenticator } = useCommunity();
  const startSetup = useStartAuthenticatorSetup();
  return (
    <Card variant="panel" className="max-w-2xl space-y-4 md:p-6">
      <div className="flex flex-wrap items-center gap-3">
        <h2 className="font-bold text-xl tracking-tight">Authenticator app</h2>
        <StateChip tone={isEnabled ? 'success' : 'neutral'}>{isEnabled ? 'On' : 'Off'}</StateChip>
      </div>
      <p className="text-pretty text-sm text-text-muted">
        {isEnabled
          ? `You have ${formatCount(recoveryCodeCount, 'recovery code')} left. Replacing the app gives you new ones.`
          : 'Signing in will also take a code from an app on your phone, so someone who gets into your mailbox can’t open the doors.'}
      </p>
      <div className="flex flex-wrap gap-2">
        <Button
          variant={isEnabled ? 'secondary' : 'primary'}
          isLoading={startSetup.isPending}
          onClick={() => startSetup.mutate()}
        >
          {isEnabled ? 'Replace' : 'Set up'}
        </Button>
        {isEnabled && !requiresAuthenticator && (
          <DialogButton renderDialog={(onClose) => <RemoveDialog onClose={onClose} />}>
            Remove
          </DialogButton>
        )}
      </div>
      {startSetup.data && (
        <SetupDialog setup={startSetup.data} isReplacement={isEnabled} onClose={startSetup.reset} />
      )}
    </Card>
  );
}

export function AccountPage(): ReactElement {
  const { role, community, needsAuthenticator } = useMembership();
  const statusQuery = useAuthenticatorStatus();
  return (
    <>
      <PageHeader
        title="Your account"
        description={`${ROLE_LABELS[role]} at ${community.name}. The same account signs in to the Foyer app on your phone.`}
      />
      {needsAuthenticator && (
        <Banner tone="warning" title={`${community.name} requires an authenticator app`}>
          Your staff access is paused until you set one up.
        </Banner>
      )}
      <QueryView query={statusQuery}>{(status) => <AuthenticatorCard {...status} />}</QueryView>
    </>
  );
}
