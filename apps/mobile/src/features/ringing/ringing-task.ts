import type { Adapters } from '../../adapters/adapters';
import { setBackgroundTask } from '../../background-tasks';
import { useRingPhoneStore } from './ring-phone-store';

/** Keeps the process, and so its socket, alive while "Ring this phone" is on. */
export function startRingingTask(adapters: Adapters): () => void {
  function updateTask(): void {
    const isOn = useRingPhoneStore.getState().choice === 'on';
    void setBackgroundTask(adapters, 'ringing', isOn ? ['specialUse'] : []);
  }

  updateTask();
  const unsubscribe = useRingPhoneStore.subscribe(updateTask);
  return () => {
    unsubscribe();
    void setBackgroundTask(adapters, 'ringing', []);
  };
}
