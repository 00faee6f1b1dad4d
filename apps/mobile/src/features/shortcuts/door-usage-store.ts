import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { Adapters } from '../../adapters/adapters';

export const useDoorUsageStore = create<{ tapCountsByDoorId: Record<string, number> }>()(
  persist(() => ({ tapCountsByDoorId: {} }), {
    name: 'foyer.doorUsage',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    // restoreSession hydrates it.
    skipHydration: true,
  }),
);

export function recordDoorTap(doorId: string): void {
  useDoorUsageStore.setState(({ tapCountsByDoorId }) => ({
    tapCountsByDoorId: { ...tapCountsByDoorId, [doorId]: (tapCountsByDoorId[doorId] ?? 0) + 1 },
  }));
}

export function clearDoorShortcuts({ launcherShortcuts }: Adapters): Promise<void> {
  useDoorUsageStore.setState({ tapCountsByDoorId: {} });
  return launcherShortcuts.setShortcuts([]);
}
