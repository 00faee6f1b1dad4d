import type { RosterChange } from '@foyer/contracts/roster-changes';
import { useState } from 'react';

export interface ChangeSelection {
  tickedChanges: RosterChange[];
  isTicked: (change: RosterChange) => boolean;
  setTicked: (changes: RosterChange[], isTicked: boolean) => void;
}

/** A change keeps its id when the list is fetched again, so the manager's own ticks stay. */
export function useChangeSelection(changes: RosterChange[]): ChangeSelection {
  const [isTickedById, setIsTickedById] = useState<Record<string, boolean>>({});

  function isTicked({ id, isPreselected }: RosterChange): boolean {
    return isTickedById[id] ?? isPreselected;
  }

  function setTicked(targets: RosterChange[], value: boolean): void {
    setIsTickedById({
      ...isTickedById,
      ...Object.fromEntries(targets.map(({ id }) => [id, value])),
    });
  }

  return { tickedChanges: changes.filter(isTicked), isTicked, setTicked };
}
