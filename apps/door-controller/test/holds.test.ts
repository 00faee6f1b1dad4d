import { cp } from 'node:fs/promises';
import { describe, expect, it, vi } from 'vitest';
import { getFileHandlePrototype } from './support/file-handle-prototype';
import { MockApi } from './support/mock-api';
import { advanceMonotonicTime } from './support/monotonic-time';
import { createStateDirectory } from './support/state-directory';
import { startOnlineController, startTestController } from './support/test-controller';

const HOUR_MS = 3_600_000;

async function startHeldDoor() {
  const api = await MockApi.start();
  const door = await startOnlineController(api);
  const endMs = Date.now() + HOUR_MS;
  await api.changeRules({ holdIntervals: [{ startMs: 0, endMs }] });
  await expect.poll(() => api.holdEvents).toHaveLength(1);
  return { api, endMs, ...door };
}

describe('a hold', () => {
  it('releases the lock and reports its start', async () => {
    const { api, relay } = await startHeldDoor();

    expect(relay.isOpen).toBe(true);
    expect(api.holdEvents).toMatchObject([{ method: 'hold_start', relayStatus: 'pulsed' }]);
  });

  it('is renewed during an outage', async () => {
    const { api, relay } = await startHeldDoor();
    const { pulseCount } = relay;

    api.startOutage();

    await expect.poll(() => relay.pulses[pulseCount]?.durationMs).toBe(15_000);
  });

  it('starts on schedule during an outage', async () => {
    const api = await MockApi.start();
    const { relay } = await startOnlineController(api);
    const startMs = Date.now() + HOUR_MS;
    await api.changeRules({ holdIntervals: [{ startMs, endMs: startMs + HOUR_MS }] });
    api.startOutage();

    advanceMonotonicTime(HOUR_MS);

    await expect.poll(() => relay.isOpen).toBe(true);
  });

  it('ends during an outage, and reports its scheduled end afterwards', async () => {
    const { api, relay, endMs } = await startHeldDoor();
    const endPulse = vi.spyOn(relay, 'endPulse');
    api.startOutage();

    advanceMonotonicTime(3 * HOUR_MS);
    await expect.poll(() => endPulse).toHaveBeenCalled();
    api.endOutage();

    await expect.poll(() => api.holdEvents[1]?.method).toBe('hold_end');
    expect(api.holdEvents[1].at).toBe(new Date(endMs).toISOString());
  });

  it('locks the door at once when the API withdraws it', async () => {
    const { api, relay } = await startHeldDoor();

    await api.changeRules({ holdIntervals: [] });

    await expect.poll(() => api.holdEvents[1]?.method).toBe('hold_end');
    expect(relay.isOpen).toBe(false);
  });

  it('locks the door when the controller stops', async () => {
    const { controller, relay } = await startHeldDoor();

    await controller.stop();

    expect(relay.isOpen).toBe(false);
  });

  it('resumes after a restart only once the API has confirmed it', async () => {
    const { api, controller, stateDirectory } = await startHeldDoor();
    await controller.stop();
    api.handshakeFailureCount = 1000;

    const { relay } = await startTestController(api, { stateDirectory });
    await expect.poll(() => api.handshakeFailureCount).toBeLessThan(998);
    expect(relay.pulseCount).toBe(0);
    api.endOutage();

    await expect.poll(() => relay.isOpen).toBe(true);
  });

  it('reports its end after a crash', async () => {
    const { api, controller, stateDirectory } = await startHeldDoor();
    const crashedDirectory = await createStateDirectory();
    await cp(stateDirectory, crashedDirectory, {
      recursive: true,
      filter: (path) => !path.endsWith('.probe'),
    });
    api.startOutage();
    await controller.stop();
    api.rules.holdIntervals = [];
    api.endOutage();

    await startTestController(api, { stateDirectory: crashedDirectory });

    await expect.poll(() => api.holdEvents.at(-1).method).toBe('hold_end');
  });

  it('releases nothing while its start cannot be journaled', async () => {
    const api = await MockApi.start();
    const { relay } = await startOnlineController(api);
    const fileHandle = await getFileHandlePrototype();
    vi.spyOn(fileHandle, 'datasync').mockRejectedValue(new Error('EIO'));
    const syncFile = vi.spyOn(fileHandle, 'sync').mockRejectedValue(new Error('EIO'));

    api.announceRules({ holdIntervals: [{ startMs: 0, endMs: Date.now() + HOUR_MS }] });

    await expect.poll(() => syncFile.mock.calls.length).toBeGreaterThan(3);
    expect(relay.pulseCount).toBe(0);
  });
});
