'use client';

import { useApiKeys, useRevokeApiKey } from '@foyer/api-client/api-keys';
import type { ApiKey } from '@foyer/contracts/api-keys';
import { formatTimeAgo } from '@foyer/contracts/time-format';
import { ROLE_LABELS } from '@foyer/contracts/users';
import { PageHeader } from '@foyer/web-ui/page-header';
import { StateChip } from '@foyer/web-ui/state-chip';
import type { TableColumn } from '@foyer/web-ui/table';
import { Plug, Plus } from 'lucide-react';
import type { ReactElement } from 'react';
import { ConfirmedActionButton } from '../../components/confirmed-action-button';
import { DialogButton } from '../../components/dialog-button';
import { QueryTable } from '../../components/query-table';
import { useCommunity } from '../portal/community-context';
import { CreateApiKeyDialog } from './create-api-key-dialog';

function RevokeButton({ apiKey }: { apiKey: ApiKey }): ReactElement {
  const revokeApiKey = useRevokeApiKey(useCommunity().id, apiKey.id);
  return (
    <ConfirmedActionButton
      label="Revoke"
      title={`Revoke ${apiKey.name}?`}
      description="The program that uses this key loses its access at once. This cannot be undone."
      successMessage="API key revoked"
      onConfirm={revokeApiKey.mutateAsync}
    />
  );
}

export function ApiKeysPage(): ReactElement {
  const community = useCommunity();
  const query = useApiKeys(community.id);

  const columns: TableColumn<ApiKey>[] = [
    { header: 'Name', stackedAs: 'title', renderCell: (apiKey) => apiKey.name },
    {
      header: 'Role',
      className: 'whitespace-nowrap',
      renderCell: (apiKey) => ROLE_LABELS[apiKey.role],
    },
    { header: 'Created by', renderCell: (apiKey) => apiKey.createdByName },
    {
      header: 'Last used',
      renderCell: ({ lastUsedAt }) =>
        lastUsedAt ? formatTimeAgo(lastUsedAt, community.timezone) : 'Never used',
    },
    {
      header: 'Actions',
      isHeaderHidden: true,
      stackedAs: 'status',
      className: 'w-0 whitespace-nowrap text-right',
      renderCell: (apiKey) =>
        apiKey.revokedAt ? <StateChip>Revoked</StateChip> : <RevokeButton apiKey={apiKey} />,
    },
  ];

  return (
    <>
      <PageHeader
        title="API keys"
        description="Let your property system send its roster. A key opens no door and moves nobody out."
        actions={
          <DialogButton
            variant="primary"
            icon={<Plus aria-hidden />}
            renderDialog={(onClose) => <CreateApiKeyDialog onClose={onClose} />}
          >
            Create key
          </DialogButton>
        }
      />
      <QueryTable
        label="API keys"
        query={query}
        columns={columns}
        empty={{
          icon: Plug,
          title: 'No API keys',
          message: 'Create one, and give it to whoever looks after your property system.',
        }}
      />
    </>
  );
}
