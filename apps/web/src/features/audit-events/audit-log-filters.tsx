import { useAuditLogOptions } from '@foyer/api-client/audit-events';
import { MAX_AUDIT_SEARCH_LENGTH } from '@foyer/contracts/audit-events';
import { formatAuditActor, formatIdentifier } from '@foyer/contracts/audit-text';
import { Banner } from '@foyer/web-ui/banner';
import { Button } from '@foyer/web-ui/button';
import { FilterBar } from '@foyer/web-ui/filter-bar';
import { SearchField } from '@foyer/web-ui/search-field';
import { Select } from '@foyer/web-ui/select';
import type { ReactElement } from 'react';
import { LocalTimeField } from '../../components/local-time-field';
import { RetryButton } from '../../components/retry-button';
import { setSearchParam } from '../../components/search-params';
import { useCommunity } from '../portal/community-context';
import { clearFilter, useAuditFilter } from './use-audit-filter';

const TIME_FIELDS = [
  { name: 'from', label: 'From' },
  { name: 'to', label: 'Until' },
] as const;

/** The text controls are uncontrolled, because only a form reset clears a partly typed time. */
export function AuditLogFilters(): ReactElement {
  const optionsQuery = useAuditLogOptions(useCommunity().id);
  const { values, errors } = useAuditFilter();
  const { actors = [], actions = [] } = optionsQuery.data ?? {};
  const actorOptions = actors.flatMap((actor) =>
    actor.actorId ? { value: actor.actorId, label: formatAuditActor(actor) } : [],
  );
  const actionOptions = actions.map((action) => ({
    value: action,
    label: formatIdentifier(action),
  }));

  return (
    <form className="space-y-4" onReset={clearFilter}>
      {optionsQuery.isLoadingError && (
        <Banner tone="warning" action={<RetryButton query={optionsQuery} />}>
          The lists of people and actions didn’t load.
        </Banner>
      )}
      <FilterBar>
        <SearchField
          label="Search subjects"
          placeholder="Search for a person, door or title"
          maxLength={MAX_AUDIT_SEARCH_LENGTH}
          defaultValue={values.search ?? ''}
          onSearch={(search) => setSearchParam('search', search)}
        />
        {Object.keys(values).length > 0 && (
          <Button type="reset" variant="ghost">
            Clear filters
          </Button>
        )}
        <div className="grid w-full grid-cols-1 items-start gap-3 sm:grid-cols-2 xl:grid-cols-[1fr_1fr_repeat(2,minmax(16rem,1fr))]">
          <Select
            label="Who"
            value={values.actorId ?? ''}
            options={[{ value: '', label: 'Everyone' }, ...actorOptions]}
            onChange={(event) => setSearchParam('actorId', event.target.value)}
          />
          <Select
            label="Action"
            value={values.action ?? ''}
            options={[{ value: '', label: 'All actions' }, ...actionOptions]}
            onChange={(event) => setSearchParam('action', event.target.value)}
          />
          {TIME_FIELDS.map(({ name, label }) => (
            <LocalTimeField
              key={name}
              label={label}
              defaultValue={values[name] ?? ''}
              inputClassName={values[name] ? undefined : 'not-focus:text-text-muted'}
              error={errors[name]?.[0]}
              onChange={(event) => setSearchParam(name, event.target.value)}
            />
          ))}
        </div>
      </FilterBar>
    </form>
  );
}
