import { PIN_LENGTH } from '@foyer/contracts/key-pin';
import { useEffect, useEffectEvent, useState } from 'react';
import { IDLE_TIMEOUT_MS } from '../kiosks/use-idle-state';
import { type DoorAttempt, useDoorAttempt } from './use-door-attempt';

type PinSender = (pin: string, onLateOpening: (remainingOpenMs: number) => void) => Promise<number>;

export interface PinEntry {
  /** false once the door has relocked, or the visitor has left. */
  isInUse: boolean;
  pin: string;
  attempt: DoorAttempt | undefined;
  changePin: (pin: string) => void;
  submitPin: (pin: string) => Promise<void>;
  resetEntry: () => void;
}

export function usePinEntry(sendPin: PinSender): PinEntry {
  const [typedPin, setTypedPin] = useState<string>();
  const { attempt, unlockDoor, clearAttempt } = useDoorAttempt();
  const isEditable = !attempt || attempt.status === 'failed';

  function resetEntry(): void {
    setTypedPin(undefined);
    clearAttempt();
  }

  const handleIdleTimeout = useEffectEvent(resetEntry);
  useEffect(() => {
    if (typedPin === undefined && !attempt) return;
    const timer = setTimeout(() => handleIdleTimeout(), IDLE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [typedPin, attempt]);

  function changePin(pin: string): void {
    if (!isEditable) return;
    clearAttempt();
    setTypedPin(pin.slice(0, PIN_LENGTH));
  }

  async function submitPin(pin: string): Promise<void> {
    if (!isEditable) return;
    setTypedPin(pin);
    await unlockDoor((onLateOpening) => sendPin(pin, onLateOpening));
    // A refused PIN may work later, so it must not wait for the next visitor either.
    setTypedPin(undefined);
  }

  const isInUse = typedPin !== undefined || attempt !== undefined;
  return { isInUse, pin: typedPin ?? '', attempt, changePin, submitPin, resetEntry };
}
