import type { AppView } from '@foyer/contracts/app-views';
import type { Membership } from '@foyer/contracts/memberships';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

interface Selection {
  communityId: string | null;
  /** The API no longer returns this name once the membership has ended. */
  communityName: string | null;
  /** The previously selected community, from the end of its membership until the user dismisses it. */
  endedCommunityName: string | null;
  /** The view that a member who has several chose last. The name is part of the stored format. */
  preferredRole: AppView;
}

const DEFAULT_SELECTION: Selection = {
  communityId: null,
  communityName: null,
  endedCommunityName: null,
  preferredRole: 'manager',
};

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

/** Selects the first of `memberships` if none is selected, or the selected one has ended. */
export function reconcileSelection(
  memberships: Membership[],
  selectedCommunityId: string | null,
): void {
  const previousName = useSelectionStore.getState().communityName;
  const { community } =
    memberships.find((item) => item.communityId === selectedCommunityId) ?? memberships[0] ?? {};
  const communityId = community?.id ?? null;
  const communityName = community?.name ?? null;
  if (communityId === selectedCommunityId && communityName === previousName) return;

  const hasEnded = selectedCommunityId !== null && communityId !== selectedCommunityId;
  useSelectionStore.setState({
    communityId,
    communityName,
    endedCommunityName: hasEnded ? previousName : null,
  });
}

export function dismissEndedCommunity(): void {
  useSelectionStore.setState({ endedCommunityName: null });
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
