import { describe, expect, it, vi } from 'vitest';
import { DoorLock } from '../src/door/door-lock';
import { RelayNotPulsedError } from '../src/relay/relay';
import { FakeRelay } from './support/fake-relay';

function createLock() {
  const getMonotonicTime = vi.spyOn(performance, 'now').mockReturnValue(0);
  const relay = new FakeRelay();
  const lock = new DoorLock(relay);
  return {
    relay,
    lock,
    setTime: (timeMs) => getMonotonicTime.mockReturnValue(timeMs),
    releaseLock: (durationMs = 5000, deadlineMs = performance.now() + 3000) =>
      lock.releaseLock({ durationMs, deadlineMs }),
    listDurations: () => relay.pulses.map(({ durationMs }) => durationMs),
  };
}

describe('queued releases', () => {
  it('share one pulse', async () => {
    const { releaseLock, listDurations } = createLock();

    await Promise.all(Array.from({ length: 60 }, () => releaseLock()));

    expect(listDurations()).toEqual([5000]);
  });

  it('leave out a release whose deadline has passed', async () => {
    const { releaseLock } = createLock();

    const outcomes = await Promise.allSettled([releaseLock(5000, 0), releaseLock()]);

    expect(outcomes).toMatchObject([
      { reason: expect.any(RelayNotPulsedError) },
      { status: 'fulfilled' },
    ]);
  });
});

describe('a hold', () => {
  it('sets a timer of 15 seconds, and a last one that runs out at its end', async () => {
    const { lock, setTime, listDurations } = createLock();

    await lock.renewHold(60_000);
    setTime(56_000);
    await lock.renewHold(60_000);

    expect(listDurations()).toEqual([15_000, 4000]);
  });

  it('never sets a timer of 0', async () => {
    const { lock, listDurations } = createLock();

    await lock.renewHold(0);

    expect(listDurations()).toEqual([]);
  });

  it('is not shortened by a release', async () => {
    const { lock, releaseLock, listDurations } = createLock();
    await lock.renewHold(60_000);

    await releaseLock(200);

    expect(listDurations()).toEqual([15_000, 15_000]);
  });

  it('does not shorten a longer release', async () => {
    const { lock, releaseLock, listDurations } = createLock();
    await releaseLock(30_000);

    await lock.renewHold(10_000);

    expect(listDurations()).toEqual([30_000]);
  });

  it('leaves a release its remaining time when it ends', async () => {
    const { lock, releaseLock, setTime, listDurations } = createLock();
    await lock.renewHold(60_000);
    await releaseLock(5000);
    setTime(2000);

    await lock.endHold();

    expect(listDurations().at(-1)).toBe(3000);
  });
});
