import { getBackoffDelayMs } from '@foyer/contracts/backoff';
import { describe, expect, it } from 'vitest';
import { version } from '../package.json';
import { API_BACKOFF } from '../src/api/api-backoff';
import { MockApi } from './support/mock-api';
import {
  forceReconnect,
  startOnlineController,
  startTestController,
  waitForReport,
} from './support/test-controller';

it('reports the version in package.json', async () => {
  const api = await MockApi.start();

  await startOnlineController(api);

  expect(api.heartbeats[0].version).toBe(version);
});

describe('reconnection', () => {
  it('reconnects after a server-side disconnect', async () => {
    const api = await MockApi.start();
    await startOnlineController(api);

    api.disconnectSockets();

    await expect.poll(() => api.connectionCount).toBe(2);
  });

  it('reconnects after the transport closes', async () => {
    const api = await MockApi.start();
    await startOnlineController(api);

    api.closeTransports();

    await expect.poll(() => api.connectionCount).toBe(2);
  });

  it('retries a handshake that failed for a reason other than the token', async () => {
    const api = await MockApi.start();
    api.handshakeFailureCount = 2;

    await startOnlineController(api);

    expect(api.connectionCount).toBe(1);
  });

  it('waits at most 5 s between attempts, however long the outage', () => {
    expect(getBackoffDelayMs(API_BACKOFF, 100_000)).toBeLessThanOrEqual(5000);
  });

  it('stops while the API keeps refusing the handshake', async () => {
    const api = await MockApi.start();
    api.handshakeFailureCount = 1000;
    const { controller } = await startTestController(api);
    await expect.poll(() => api.handshakeFailureCount).toBeLessThan(1000);

    await controller.stop();

    await expect(controller.waitUntilStopped()).resolves.toBeUndefined();
  });
});

describe('reports', () => {
  it('repeats an unacknowledged report after a reconnect', async () => {
    const api = await MockApi.start();
    const { controller } = await startOnlineController(api);
    api.isFailingReports = true;
    const report = await waitForReport(api, api.sendCommand());

    await forceReconnect(api, controller);

    expect(api.reports.slice(0, 2)).toEqual([report, report]);
  });

  it('repeats an unacknowledged report on the same connection', async () => {
    const api = await MockApi.start();
    await startOnlineController(api);
    api.isFailingReports = true;

    const report = await waitForReport(api, api.sendCommand());

    await expect.poll(() => api.reports.slice(0, 2)).toEqual([report, report]);
    expect(api.connectionCount).toBe(1);
  });

  it('does not repeat an acknowledged report', async () => {
    const api = await MockApi.start();
    const { controller } = await startOnlineController(api);
    const report = await waitForReport(api, api.sendCommand());

    await forceReconnect(api, controller);

    expect(api.reports).toEqual([report]);
  });

  it('withholds reportedThrough while a report is unacknowledged', async () => {
    const api = await MockApi.start();
    const { controller } = await startOnlineController(api);
    api.isFailingReports = true;
    await waitForReport(api, api.sendCommand());

    await forceReconnect(api, controller);

    expect(api.heartbeats.at(-1)).toMatchObject({ reportedThrough: null });
  });

  it('sends reportedThrough once the whole journal is acknowledged', async () => {
    const api = await MockApi.start();
    const { controller } = await startOnlineController(api);
    api.isFailingReports = true;
    await waitForReport(api, api.sendCommand());
    api.isFailingReports = false;

    await forceReconnect(api, controller);

    expect(api.heartbeats.slice(-2)).toMatchObject([
      { reportedThrough: null },
      { reportedThrough: expect.any(String) },
    ]);
  });
});
