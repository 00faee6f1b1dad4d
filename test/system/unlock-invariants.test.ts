import { randomUUID } from 'node:crypto';
import { setTimeout as waitForDuration } from 'node:timers/promises';
import { ControllerSockets } from '@foyer/api/access/door-controllers/controller-sockets';
import { issueKey, unlockWithKey } from '@foyer/api/test/key-factories';
import { setUpTestApi } from '@foyer/api/test/set-up-test-api';
import { startTestApi } from '@foyer/api/test/test-api';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { createControlledDoor } from './support/controlled-door';

const api = await setUpTestApi();

describe('no pulse without an access event', () => {
  it('commits the event as unconfirmed before the relay is pulsed', async () => {
    const door = await createControlledDoor(api);
    let eventsAtPulse = [];
    vi.spyOn(door.relay, 'sendPulse').mockImplementation(async () => {
      eventsAtPulse = await door.listEvents();
    });

    await door.requestUnlock();

    expect(eventsAtPulse).toMatchObject([{ result: 'granted', relayStatus: 'unconfirmed' }]);
  });

  it('pulses nothing when the event cannot be stored', async () => {
    const door = await createControlledDoor(api);
    await api.runQuery(`alter table access_events add check (door_id <> '${door.id}')`);

    const response = await door.requestUnlock();
    await door.stopController();

    expect(response.status).toBe(500);
    expect(door.relay.pulseCount).toBe(0);
  });

  it('records a denial and pulses nothing', async () => {
    const door = await createControlledDoor(api, { audience: 'managers' });

    await door.requestUnlock();
    await door.stopController();

    expect(await door.listEvents()).toMatchObject([
      { result: 'denied', relayStatus: 'not_pulsed' },
    ]);
    expect(door.relay.pulseCount).toBe(0);
  });

  it('records one pulsed event per pulse under concurrent unlocks', async () => {
    const door = await createControlledDoor(api);

    await Promise.all(Array.from({ length: 5 }, () => door.requestUnlock()));

    expect(await door.listEvents()).toMatchObject(Array(5).fill({ relayStatus: 'pulsed' }));
    expect(door.relay.pulseCount).toBe(5);
  });

  it('pulses once for a repeated requestId', async () => {
    const door = await createControlledDoor(api);
    const requestId = randomUUID();

    await Promise.all([door.requestUnlock(requestId), door.requestUnlock(requestId)]);

    expect(door.relay.pulseCount).toBe(1);
  });

  it('drops a command that is delivered again after a restart', async () => {
    const door = await createControlledDoor(api);
    const { body: event } = await door.requestUnlock();
    await door.restartController();

    api.app.get(ControllerSockets).sendUnlockCommand(await door.getSocketId(), {
      eventId: event.id,
      expiresAt: new Date(Date.now() + 60_000).toISOString(),
    });

    await expect.poll(() => door.logMessages).toContain('Repeated command dropped');
    expect(door.relay.pulseCount).toBe(1);
  });
});

describe('no success without a confirmed pulse', () => {
  it('succeeds once the relay has pulsed', async () => {
    const door = await createControlledDoor(api);

    const response = await door.requestUnlock();

    expect(response).toMatchObject({ ok: true, body: { relayStatus: 'pulsed' } });
    expect(door.relay.pulseCount).toBe(1);
  });

  it.each([
    ['fail', 'not_pulsed'],
    ['stall', 'unconfirmed'],
  ] as const)('fails when the relay %ss, and records %s', async (mode, relayStatus) => {
    const door = await createControlledDoor(api);
    door.relay.mode = mode;

    const response = await door.requestUnlock();

    expect(response).toMatchObject({ status: 503, body: { reason: 'Door did not respond' } });
    await expect.poll(door.listEvents).toMatchObject([{ result: 'granted', relayStatus }]);
  });

  it('fails when the report of a pulse does not arrive', async () => {
    const door = await createControlledDoor(api);
    door.proxy.link.pauseToServer();

    const response = await door.requestUnlock();

    expect(response).toMatchObject({ status: 503, body: { code: 'door_timeout' } });
  });

  it('fails without a command when the controller is known to be offline', async () => {
    const door = await createControlledDoor(api);
    await door.disconnectController();

    const response = await door.requestUnlock();

    expect(response).toMatchObject({ status: 503, body: { code: 'door_offline' } });
    expect(await door.listEvents()).toMatchObject([{ relayStatus: 'not_pulsed' }]);
  });
});

describe('no door opens late', () => {
  it('does not queue an unlock for an offline controller', async () => {
    const door = await createControlledDoor(api);
    await door.disconnectController();
    await door.requestUnlock();

    await door.reconnectController();
    await door.stopController();

    expect(door.relay.pulseCount).toBe(0);
  });

  it('drops a command that the network delayed past its expiry', async () => {
    const door = await createControlledDoor(api);
    door.proxy.link.pauseToClient();
    await door.requestUnlock();

    door.proxy.link.resumeToClient();

    await expect.poll(() => door.logMessages).toContain('Expired command dropped');
    expect(door.relay.pulseCount).toBe(0);
  });

  it('drops a command that the database delayed past its expiry', async () => {
    const door = await createControlledDoor(api);
    const lockHolder = await api.database.pool.connect();
    onTestFinished(() => lockHolder.release(true));
    await lockHolder.query('begin; lock table access_events in share mode');
    const pendingUnlock = door.requestUnlock();
    await expect.poll(listStatementsBlockedPastExpiry).toHaveLength(1);

    await lockHolder.query('commit');
    await pendingUnlock;

    await expect.poll(() => door.logMessages).toContain('Expired command dropped');
    expect(door.relay.pulseCount).toBe(0);
  });

  function listStatementsBlockedPastExpiry() {
    return api.runQuery(`
      select pid from pg_stat_activity
      where datname = current_database()
        and wait_event_type = 'Lock'
        and query_start < now() - interval '3 seconds'`);
  }
});

describe('starting, restarting and reconnecting never pulse', () => {
  it('pulses nothing on the first start', async () => {
    const door = await createControlledDoor(api);

    await door.stopController();

    expect(door.relay.pulseCount).toBe(0);
  });

  it('does not retry a failed command after a controller restart', async () => {
    const door = await createControlledDoor(api);
    door.relay.mode = 'fail';
    await door.requestUnlock();
    door.relay.mode = 'succeed';

    await door.restartController();
    await door.stopController();

    expect(door.relay.pulseCount).toBe(0);
  });

  it('does not repeat a pulse after a reconnect', async () => {
    const door = await createControlledDoor(api);
    await door.requestUnlock();

    await door.reconnectController();
    await door.stopController();

    expect(door.relay.pulseCount).toBe(1);
  });

  it('does not repeat a pulse when its API process is replaced', async () => {
    const door = await createControlledDoor(api);
    const oldApi = await startTestApi(api.config.DATABASE_URL);
    door.proxy.serverUrl = oldApi.url;
    await door.reconnectController();
    await door.requestUnlock();

    await oldApi.stop();
    door.proxy.serverUrl = api.url;
    await door.reconnectController();
    await door.stopController();

    expect(door.relay.pulseCount).toBe(1);
  });

  it("leaves the relock to the relay's own 5 s timer", async () => {
    const door = await createControlledDoor(api);

    await door.requestUnlock();

    expect(door.relay.pulses).toMatchObject([{ durationMs: 5000 }]);
  });
});

it('opens for a resident while one guest link sends 60 requests to a slow relay', async () => {
  const door = await createControlledDoor(api);
  const sendPulse = door.relay.sendPulse.bind(door.relay);
  door.relay.sendPulse = (pulse) => waitForDuration(100).then(() => sendPulse(pulse));
  const key = await issueKey(door.resident, [door]);
  const guestResponses = Array.from({ length: 60 }, async () => await unlockWithKey(key, door));
  await Promise.race(guestResponses);

  const response = await door.requestUnlock();

  await Promise.all(guestResponses);
  expect(response.body.relayStatus).toBe('pulsed');
});
