import { MAX_PERKS_SEARCH_LENGTH } from '@foyer/contracts/points';
import { SearchX } from 'lucide-react';
import type { ReactElement } from 'react';
import { SearchFilter } from '../../components/filter-bar';

export const NO_MATCHES = { icon: SearchX, title: 'Nothing matches', message: 'Try other words.' };

export function PerkSearchFilter({ placeholder }: { placeholder: string }): ReactElement {
  return (
    <SearchFilter label="Search" placeholder={placeholder} maxLength={MAX_PERKS_SEARCH_LENGTH} />
  );
}
