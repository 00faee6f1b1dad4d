import type { Redemption } from '@foyer/contracts/rewards';
import AsyncStorage from '@react-native-async-storage/async-storage';

// A redemption's requestId is stored until the member has seen its claim code. A retry after a
// lost response therefore finds it, even after a restart.

type RedemptionRequest = Pick<Redemption, 'rewardId' | 'requestId'>;

function getStorageKey(membershipId: string, rewardId: string): string {
  return `foyer.redemptionRequest.${membershipId}.${rewardId}`;
}

export function readUnconfirmedRequestId(
  membershipId: string,
  rewardId: string,
): Promise<string | null> {
  return AsyncStorage.getItem(getStorageKey(membershipId, rewardId));
}

export function saveUnconfirmedRequest(
  membershipId: string,
  { rewardId, requestId }: RedemptionRequest,
): Promise<void> {
  return AsyncStorage.setItem(getStorageKey(membershipId, rewardId), requestId);
}

export async function deleteUnconfirmedRequest(
  membershipId: string,
  { rewardId, requestId }: RedemptionRequest,
): Promise<void> {
  const storedRequestId = await readUnconfirmedRequestId(membershipId, rewardId);
  if (storedRequestId === requestId)
    await AsyncStorage.removeItem(getStorageKey(membershipId, rewardId));
}
