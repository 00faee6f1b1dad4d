import { getUnlockFailureReason } from '@foyer/api-client/api-error';
import { RELOCKED_REASON } from '@foyer/api-client/unlock';
import { i18n } from '@foyer/contracts/i18n';
import { useEffect, useRef, useState } from 'react';

export type DoorAttempt =
  | { status: 'unlocking' }
  | { status: 'open'; openDurationMs: number }
  | { status: 'failed'; reason: string };

/** Resolves with the milliseconds for which the door stays open. */
export type UnlockSender = (onLateOpening: (remainingOpenMs: number) => void) => Promise<number>;

interface DoorAttemptControls {
  /** undefined before an attempt, and again once the door has relocked. */
  attempt: DoorAttempt | undefined;
  unlockDoor: (sendUnlock: UnlockSender) => Promise<void>;
  clearAttempt: () => void;
}

/** Follows the latest attempt to open a kiosk's door, by a PIN or from a call. */
export function useDoorAttempt(): DoorAttemptControls {
  const [attempt, setAttempt] = useState<DoorAttempt>();
  const attemptCountRef = useRef(0);

  useEffect(() => {
    if (attempt?.status !== 'open') return;
    const timer = setTimeout(() => setAttempt(undefined), attempt.openDurationMs);
    return () => clearTimeout(timer);
  }, [attempt]);

  async function unlockDoor(sendUnlock: UnlockSender): Promise<void> {
    const attemptNumber = ++attemptCountRef.current;

    function showOpening(openDurationMs: number): void {
      if (attemptNumber !== attemptCountRef.current) return;
      if (openDurationMs > 0) setAttempt({ status: 'open', openDurationMs });
      else setAttempt({ status: 'failed', reason: i18n.t(RELOCKED_REASON) });
    }

    setAttempt({ status: 'unlocking' });
    try {
      showOpening(await sendUnlock(showOpening));
    } catch (error) {
      setAttempt({ status: 'failed', reason: getUnlockFailureReason(error) });
    }
  }

  return { attempt, unlockDoor, clearAttempt: () => setAttempt(undefined) };
}
