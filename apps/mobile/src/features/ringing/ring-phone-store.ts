import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

type RingPhoneChoice = 'undecided' | 'on' | 'off';

/** "Ring this phone" belongs to one Android phone, so the API does not store it. */
export const useRingPhoneStore = create<{ choice: RingPhoneChoice }>()(
  persist(() => ({ choice: 'undecided' as RingPhoneChoice }), {
    name: 'foyer.ringPhone',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    // restoreSession hydrates it.
    skipHydration: true,
  }),
);

export function useRingPhoneChoice(): RingPhoneChoice {
  return useRingPhoneStore((state) => state.choice);
}

export function setRingPhoneChoice(choice: RingPhoneChoice): void {
  useRingPhoneStore.setState({ choice });
}

export function resetRingPhoneChoice(): void {
  setRingPhoneChoice('undecided');
}
