import { Button } from '@foyer/web-ui/button';
import { mergeClassNames } from '@foyer/web-ui/class-names';
import type { SelectOption } from '@foyer/web-ui/select';
import { ListFilter } from 'lucide-react';
import { useSearchParams } from 'next/navigation';
import { type ReactElement, useState } from 'react';
import { FilterBar, SearchFilter, SelectFilter } from '../../components/filter-bar';
import { clearSearchParams } from '../../components/search-params';
import { DateRangeInputs, DateRangePresets } from './date-range-fields';

const FIELD_ROW_CLASSES =
  'grid grid-cols-[repeat(auto-fit,minmax(min(9.5rem,100%),1fr))] items-start gap-3';

interface LogSelect {
  /** The parameter in the URL's query. */
  name: string;
  label: string;
  emptyLabel: string;
  options: SelectOption[];
}

interface LogFiltersProps {
  search: { label: string; placeholder: string; maxLength: number };
  selects: LogSelect[];
}

/** Writes what useLogFilter reads. */
export function LogFilters({ search, selects }: LogFiltersProps): ReactElement {
  const searchParams = useSearchParams();
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <FilterBar>
      <DateRangePresets />
      {searchParams.size > 0 && (
        <Button variant="ghost" onClick={clearSearchParams}>
          Clear filters
        </Button>
      )}

      <div className="max-w-full max-sm:w-full xl:ml-auto">
        <SearchFilter {...search} />
      </div>
      <Button
        variant="secondary"
        className="w-full sm:hidden"
        aria-expanded={isExpanded}
        icon={<ListFilter aria-hidden />}
        onClick={() => setIsExpanded(!isExpanded)}
      >
        {isExpanded ? 'Hide filters' : 'Show filters'}
      </Button>
      <div className={mergeClassNames('w-full space-y-3', !isExpanded && 'max-sm:hidden')}>
        <div className={FIELD_ROW_CLASSES}>
          {selects.map(({ name, label, emptyLabel, options }) => (
            <SelectFilter
              key={name}
              name={name}
              label={label}
              value={searchParams.get(name) ?? ''}
              options={[{ value: '', label: emptyLabel }, ...options]}
            />
          ))}
        </div>
        <div className={FIELD_ROW_CLASSES}>
          <DateRangeInputs />
        </div>
      </div>
    </FilterBar>
  );
}
