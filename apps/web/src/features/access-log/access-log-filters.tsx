import { useAccessLogOptions } from '@foyer/api-client/access-log';
import { usePerson } from '@foyer/api-client/people';
import { MAX_ACCESS_LOG_SEARCH_LENGTH } from '@foyer/contracts/access-events';
import {
  ACCESS_METHOD_LABELS,
  ACCESS_RESULT_LABELS,
  RELAY_STATUS_LABELS,
} from '@foyer/contracts/access-log-text';
import { formatUnitName } from '@foyer/contracts/unit-name';
import { Banner } from '@foyer/web-ui/banner';
import { Button } from '@foyer/web-ui/button';
import type { ReactElement } from 'react';
import { toOptions, toRecordOption } from '../../components/options';
import { RetryButton } from '../../components/retry-button';
import { setSearchParam, useSearchParam } from '../../components/search-params';
import { LogFilters } from '../logs/log-filters';
import { useCommunity } from '../portal/community-context';

/** Shows the filter that a link from a person's page sets. */
function PersonFilterBanner({ membershipId }: { membershipId: string }): ReactElement {
  const { data: person } = usePerson(useCommunity().id, membershipId);
  return (
    <Banner
      action={
        <Button variant="secondary" onClick={() => setSearchParam('membershipId', '')}>
          Show everyone
        </Button>
      }
    >
      {person
        ? `Showing only ${person.displayName} and their guests.`
        : 'Showing only one person and their guests.'}
    </Banner>
  );
}

export function AccessLogFilters(): ReactElement {
  const optionsQuery = useAccessLogOptions(useCommunity().id);
  const membershipId = useSearchParam('membershipId');
  const { doors = [], units = [] } = optionsQuery.data ?? {};
  const doorOptions = doors.map(toRecordOption);
  const unitOptions = units.map((unit) => ({ value: unit.id, label: formatUnitName(unit) }));

  return (
    <>
      {optionsQuery.isLoadingError && (
        <Banner tone="warning" action={<RetryButton query={optionsQuery} />}>
          The lists of doors and units didn’t load.
        </Banner>
      )}
      <LogFilters
        search={{
          label: 'Search by person',
          placeholder: 'Resident or guest',
          maxLength: MAX_ACCESS_LOG_SEARCH_LENGTH,
        }}
        selects={[
          { name: 'doorId', label: 'Door', emptyLabel: 'All doors', options: doorOptions },
          { name: 'unitId', label: 'Unit', emptyLabel: 'All units', options: unitOptions },
          {
            name: 'method',
            label: 'Method',
            emptyLabel: 'All methods',
            options: toOptions(ACCESS_METHOD_LABELS),
          },
          {
            name: 'result',
            label: 'Result',
            emptyLabel: 'All results',
            options: toOptions(ACCESS_RESULT_LABELS),
          },
          {
            name: 'relayStatus',
            label: 'What the door did',
            emptyLabel: 'Anything',
            options: toOptions(RELAY_STATUS_LABELS),
          },
        ]}
      />
      {membershipId && <PersonFilterBanner membershipId={membershipId} />}
    </>
  );
}
