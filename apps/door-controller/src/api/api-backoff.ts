import type { BackoffPolicy } from '@foyer/contracts/backoff';

export const API_BACKOFF: BackoffPolicy = { initialDelayMs: 250, maxDelayMs: 5000 };
