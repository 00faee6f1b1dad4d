import { afterEach, expect, it, vi } from 'vitest';
import { getBackoffDelayMs } from '../src/backoff';

const POLICY = { initialDelayMs: 100, maxDelayMs: 1000 };

afterEach(() => vi.restoreAllMocks());

it('doubles the delay with each retry', () => {
  vi.spyOn(Math, 'random').mockReturnValue(0);

  const delaysMs = [0, 1, 2].map((retryCount) => getBackoffDelayMs(POLICY, retryCount));

  expect(delaysMs).toEqual([100, 200, 400]);
});

it('never exceeds maxDelayMs', () => {
  vi.spyOn(Math, 'random').mockReturnValue(0);

  expect(getBackoffDelayMs(POLICY, 100_000)).toBe(1000);
});

it('shortens a delay by at most half', () => {
  vi.spyOn(Math, 'random').mockReturnValue(1);

  expect(getBackoffDelayMs(POLICY, 100_000)).toBe(500);
});
