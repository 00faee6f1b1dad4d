import {
  getUnlockFailureReason,
  hasErrorCode,
  TIMEOUT_ERROR_CODE,
} from '@foyer/api-client/api-error';
import type { ApiClient } from '@foyer/api-client/client';
import { RELOCKED_REASON } from '@foyer/api-client/unlock';
import { i18n } from '@foyer/contracts/i18n';
import type { ValidGuestKey } from '@foyer/contracts/keys';
import { useEffect, useRef, useState } from 'react';
import { requestUnlock } from './guest-key-api';

/** The client's timeout and the API's. After either, the door may or may not have opened. */
const TIMEOUT_CODES = [TIMEOUT_ERROR_CODE, 'door_timeout'];

export interface UnlockFailure {
  /** "relocked": the opening was confirmed only after the door had locked again. */
  code: 'timeout' | 'relocked' | 'other';
  reason: string;
}

interface UnlockProgress {
  status: 'unlocking' | 'open' | 'relocked' | 'failed';
  openDurationMs?: number;
  failure?: UnlockFailure;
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

function toUnlockFailure(error: unknown): UnlockFailure {
  const isTimeout = TIMEOUT_CODES.some((code) => hasErrorCode(error, code));
  return { code: isTimeout ? 'timeout' : 'other', reason: getUnlockFailureReason(error) };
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
      if (openDurationMs > 0) {
        showProgress({ status: 'open', openDurationMs });
      } else {
        const reason = i18n.t(RELOCKED_REASON);
        showProgress({ status: 'relocked', failure: { code: 'relocked', reason } });
      }
    }

    showProgress({ status: 'unlocking' });
    try {
      showOpening((await requestUnlock(api, doorId, showOpening)).openDurationMs);
    } catch (error) {
      showProgress({ status: 'failed', failure: toUnlockFailure(error) });
    }
    onSettled();
  }

  return { attempt, unlockDoor };
}
