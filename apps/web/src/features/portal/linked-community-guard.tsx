import { type ReactNode, useEffect } from 'react';
import { setSearchParam, useSearchParam } from '../../components/search-params';
import { selectCommunity } from './selected-community';

/** Selects the community that a link names in `?community=`, before the page requests anything. */
export function LinkedCommunityGuard({ children }: { children: ReactNode }): ReactNode {
  const linkedCommunityId = useSearchParam('community');
  useEffect(() => {
    if (!linkedCommunityId) return;
    selectCommunity(linkedCommunityId);
    setSearchParam('community', '');
  }, [linkedCommunityId]);
  return linkedCommunityId ? null : children;
}
