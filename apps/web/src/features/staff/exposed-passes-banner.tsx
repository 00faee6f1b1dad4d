import { usePasses } from '@foyer/api-client/passes';
import { listExposedPasses, type RoleChange } from '@foyer/contracts/exposed-passes';
import { isValidKeyState } from '@foyer/contracts/key-state';
import { Banner } from '@foyer/web-ui/banner';
import { Button } from '@foyer/web-ui/button';
import type { ReactElement } from 'react';
import { useCommunity } from '../portal/community-context';

export function ExposedPassesBanner(roleChange: RoleChange): ReactElement | null {
  const { data: passes = [], hasNextPage, fetchNextPage } = usePasses(useCommunity().id);
  const exposedPasses = listExposedPasses(passes, roleChange);
  if (exposedPasses.length === 0) return null;
  // The list has the valid passes first.
  const canHaveMore = hasNextPage && passes.every(({ state }) => isValidKeyState(state));

  return (
    <Banner tone="warning" title="They may have kept these passes">
      <p>Under Passes, choose New PIN and link for each:</p>
      <ul className="list-disc pl-5">
        {exposedPasses.map(({ id, holderName }) => (
          <li key={id}>{holderName}</li>
        ))}
      </ul>
      {canHaveMore && (
        <Button variant="secondary" onClick={() => fetchNextPage()}>
          Show more
        </Button>
      )}
    </Banner>
  );
}
