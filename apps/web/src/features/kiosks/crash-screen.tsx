import { type ReactElement, useEffect } from 'react';
import { fetchPageVersion } from './page-version';
import { OUT_OF_SERVICE_CONTENT, StatusScreen } from './status-screen';
import { useWakeLock } from './use-wake-lock';

const RELOAD_INTERVAL_MS = 15_000;

async function reloadIfReachable(): Promise<void> {
  if ((await fetchPageVersion()) !== null) location.reload();
}

/** Nobody attends a kiosk, so it reloads by itself after a rendering error. */
export function CrashScreen(): ReactElement {
  useWakeLock();

  useEffect(() => {
    const timer = setInterval(reloadIfReachable, RELOAD_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return <StatusScreen {...OUT_OF_SERVICE_CONTENT} />;
}
