import { useEffect } from 'react';
import { fetchPageVersion } from './page-version';

const CHECK_INTERVAL_MS = 60_000;

let loadedVersion: string | null = null;

async function hasNewVersion(): Promise<boolean> {
  const version = await fetchPageVersion();
  loadedVersion ??= version;
  return version !== null && version !== loadedVersion;
}

/** Reloads the page after a new build is deployed, and only while `isIdle` is true. */
export function useAutoUpdate(isIdle: boolean): void {
  useEffect(() => {
    if (!isIdle) return;
    let isStillIdle = true;

    async function reloadIfOutdated(): Promise<void> {
      if ((await hasNewVersion()) && isStillIdle) location.reload();
    }

    if (loadedVersion === null) void hasNewVersion();
    const timer = setInterval(reloadIfOutdated, CHECK_INTERVAL_MS);
    return () => {
      isStillIdle = false;
      clearInterval(timer);
    };
  }, [isIdle]);
}
