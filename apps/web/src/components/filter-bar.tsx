import { SearchField } from '@foyer/web-ui/search-field';
import { Select } from '@foyer/web-ui/select';
import { type ComponentProps, type ReactElement, type ReactNode, useState } from 'react';
import { toOptions } from './options';
import { setSearchParam, useSearchParam } from './search-params';

/** Holds a table's controls. They write to the URL's query, so that a reload and Back keep them. */
export function FilterBar({ children }: { children: ReactNode }): ReactElement {
  return (
    <search
      aria-label="Filters"
      className="flex flex-wrap items-end gap-3 *:max-w-full max-sm:*:grow print:hidden"
    >
      {children}
    </search>
  );
}

interface FilterInputProps {
  /** The current value of the input's parameter. */
  value: string;
  className?: string;
  children: ReactNode;
}

/**
 * A typed input is uncontrolled, because the URL's query lags behind typing. This remounts it when
 * a link or a button changes `value`.
 */
export function FilterInput({ value, className, children }: FilterInputProps): ReactElement {
  const [hasFocus, setHasFocus] = useState(false);
  const [previousValue, setPreviousValue] = useState(value);
  const [resetCount, setResetCount] = useState(0);
  if (value !== previousValue) {
    setPreviousValue(value);
    if (!hasFocus) setResetCount(resetCount + 1);
  }

  return (
    <div
      key={resetCount}
      className={className}
      onFocusCapture={() => setHasFocus(true)}
      onBlurCapture={() => setHasFocus(false)}
    >
      {children}
    </div>
  );
}

type SearchFilterProps = Omit<ComponentProps<typeof SearchField>, 'defaultValue' | 'onSearch'>;

/** Writes the parameter `search`. */
export function SearchFilter(props: SearchFilterProps): ReactElement {
  const search = useSearchParam('search');
  return (
    <FilterInput value={search} className="max-sm:w-full">
      <SearchField
        {...props}
        defaultValue={search}
        onSearch={(text) => setSearchParam('search', text)}
      />
    </FilterInput>
  );
}

interface SelectFilterProps extends ComponentProps<typeof Select> {
  /** The parameter in the URL's query. */
  name: string;
}

export function SelectFilter({
  name,
  value = '',
  ...selectProps
}: SelectFilterProps): ReactElement {
  return (
    <Select
      {...selectProps}
      value={value}
      onChange={(event) => setSearchParam(name, event.target.value)}
    />
  );
}

interface SortSelectProps<Sort extends string> {
  value: Sort;
  labels: Record<Sort, string>;
}

/** Writes the parameter `sort`. */
export function SortSelect<Sort extends string>({
  value,
  labels,
}: SortSelectProps<Sort>): ReactElement {
  return (
    <SelectFilter
      name="sort"
      label="Sort"
      isLabelHidden
      value={value}
      options={toOptions(labels)}
    />
  );
}
