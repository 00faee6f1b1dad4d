import { getUnlockFailureReason } from '@foyer/api-client/api-error';
import { PIN_LENGTH } from '@foyer/contracts/key-pin';
import { DOOR_OPEN_DURATION_MS } from '@foyer/contracts/unlock-timing';
import { useEffect, useEffectEvent, useState } from 'react';
import { IDLE_TIMEOUT_MS } from '../kiosks/use-idle-state';

interface PinEntry {
  pin: string;
  status: 'typing' | 'unlocking' | 'open';
  failureReason?: string;
}

export interface PinEntryOptions {
  onUnlock: (pin: string) => Promise<void>;
  onClose: () => void;
}

interface PinEntryControls extends PinEntry {
  changePin: (pin: string) => void;
  submitPin: () => Promise<void>;
}

/** Calls onClose once the door has relocked, or the visitor has left. */
export function usePinEntry({ onUnlock, onClose }: PinEntryOptions): PinEntryControls {
  const [entry, setEntry] = useState<PinEntry>({ pin: '', status: 'typing' });
  const closeScreen = useEffectEvent(onClose);

  useEffect(() => {
    const timeoutMs = entry.status === 'open' ? DOOR_OPEN_DURATION_MS : IDLE_TIMEOUT_MS;
    const timer = setTimeout(() => closeScreen(), timeoutMs);
    return () => clearTimeout(timer);
  }, [entry]);

  function changePin(pin: string): void {
    if (entry.status !== 'typing') return;
    setEntry({ pin: pin.slice(0, PIN_LENGTH), status: 'typing' });
  }

  async function submitPin(): Promise<void> {
    if (entry.status !== 'typing') return;
    setEntry({ pin: entry.pin, status: 'unlocking' });
    try {
      await onUnlock(entry.pin);
      setEntry({ pin: '', status: 'open' });
    } catch (error) {
      // The PIN may work later, so it must not stay on screen for the next visitor.
      setEntry({ pin: '', status: 'typing', failureReason: getUnlockFailureReason(error) });
    }
  }

  return { ...entry, changePin, submitPin };
}
