import type { Role } from '@foyer/contracts/users';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

interface Selection {
  communityId: string | null;
  /** The tab set that a manager who also has a unit chose last. */
  preferredRole: Role;
}

const DEFAULT_SELECTION: Selection = { communityId: null, preferredRole: 'manager' };

export const useSelectionStore = create<Selection>()(
  persist(() => DEFAULT_SELECTION, {
    name: 'foyer.selection',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    // restoreSession hydrates it, so that the first screen already shows the selected community.
    skipHydration: true,
  }),
);

export function selectCommunity(communityId: string): void {
  useSelectionStore.setState({ communityId });
}

export function selectRole(preferredRole: Role): void {
  useSelectionStore.setState({ preferredRole });
}

export function resetSelection(): void {
  useSelectionStore.setState(DEFAULT_SELECTION);
}
