import { describe, expect, it, vi } from 'vitest';
import { issueCredential, presentCredential } from './support/ble-credentials';
import { InMemoryPeripheral } from './support/in-memory-peripheral';
import { MockApi } from './support/mock-api';
import { advanceMonotonicTime } from './support/monotonic-time';
import { startOnlineController, waitForReport } from './support/test-controller';

function waitForSensorState(api, expectedState) {
  return expect.poll(() => api.heartbeats.at(-1).sensorState).toBe(expectedState);
}

async function startClosedDoor() {
  const api = await MockApi.start();
  api.rules.hasSensor = true;
  const peripheral = new InMemoryPeripheral();
  const door = await startOnlineController(api, { peripheral });
  await waitForSensorState(api, 'closed');
  return { api, peripheral, ...door };
}

function releaseDoor(api) {
  return waitForReport(api, api.sendCommand({ ...api.createCommand(), pulseDurationMs: 30_000 }));
}

describe('the sensor’s state', () => {
  it('is open when the contact opens', async () => {
    const { api, relay } = await startClosedDoor();

    relay.isInputClosed = false;

    await waitForSensorState(api, 'open');
  });

  it('is unknown when the input cannot be read', async () => {
    const { api, relay } = await startClosedDoor();

    relay.readError = new Error('ETIMEDOUT');

    await waitForSensorState(api, 'unknown');
  });
});

describe('the movement after a release', () => {
  it('is "opened" when the door opens', async () => {
    const { api, relay } = await startClosedDoor();
    const { eventId } = await releaseDoor(api);

    relay.isInputClosed = false;

    await expect
      .poll(() => api.movements)
      .toEqual([{ releaseEventId: eventId, movement: 'opened' }]);
  });

  it('is "stayed_closed" when the release runs out', async () => {
    const { api } = await startClosedDoor();
    await releaseDoor(api);

    advanceMonotonicTime(33_000);

    await expect.poll(() => api.movements).toMatchObject([{ movement: 'stayed_closed' }]);
  });

  it('is "already_open" at a propped door', async () => {
    const { api, relay } = await startClosedDoor();
    relay.isInputClosed = false;
    await waitForSensorState(api, 'open');

    await releaseDoor(api);

    await expect.poll(() => api.movements).toMatchObject([{ movement: 'already_open' }]);
  });

  it('is reported after the outage in which a phone opened the door', async () => {
    const { api, relay, peripheral } = await startClosedDoor();
    api.startOutage();
    await presentCredential(peripheral, await issueCredential(api.doorId));
    const readInput = vi.spyOn(relay, 'readInput').mockResolvedValueOnce(false);
    await expect.poll(() => readInput).toHaveBeenCalled();

    api.endOutage();

    await expect.poll(() => api.movements).toHaveLength(1);
    expect(api.movements).toEqual([
      { releaseEventId: api.bleAttempts[0].eventId, movement: 'opened' },
    ]);
  });
});
