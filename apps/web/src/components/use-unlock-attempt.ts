import {
  getUnlockFailureReason,
  hasErrorCode,
  TIMEOUT_ERROR_CODE,
} from '@foyer/api-client/api-error';
import { RELOCKED_REASON } from '@foyer/api-client/unlock';
import { i18n } from '@foyer/contracts/i18n';
import { useEffect, useRef, useState } from 'react';

/** The client's timeout and the API's. After either, the door may or may not have opened. */
const TIMEOUT_CODES = [TIMEOUT_ERROR_CODE, 'door_timeout'];

export interface UnlockFailure {
  /** "relocked": the opening was confirmed only after the door had locked again. */
  code: 'timeout' | 'relocked' | 'other';
  reason: string;
}

export interface UnlockAttempt {
  status: 'unlocking' | 'open' | 'relocked' | 'failed';
  openDurationMs?: number;
  failure?: UnlockFailure;
}

/** Resolves with the milliseconds for which the door stays open. */
export type UnlockSender = (onLateOpening: (remainingOpenMs: number) => void) => Promise<number>;

interface UnlockControls {
  attempt: UnlockAttempt | undefined;
  unlockDoor: (sendUnlock: UnlockSender) => Promise<void>;
  clearAttempt: () => void;
}

function toUnlockFailure(error: unknown): UnlockFailure {
  const isTimeout = TIMEOUT_CODES.some((code) => hasErrorCode(error, code));
  return { code: isTimeout ? 'timeout' : 'other', reason: getUnlockFailureReason(error) };
}

/** Follows the latest attempt to open a door, with a key, by a PIN or from a call. */
export function useUnlockAttempt(): UnlockControls {
  const [attempt, setAttempt] = useState<UnlockAttempt>();
  const attemptCountRef = useRef(0);

  useEffect(() => {
    if (attempt?.status !== 'open') return;
    const timer = setTimeout(() => setAttempt({ status: 'relocked' }), attempt.openDurationMs);
    return () => clearTimeout(timer);
  }, [attempt]);

  async function unlockDoor(sendUnlock: UnlockSender): Promise<void> {
    const attemptNumber = ++attemptCountRef.current;

    function showProgress(progress: UnlockAttempt): void {
      if (attemptNumber === attemptCountRef.current) setAttempt(progress);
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
      showOpening(await sendUnlock(showOpening));
    } catch (error) {
      showProgress({ status: 'failed', failure: toUnlockFailure(error) });
    }
  }

  return { attempt, unlockDoor, clearAttempt: () => setAttempt(undefined) };
}
