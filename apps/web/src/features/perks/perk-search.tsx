import { MAX_PERKS_SEARCH_LENGTH } from '@foyer/contracts/points';
import { FilterBar } from '@foyer/web-ui/filter-bar';
import { SearchField } from '@foyer/web-ui/search-field';
import { SearchX } from 'lucide-react';
import { useSearchParams } from 'next/navigation';
import type { ReactElement, ReactNode } from 'react';
import { FilterForm } from '../../components/filter-form';
import { setSearchParam } from '../../components/search-params';

export const NO_MATCHES = { icon: SearchX, title: 'Nothing matches', message: 'Try other words.' };

export function usePerkSearch(): string {
  return useSearchParams().get('search') ?? '';
}

export function PerkSearchBar({
  placeholder,
  children,
}: {
  placeholder: string;
  children?: ReactNode;
}): ReactElement {
  return (
    <FilterBar>
      <FilterForm className="max-sm:w-full">
        <SearchField
          label="Search"
          placeholder={placeholder}
          maxLength={MAX_PERKS_SEARCH_LENGTH}
          defaultValue={usePerkSearch()}
          onSearch={(search) => setSearchParam('search', search)}
        />
      </FilterForm>
      {children}
    </FilterBar>
  );
}
