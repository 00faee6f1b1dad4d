import { create } from 'zustand';
import { persist } from 'zustand/middleware';

interface SelectedCommunity {
  communityId: string | null;
}

export const useSelectedCommunity = create(
  persist<SelectedCommunity>(() => ({ communityId: null }), { name: 'foyer.selectedCommunity' }),
);

export function selectCommunity(communityId: string): void {
  useSelectedCommunity.setState({ communityId });
}
