import { hasMovedIn } from '@foyer/contracts/membership-period';
import { useSyncExternalStore } from 'react';
import { subscribeToTicks } from '../../clock-ticks';
import { useCurrentMembership } from './current-membership';

const subscribeToNothing = (): (() => void) => () => undefined;

/** Renders again at the move-in. Afterwards it keeps no timer. */
export function useHasMovedIn(): boolean {
  const membership = useCurrentMembership();
  const getSnapshot = (): boolean => hasMovedIn(membership, new Date());
  return useSyncExternalStore(getSnapshot() ? subscribeToNothing : subscribeToTicks, getSnapshot);
}
