import AsyncStorage from '@react-native-async-storage/async-storage';
import type { ProximityState } from './proximity-rule';

// The system may restart the app in the background, where nothing else has been loaded.
const COMMUNITY_IDS_KEY = 'foyer.ble.autoUnlockCommunityIds';
const COOLDOWNS_KEY = 'foyer.ble.cooldowns';

export async function readEnabledCommunityIds(): Promise<string[]> {
  return JSON.parse((await AsyncStorage.getItem(COMMUNITY_IDS_KEY)) ?? '[]');
}

export function writeEnabledCommunityIds(communityIds: string[]): Promise<void> {
  if (communityIds.length === 0) return AsyncStorage.removeItem(COMMUNITY_IDS_KEY);
  return AsyncStorage.setItem(COMMUNITY_IDS_KEY, JSON.stringify(communityIds));
}

export async function readCooldowns(): Promise<ProximityState['cooldowns']> {
  return JSON.parse((await AsyncStorage.getItem(COOLDOWNS_KEY)) ?? '{}');
}

export function writeCooldowns(cooldowns: ProximityState['cooldowns']): Promise<void> {
  return AsyncStorage.setItem(COOLDOWNS_KEY, JSON.stringify(cooldowns));
}
