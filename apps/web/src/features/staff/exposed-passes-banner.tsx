import { usePasses } from '@foyer/api-client/passes';
import { MAX_PAGE_SIZE } from '@foyer/contracts/common';
import { listExposedPasses, type RoleChange } from '@foyer/contracts/exposed-passes';
import { Banner } from '@foyer/web-ui/banner';
import type { ReactElement } from 'react';
import { LoadMoreButton } from '../../components/load-more-button';
import { useCommunity } from '../portal/community-context';

export function ExposedPassesBanner(roleChange: RoleChange): ReactElement | null {
  const passesQuery = usePasses(useCommunity().id, {
    scope: 'valid',
    sort: 'holder',
    limit: MAX_PAGE_SIZE,
  });
  const exposedPasses = listExposedPasses(passesQuery.data ?? [], roleChange);
  if (exposedPasses.length === 0) return null;

  return (
    <Banner tone="warning" title="They may have kept these passes">
      <p>Under Passes, choose New PIN and link for each:</p>
      <ul className="list-disc pl-5">
        {exposedPasses.map(({ id, holderName }) => (
          <li key={id}>{holderName}</li>
        ))}
      </ul>
      {passesQuery.hasNextPage && <LoadMoreButton query={passesQuery} />}
    </Banner>
  );
}
