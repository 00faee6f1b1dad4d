import { getErrorReason } from '@foyer/api-client/api-error';
import type { ApiClient } from '@foyer/api-client/client';
import { useCallback, useEffect, useRef, useState } from 'react';
import { fetchGuestKey, type LoadedKey } from './guest-key-api';

const POLL_INTERVAL_MS = 15_000;
const RETRY_DELAY_MS = 3000;

interface GuestKeyResult {
  /** The latest response. It is kept when a later request fails. */
  guestKey?: LoadedKey;
  errorReason?: string;
}

/** Only server timestamps are compared, so the device's clock has no effect. */
function getRefetchDelayMs({ guestKey, errorReason }: GuestKeyResult): number | undefined {
  if (errorReason) return RETRY_DELAY_MS;
  // A used key becomes active again if its door reports that it did not open.
  if (guestKey?.state === 'used') return POLL_INTERVAL_MS;
  if (guestKey?.state === 'expired' && guestKey.entry) return POLL_INTERVAL_MS;
  if (guestKey?.state !== 'scheduled' && guestKey?.state !== 'active') return undefined;
  const { startsAt, endsAt } = guestKey.period;
  const nextChangeAt = guestKey.state === 'scheduled' ? startsAt : endsAt;
  return Math.min(Date.parse(nextChangeAt) - Date.parse(guestKey.serverTime), POLL_INTERVAL_MS);
}

/** Loads the key, and reloads it whenever its state may have changed. */
export function useGuestKey(api: ApiClient): GuestKeyResult & { refetchKey: () => Promise<void> } {
  const [result, setResult] = useState<GuestKeyResult>({});
  const requestCountRef = useRef(0);

  const refetchKey = useCallback(async (): Promise<void> => {
    const requestNumber = ++requestCountRef.current;
    const changes = await fetchGuestKey(api).then(
      (guestKey) => ({ guestKey, errorReason: undefined }),
      (error: unknown) => ({ errorReason: getErrorReason(error) }),
    );
    const isLatestRequest = requestNumber === requestCountRef.current;
    if (isLatestRequest) setResult((previousResult) => ({ ...previousResult, ...changes }));
  }, [api]);

  useEffect(() => {
    // Browsers suspend timers in a hidden tab and on a locked phone.
    function refetchIfVisible(): void {
      if (!document.hidden) void refetchKey();
    }
    void refetchKey();
    document.addEventListener('visibilitychange', refetchIfVisible);
    return () => document.removeEventListener('visibilitychange', refetchIfVisible);
  }, [refetchKey]);

  useEffect(() => {
    const delayMs = getRefetchDelayMs(result);
    if (delayMs === undefined || document.hidden) return;
    const timer = setTimeout(refetchKey, delayMs);
    return () => clearTimeout(timer);
  }, [result, refetchKey]);

  return { ...result, refetchKey };
}
