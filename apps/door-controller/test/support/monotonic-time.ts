import { vi } from 'vitest';

const getRealMonotonicTime = performance.now.bind(performance);

/** Moves performance.now() forward for the rest of the test. Timers are not affected. */
export function advanceMonotonicTime(durationMs: number): void {
  const offsetMs = performance.now() - getRealMonotonicTime() + durationMs;
  vi.spyOn(performance, 'now').mockImplementation(() => getRealMonotonicTime() + offsetMs);
}
