export interface BackoffPolicy {
  initialDelayMs: number;
  maxDelayMs: number;
}

/**
 * Exponential backoff. The jitter shortens each delay by up to half, so that clients do not all
 * return at once after an API restart. `retryCount` is 0 before the first retry.
 */
export function getBackoffDelayMs(policy: BackoffPolicy, retryCount: number): number {
  const delayMs = Math.min(policy.initialDelayMs * 2 ** retryCount, policy.maxDelayMs);
  return delayMs * (1 - Math.random() / 2);
}
