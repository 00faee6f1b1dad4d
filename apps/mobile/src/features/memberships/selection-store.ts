import type { AppView } from '@foyer/contracts/app-views';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

interface Selection {
  communityId: string | null;
  /** The view that a member who has several chose last. The name is part of the stored format. */
  preferredRole: AppView;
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

export function usePreferredView(): AppView {
  return useSelectionStore((state) => state.preferredRole);
}

export function selectView(view: AppView): void {
  useSelectionStore.setState({ preferredRole: view });
}

export function resetSelection(): void {
  useSelectionStore.setState(DEFAULT_SELECTION);
}
