import { MAX_MEMBER_SEARCH_LENGTH } from '@foyer/contracts/access-groups';
import { SearchField } from '@foyer/web-ui/search-field';
import type { ReactElement } from 'react';

export function HolderSearchField({
  onSearch,
}: {
  onSearch: (search: string) => void;
}): ReactElement {
  return (
    <SearchField
      label="Search people"
      placeholder="Name, unit or building"
      maxLength={MAX_MEMBER_SEARCH_LENGTH}
      onSearch={onSearch}
    />
  );
}
