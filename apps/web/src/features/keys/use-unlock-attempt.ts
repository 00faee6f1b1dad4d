import { getUnlockFailureReason } from '@foyer/api-client/api-error';
import type { ValidGuestKey } from '@foyer/contracts/keys';
import { DOOR_OPEN_DURATION_MS } from '@foyer/contracts/unlock-timing';
import { useEffect, useState } from 'react';
import { requestUnlock } from './guest-key-api';

export interface UnlockAttempt {
  doorId: string;
  status: 'unlocking' | 'open' | 'relocked' | 'failed';
  failureReason?: string;
  /** The key as it was at the tap. The API stops returning its details once it is used. */
  guestKey: ValidGuestKey;
}

interface UnlockControls {
  /** The latest attempt on this page. */
  attempt: UnlockAttempt | undefined;
  unlockDoor: (guestKey: ValidGuestKey, doorId: string) => Promise<void>;
}

export function useUnlockAttempt(token: string, onSettled: () => void): UnlockControls {
  const [attempt, setAttempt] = useState<UnlockAttempt>();

  useEffect(() => {
    if (attempt?.status !== 'open') return;
    const timer = setTimeout(
      () => setAttempt({ ...attempt, status: 'relocked' }),
      DOOR_OPEN_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [attempt]);

  async function unlockDoor(guestKey: ValidGuestKey, doorId: string): Promise<void> {
    setAttempt({ guestKey, doorId, status: 'unlocking' });
    try {
      await requestUnlock(token, doorId);
      setAttempt({ guestKey, doorId, status: 'open' });
    } catch (error) {
      setAttempt({
        guestKey,
        doorId,
        status: 'failed',
        failureReason: getUnlockFailureReason(error),
      });
    }
    onSettled();
  }

  return { attempt, unlockDoor };
}
