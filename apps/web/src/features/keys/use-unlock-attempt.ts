import { getUnlockFailureReason } from '@foyer/api-client/api-error';
import type { ApiClient } from '@foyer/api-client/client';
import { RELOCKED_REASON } from '@foyer/api-client/unlock';
import type { ValidGuestKey } from '@foyer/contracts/keys';
import { useEffect, useRef, useState } from 'react';
import { requestUnlock } from './guest-key-api';

interface UnlockProgress {
  status: 'unlocking' | 'open' | 'relocked' | 'failed';
  openDurationMs?: number;
  failureReason?: string;
}

export interface UnlockAttempt extends UnlockProgress {
  doorId: string;
  /** The key as it was at the tap. The API stops returning its details once it is used. */
  guestKey: ValidGuestKey;
}

interface UnlockControls {
  /** The latest attempt on this page. */
  attempt: UnlockAttempt | undefined;
  unlockDoor: (guestKey: ValidGuestKey, doorId: string) => Promise<void>;
}

export function useUnlockAttempt(api: ApiClient, onSettled: () => void): UnlockControls {
  const [attempt, setAttempt] = useState<UnlockAttempt>();
  const attemptCountRef = useRef(0);

  useEffect(() => {
    if (attempt?.status !== 'open') return;
    const timer = setTimeout(
      () => setAttempt({ ...attempt, status: 'relocked' }),
      attempt.openDurationMs,
    );
    return () => clearTimeout(timer);
  }, [attempt]);

  async function unlockDoor(guestKey: ValidGuestKey, doorId: string): Promise<void> {
    const attemptNumber = ++attemptCountRef.current;

    function showProgress(progress: UnlockProgress): void {
      if (attemptNumber === attemptCountRef.current) setAttempt({ guestKey, doorId, ...progress });
    }

    function showOpening(openDurationMs: number): void {
      if (openDurationMs > 0) showProgress({ status: 'open', openDurationMs });
      else showProgress({ status: 'relocked', failureReason: RELOCKED_REASON });
    }

    showProgress({ status: 'unlocking' });
    try {
      showOpening((await requestUnlock(api, doorId, showOpening)).openDurationMs);
    } catch (error) {
      showProgress({ status: 'failed', failureReason: getUnlockFailureReason(error) });
    }
    onSettled();
  }

  return { attempt, unlockDoor };
}
