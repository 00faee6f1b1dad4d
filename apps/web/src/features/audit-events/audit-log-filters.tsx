import { useAuditLogOptions } from '@foyer/api-client/audit-events';
import { MAX_AUDIT_SEARCH_LENGTH } from '@foyer/contracts/audit-events';
import { formatAuditActor, formatIdentifier } from '@foyer/contracts/audit-text';
import { Banner } from '@foyer/web-ui/banner';
import type { ReactElement } from 'react';
import { RetryButton } from '../../components/retry-button';
import { LogFilters } from '../logs/log-filters';
import { useCommunity } from '../portal/community-context';

export function AuditLogFilters(): ReactElement {
  const optionsQuery = useAuditLogOptions(useCommunity().id);
  const { actors = [], actions = [] } = optionsQuery.data ?? {};
  const actorOptions = actors.flatMap((actor) =>
    actor.actorId ? { value: actor.actorId, label: formatAuditActor(actor) } : [],
  );
  const actionOptions = actions.map((action) => ({
    value: action,
    label: formatIdentifier(action),
  }));

  return (
    <>
      {optionsQuery.isLoadingError && (
        <Banner tone="warning" action={<RetryButton query={optionsQuery} />}>
          The lists of people and actions didn’t load.
        </Banner>
      )}
      <LogFilters
        search={{
          label: 'Search subjects',
          placeholder: 'Person, door or title',
          maxLength: MAX_AUDIT_SEARCH_LENGTH,
        }}
        selects={[
          { name: 'actorId', label: 'Who', emptyLabel: 'Everyone', options: actorOptions },
          { name: 'action', label: 'Action', emptyLabel: 'All actions', options: actionOptions },
        ]}
      />
    </>
  );
}
