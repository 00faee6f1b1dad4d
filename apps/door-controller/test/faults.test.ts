import { describe, expect, it, vi } from 'vitest';
import { RelayRefusedError } from '../src/relay/relay';
import { getFileHandlePrototype } from './support/file-handle-prototype';
import { MockApi } from './support/mock-api';
import { advanceMonotonicTime } from './support/monotonic-time';
import { startOnlineController } from './support/test-controller';

function waitForFault(api, expectedFault) {
  return expect.poll(() => api.heartbeats.at(-1).fault).toBe(expectedFault);
}

describe('the heartbeat', () => {
  it.each([
    ['relay_unresponsive', new Error('ETIMEDOUT')],
    ['relay_refusing', new RelayRefusedError('The relay rejected RELAY_PASSWORD')],
  ])('reports %s until a probe succeeds', async (expectedFault, error) => {
    const api = await MockApi.start();
    const { relay } = await startOnlineController(api);
    relay.mode = 'fail';
    relay.readError = error;

    api.sendCommand();

    await waitForFault(api, expectedFault);
    relay.readError = null;
    await waitForFault(api, null);
  });

  it('reports a relay that answers probes and fails two pulses, until a pulse succeeds', async () => {
    const api = await MockApi.start();
    const { relay } = await startOnlineController(api);
    relay.mode = 'fail';

    api.sendCommand();
    api.sendCommand();

    await waitForFault(api, 'relay_unresponsive');
    relay.mode = 'succeed';
    api.sendCommand();
    await waitForFault(api, null);
  });

  it('reports storage_failed until the journal can be written', async () => {
    const api = await MockApi.start();
    await startOnlineController(api);
    const fileHandle = await getFileHandlePrototype();
    vi.spyOn(fileHandle, 'datasync').mockRejectedValue(new Error('ENOSPC'));
    vi.spyOn(fileHandle, 'sync').mockRejectedValue(new Error('ENOSPC'));

    api.sendCommand();

    await waitForFault(api, 'storage_failed');
    vi.restoreAllMocks();
    await waitForFault(api, null);
  });

  it('reports slow_link while round trips take 3.2 seconds', async () => {
    const api = await MockApi.start();
    api.beforeHeartbeatReply = () => advanceMonotonicTime(3200);

    await startOnlineController(api);

    await waitForFault(api, 'slow_link');
    api.beforeHeartbeatReply = () => {};
    await waitForFault(api, null);
  });

  it('reports no fault after one slow round trip', async () => {
    const api = await MockApi.start();
    api.beforeHeartbeatReply = vi.fn().mockImplementationOnce(() => advanceMonotonicTime(3200));

    await startOnlineController(api);

    expect(api.heartbeats[1].fault).toBeNull();
  });
});
