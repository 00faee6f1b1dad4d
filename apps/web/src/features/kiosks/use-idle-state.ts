import { useEffect, useState } from 'react';

export const IDLE_TIMEOUT_MS = 30_000;
const ACTIVITY_EVENTS = ['pointerdown', 'keydown', 'input', 'wheel'];

interface IdleState {
  isIdle: boolean;
  /** Increments each time a visitor has used the screen and then left it alone. */
  idleCount: number;
}

export function useIdleState(): IdleState {
  const [isIdle, setIsIdle] = useState(true);
  const [idleCount, setIdleCount] = useState(0);

  useEffect(() => {
    const controller = new AbortController();
    let timer: ReturnType<typeof setTimeout> | undefined;

    function restartTimer(): void {
      setIsIdle(false);
      clearTimeout(timer);
      timer = setTimeout(() => {
        setIsIdle(true);
        setIdleCount((count) => count + 1);
      }, IDLE_TIMEOUT_MS);
    }

    for (const eventName of ACTIVITY_EVENTS) {
      document.addEventListener(eventName, restartTimer, { signal: controller.signal });
    }
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, []);

  return { isIdle, idleCount };
}
