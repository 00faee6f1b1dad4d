import { useEffect, useState } from 'react';

const IDLE_TIMEOUT_MS = 30_000;
const ACTIVITY_EVENTS = ['pointerdown', 'keydown', 'input', 'wheel'];

/** Increments each time a visitor has used the screen and then left it alone. */
export function useIdleCount(): number {
  const [idleCount, setIdleCount] = useState(0);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;

    function restartTimer(): void {
      clearTimeout(timer);
      timer = setTimeout(() => setIdleCount((count) => count + 1), IDLE_TIMEOUT_MS);
    }

    for (const eventName of ACTIVITY_EVENTS) document.addEventListener(eventName, restartTimer);
    return () => {
      clearTimeout(timer);
      for (const eventName of ACTIVITY_EVENTS)
        document.removeEventListener(eventName, restartTimer);
    };
  }, []);

  return idleCount;
}
