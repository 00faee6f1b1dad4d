import type { ApiClient } from '@foyer/api-client/client';
import type { ValidGuestKey } from '@foyer/contracts/keys';
import { useState } from 'react';
import type { UnlockAttempt } from '../../components/use-unlock-attempt';
import { useUnlockAttempt } from '../../components/use-unlock-attempt';
import { requestUnlock } from './guest-key-api';

export interface KeyAttempt extends UnlockAttempt {
  doorId: string;
  /** The key as it was at the tap. The API stops returning its details once it is used. */
  guestKey: ValidGuestKey;
}

interface KeyUnlockControls {
  /** The latest attempt on this page. */
  attempt: KeyAttempt | undefined;
  unlockDoor: (guestKey: ValidGuestKey, doorId: string) => Promise<void>;
}

export function useKeyUnlock(api: ApiClient, onSettled: () => void): KeyUnlockControls {
  const { attempt, unlockDoor } = useUnlockAttempt();
  const [target, setTarget] = useState<Pick<KeyAttempt, 'doorId' | 'guestKey'>>();

  return {
    attempt: attempt && target && { ...attempt, ...target },
    unlockDoor: async (guestKey, doorId) => {
      setTarget({ guestKey, doorId });
      await unlockDoor(
        async (onLateOpening) => (await requestUnlock(api, doorId, onLateOpening)).openDurationMs,
      );
      onSettled();
    },
  };
}
