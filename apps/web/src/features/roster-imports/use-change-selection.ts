import type { RosterChange } from '@foyer/contracts/roster-changes';
import { useState } from 'react';

export interface ChangeSelection {
  selectedChanges: RosterChange[];
  isSelected: (change: RosterChange) => boolean;
  setSelected: (changes: RosterChange[], isSelected: boolean) => void;
}

/** A change keeps its id when the list is fetched again, so the manager's own selection stays. */
export function useChangeSelection(changes: RosterChange[]): ChangeSelection {
  const [isSelectedById, setIsSelectedById] = useState<Record<string, boolean>>({});

  function isSelected({ id, isPreselected }: RosterChange): boolean {
    return isSelectedById[id] ?? isPreselected;
  }

  function setSelected(targets: RosterChange[], value: boolean): void {
    setIsSelectedById({
      ...isSelectedById,
      ...Object.fromEntries(targets.map(({ id }) => [id, value])),
    });
  }

  return { selectedChanges: changes.filter(isSelected), isSelected, setSelected };
}
