import { cp, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { describe, expect, it, vi } from 'vitest';
import type { ControllerHandle } from '../src/start-controller';
import { getFileHandlePrototype } from './support/file-handle-prototype';
import { MockApi } from './support/mock-api';
import { createStateDirectory } from './support/state-directory';
import { forceReconnect, startOnlineController, waitForReport } from './support/test-controller';

const DAY_MS = 86_400_000;
const readMonotonicClock = performance.now.bind(performance);

function advanceMonotonicClock(offsetMs: number) {
  vi.spyOn(performance, 'now').mockImplementation(() => readMonotonicClock() + offsetMs);
}

/** The disconnect packet follows every command sent so far, and stop() waits for their pulses. */
async function drainCommands(api: MockApi, controller: ControllerHandle) {
  await forceReconnect(api, controller);
  await controller.stop();
}

describe('a command', () => {
  it('pulses the relay for 5 s', async () => {
    const api = await MockApi.start();
    const { relay } = await startOnlineController(api);

    await waitForReport(api, api.sendCommand());

    expect(relay.pulses).toMatchObject([{ durationMs: 5000 }]);
  });

  it('is in the journal file before the relay is pulsed', async () => {
    const api = await MockApi.start();
    const { relay, stateDirectory } = await startOnlineController(api);
    let journalAtPulse = '';
    vi.spyOn(relay, 'sendPulse').mockImplementation(async () => {
      journalAtPulse = await readFile(join(stateDirectory, 'journal.jsonl'), 'utf8');
    });

    const command = api.sendCommand();
    await waitForReport(api, command);

    expect(journalAtPulse).toContain(command.eventId);
  });

  it('pulses nothing when the fsync of its journal entry fails', async () => {
    const api = await MockApi.start();
    const { relay } = await startOnlineController(api);
    vi.spyOn(await getFileHandlePrototype(), 'datasync').mockRejectedValue(new Error('EIO'));

    const report = await waitForReport(api, api.sendCommand());

    expect(report?.relayStatus).toBe('not_pulsed');
    expect(relay.pulseCount).toBe(0);
  });

  it("is executed when it arrives before the first heartbeat's reply", async () => {
    const api = await MockApi.start();
    const command = api.createCommand();
    api.beforeHeartbeatReply = vi.fn().mockImplementationOnce(() => api.sendCommand(command));

    await startOnlineController(api);

    expect(await waitForReport(api, command)).toMatchObject({ relayStatus: 'pulsed' });
  });

  it("is dropped when its connection ends before the first heartbeat's reply", async () => {
    const api = await MockApi.start();
    api.beforeHeartbeatReply = vi.fn().mockImplementationOnce(() => {
      api.sendCommand();
      api.disconnectSockets();
    });

    const { controller, relay } = await startOnlineController(api);
    await controller.stop();

    expect(relay.pulseCount).toBe(0);
  });

  it('is dropped when it is malformed', async () => {
    const api = await MockApi.start();
    const { controller, relay } = await startOnlineController(api);

    api.sendCommand({ ...api.createCommand(), expiresAt: 'never' });
    await drainCommands(api, controller);

    expect(relay.pulseCount).toBe(0);
  });

  it('is finished and reported when the controller stops during its pulse', async () => {
    const api = await MockApi.start();
    const { controller, relay } = await startOnlineController(api);
    relay.once('release', () => controller.stop());

    const report = await waitForReport(api, api.sendCommand());

    expect(report?.relayStatus).toBe('pulsed');
  });

  it('is reported as unconfirmed after a crash before the relay answered', async () => {
    const api = await MockApi.start();
    const { controller, relay, stateDirectory } = await startOnlineController(api);
    const snapshotDirectory = await createStateDirectory();
    vi.spyOn(relay, 'sendPulse').mockImplementation(() =>
      cp(stateDirectory, snapshotDirectory, { recursive: true }),
    );
    const { eventId } = api.sendCommand();
    await waitForReport(api, { eventId });
    await controller.stop();

    const restartedController = await startOnlineController(api, {
      stateDirectory: snapshotDirectory,
    });

    expect(api.reports.at(-1)).toEqual({ eventId, relayStatus: 'unconfirmed' });
    expect(restartedController.relay.pulseCount).toBe(0);
  });
});

describe('expiry', () => {
  it("executes a current command although the board's clock is a day ahead", async () => {
    const api = await MockApi.start();
    api.clockOffsetMs = -DAY_MS;
    await startOnlineController(api);

    const report = await waitForReport(api, api.sendCommand());

    expect(report?.relayStatus).toBe('pulsed');
  });

  it("drops an expired command although the board's clock is a day behind", async () => {
    const api = await MockApi.start();
    api.clockOffsetMs = DAY_MS;
    const { controller, relay } = await startOnlineController(api);

    api.sendCommand(api.createCommand({ lifetimeMs: -100 }));
    await drainCommands(api, controller);

    expect(relay.pulseCount).toBe(0);
  });

  it("drops a command that expired while it and the heartbeat's reply were in transit", async () => {
    const api = await MockApi.start();
    api.beforeHeartbeatReply = vi.fn().mockImplementationOnce(() => {
      api.sendCommand(api.createCommand({ lifetimeMs: 3000 }));
      advanceMonotonicClock(4000);
    });

    const { controller, relay } = await startOnlineController(api);
    await controller.stop();

    expect(relay.pulseCount).toBe(0);
  });

  it('pulses nothing when the command expires during the journal write', async () => {
    const api = await MockApi.start();
    const { relay } = await startOnlineController(api);
    vi.spyOn(await getFileHandlePrototype(), 'datasync').mockImplementationOnce(async () =>
      advanceMonotonicClock(31_000),
    );

    const command = api.sendCommand(api.createCommand({ lifetimeMs: 30_000 }));
    const report = await waitForReport(api, command);

    expect(report?.relayStatus).toBe('not_pulsed');
    expect(relay.pulseCount).toBe(0);
  });
});

describe('a repeated command', () => {
  it('is dropped while the first is in progress', async () => {
    const api = await MockApi.start();
    const { controller, relay } = await startOnlineController(api);

    const command = api.sendCommand();
    api.sendCommand(command);
    await drainCommands(api, controller);

    expect(relay.pulseCount).toBe(1);
  });

  it('is dropped after its acknowledgement and a restart', async () => {
    const api = await MockApi.start();
    const { controller, stateDirectory } = await startOnlineController(api);
    const command = api.sendCommand();
    await waitForReport(api, command);
    await drainCommands(api, controller);
    const restartedController = await startOnlineController(api, { stateDirectory });

    api.sendCommand(command);
    await drainCommands(api, restartedController.controller);

    expect(restartedController.relay.pulseCount).toBe(0);
  });
});

describe('a command’s pulseDurationMs', () => {
  it('sets the relay’s timer', async () => {
    const api = await MockApi.start();
    const { relay } = await startOnlineController(api);

    await waitForReport(api, api.sendCommand({ ...api.createCommand(), pulseDurationMs: 200 }));

    expect(relay.pulses).toMatchObject([{ durationMs: 200 }]);
  });
});

describe('a command that was sent ahead of the sampled server time', () => {
  const STEP_MS = 300_000;

  function createSteppedCommand(api) {
    const sentAt = new Date(Date.now() + STEP_MS).toISOString();
    const expiresAt = new Date(Date.now() + STEP_MS + 30_000).toISOString();
    return { ...api.createCommand(), sentAt, expiresAt };
  }

  it('pulses once a new sample shows that it is current', async () => {
    const api = await MockApi.start();
    await startOnlineController(api);
    api.clockOffsetMs = STEP_MS;

    const report = await waitForReport(api, api.sendCommand(createSteppedCommand(api)));

    expect(report?.relayStatus).toBe('pulsed');
  });

  it.each([
    ['has expired', 2 * STEP_MS],
    ['came from another clock', 0],
  ])('is dropped when a new sample shows that it %s', async (_description, clockOffsetMs) => {
    const api = await MockApi.start();
    const { controller, relay } = await startOnlineController(api);
    api.clockOffsetMs = clockOffsetMs;

    api.sendCommand(createSteppedCommand(api));
    await api.changeRules({});
    await controller.stop();

    expect(relay.pulseCount).toBe(0);
  });
});
