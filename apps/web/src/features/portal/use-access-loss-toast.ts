import type { Community } from '@foyer/contracts/communities';
import { toast } from '@foyer/web-ui/toaster';
import { useEffect, useRef } from 'react';

const TOAST_DURATION_MS = 20_000;

/** Explains why a community has left `communities`, which closes its pages. */
export function useAccessLossToast(communities: Community[]): void {
  const previousCommunitiesRef = useRef<Community[]>([]);

  useEffect(() => {
    for (const { id, name } of previousCommunitiesRef.current) {
      if (communities.some((community) => community.id === id)) continue;
      toast.error(`Your access to the portal of ${name} has ended`, {
        duration: TOAST_DURATION_MS,
      });
    }
    previousCommunitiesRef.current = communities;
  }, [communities]);
}
