import { useDeleteAccount } from '@foyer/api-client/accounts';
import { useDeleteCookieSession } from '@foyer/api-client/cookie-sessions';
import { useMemberships } from '@foyer/api-client/memberships';
import { useExportOwnData } from '@foyer/api-client/personal-data';
import { useCurrentUser } from '@foyer/api-client/users';
import {
  DELETION_CONFIRMATION,
  type DeletionEffect,
  ERASED_WITH_ACCOUNT,
  listKeptRecords,
} from '@foyer/contracts/account-deletion-text';
import { formatList } from '@foyer/contracts/list-format';
import { isStaffRole } from '@foyer/contracts/users';
import { Banner } from '@foyer/web-ui/banner';
import { Button } from '@foyer/web-ui/button';
import { useLingui } from '@lingui/react';
import type { ReactElement } from 'react';
import { combineQueries } from '../../components/combine-queries';
import { ConfirmedActionButton } from '../../components/confirmed-action-button';
import { QueryView } from '../../components/query-view';
import { AuthLayout } from '../auth/auth-layout';
import { saveDataExport } from '../personal-data/save-data-export';

function EffectList({
  heading,
  effects,
}: {
  heading: string;
  effects: DeletionEffect[];
}): ReactElement {
  const { i18n } = useLingui();
  return (
    <section className="space-y-2">
      <h2 className="font-bold text-lg">{heading}</h2>
      <dl className="space-y-2 text-sm">
        {effects.map(({ title, description }) => (
          <div key={title}>
            <dt className="font-semibold">{i18n.t(title)}</dt>
            <dd className="text-text-muted">{i18n.t(description)}</dd>
          </div>
        ))}
      </dl>
    </section>
  );
}

interface DeletionScreenProps {
  onDeleted: () => void;
  onSignedOut: () => void;
}

export function DeletionScreen({ onDeleted, onSignedOut }: DeletionScreenProps): ReactElement {
  const { i18n } = useLingui();
  const userQuery = useCurrentUser();
  const membershipsQuery = useMemberships();
  const deleteAccount = useDeleteAccount(onDeleted);
  const deleteSession = useDeleteCookieSession();
  const exportData = useExportOwnData(saveDataExport);
  const accountQuery = combineQueries(
    [userQuery, membershipsQuery],
    userQuery.data &&
      membershipsQuery.data && { user: userQuery.data, memberships: membershipsQuery.data },
  );

  return (
    <AuthLayout
      title={i18n.t('Before you go')}
      message={i18n.t(
        'Your phone will stop opening doors. To come back, you’ll need a new invite from your manager.',
      )}
    >
      <QueryView query={accountQuery}>
        {({ user, memberships }) => (
          <>
            <Banner
              title={i18n.t('You’re signed in as {identifier}', {
                identifier: user.email ?? user.phone,
              })}
              className="wrap-anywhere"
            >
              {formatList(memberships.map(({ community }) => community.name)) ||
                i18n.t(
                  'This account belongs to no community. If yours does, sign in with your other email address or phone number.',
                )}
            </Banner>
            <EffectList heading={i18n.t('What you lose')} effects={ERASED_WITH_ACCOUNT} />
            <EffectList
              heading={i18n.t('What stays')}
              effects={listKeptRecords(isStaffRole(user.role))}
            />
            <div className="flex flex-col gap-2">
              <Button
                variant="secondary"
                size="large"
                isLoading={exportData.isPending}
                onClick={() => exportData.mutate()}
              >
                {i18n.t('Download my data')}
              </Button>
              <ConfirmedActionButton
                label={i18n.t('Delete')}
                buttonProps={{
                  variant: 'danger',
                  size: 'large',
                  children: i18n.t('Delete my account'),
                }}
                title={i18n.t(DELETION_CONFIRMATION.title)}
                description={i18n.t(DELETION_CONFIRMATION.message)}
                successMessage={i18n.t('Your account was deleted')}
                onConfirm={deleteAccount.mutateAsync}
              />
              <Button
                variant="ghost"
                onClick={() => deleteSession.mutate(undefined, { onSuccess: onSignedOut })}
              >
                {i18n.t('Sign out')}
              </Button>
            </div>
          </>
        )}
      </QueryView>
    </AuthLayout>
  );
}
