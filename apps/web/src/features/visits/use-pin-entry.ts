import { PIN_LENGTH } from '@foyer/contracts/key-pin';
import { useEffect, useEffectEvent, useState } from 'react';
import type { UnlockAttempt } from '../../components/use-unlock-attempt';
import { useUnlockAttempt } from '../../components/use-unlock-attempt';
import { IDLE_TIMEOUT_MS } from '../kiosks/use-idle-state';
import type { PinUnlock } from './pin-request';

interface PinEntryOptions {
  sendPin: (unlock: Omit<PinUnlock, 'photo'>) => Promise<number>;
  /** A PIN that was entered under Delivery has opened the door. */
  onDelivery: (requestId: string) => void;
}

export interface PinEntry {
  /** false once the door has relocked, or the visitor has left. */
  isInUse: boolean;
  isDelivery: boolean;
  pin: string;
  attempt: UnlockAttempt | undefined;
  changePin: (pin: string) => void;
  submitPin: (pin: string) => Promise<void>;
  startDelivery: () => void;
  resetEntry: () => void;
}

export function usePinEntry({ sendPin, onDelivery }: PinEntryOptions): PinEntry {
  const [typedPin, setTypedPin] = useState<string>();
  const [isDelivery, setIsDelivery] = useState(false);
  const { attempt, unlockDoor, clearAttempt } = useUnlockAttempt();
  const isEditable = attempt?.status !== 'unlocking' && attempt?.status !== 'open';
  const isInUse = typedPin !== undefined || !isEditable || attempt?.failure !== undefined;
  if (isDelivery && !isInUse) setIsDelivery(false);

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
    const onOpening = isDelivery ? onDelivery : undefined;
    await unlockDoor((onLateOpening) => sendPin({ pin, onLateOpening, onOpening }));
    // A refused PIN may work later, so it must not wait for the next visitor either.
    setTypedPin(undefined);
  }

  function startDelivery(): void {
    changePin('');
    setIsDelivery(true);
  }

  return {
    isInUse,
    isDelivery,
    startDelivery,
    pin: typedPin ?? '',
    attempt,
    changePin,
    submitPin,
    resetEntry,
  };
}
