import { Button } from '@foyer/web-ui/button';
import { mergeClassNames } from '@foyer/web-ui/class-names';
import { FilterBar } from '@foyer/web-ui/filter-bar';
import { SearchField } from '@foyer/web-ui/search-field';
import { Select } from '@foyer/web-ui/select';
import { ListFilter } from 'lucide-react';
import { useSearchParams } from 'next/navigation';
import { type ReactElement, useState } from 'react';
import { FilterForm } from '../../components/filter-form';
import { clearSearchParams, setSearchParam } from '../../components/search-params';
import { DateRangeInputs, DateRangePresets } from './date-range-fields';

const FIELD_ROW_CLASSES =
  'grid grid-cols-[repeat(auto-fit,minmax(min(9.5rem,100%),1fr))] items-start gap-3';

interface SelectFilter {
  /** The parameter in the URL's query. */
  name: string;
  label: string;
  emptyLabel: string;
  options: { value: string; label: string }[];
}

interface LogFiltersProps {
  search: { label: string; placeholder: string; maxLength: number };
  selects: SelectFilter[];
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
      <FilterForm className="contents">
        <div className="max-w-full max-sm:w-full xl:ml-auto">
          <SearchField
            {...search}
            defaultValue={searchParams.get('search') ?? ''}
            onSearch={(searchText) => setSearchParam('search', searchText)}
          />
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
              <Select
                key={name}
                label={label}
                value={searchParams.get(name) ?? ''}
                options={[{ value: '', label: emptyLabel }, ...options]}
                onChange={(event) => setSearchParam(name, event.target.value)}
              />
            ))}
          </div>
          <div className={FIELD_ROW_CLASSES}>
            <DateRangeInputs />
          </div>
        </div>
      </FilterForm>
    </FilterBar>
  );
}
