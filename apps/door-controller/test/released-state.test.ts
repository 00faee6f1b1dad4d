import { cp } from 'node:fs/promises';
import { join } from 'node:path';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { issueCredential, presentCredential } from './support/ble-credentials';
import { InMemoryPeripheral } from './support/in-memory-peripheral';
import { MockApi } from './support/mock-api';
import { createStateDirectory } from './support/state-directory';
import { startTestController } from './support/test-controller';

// Written by releases 0.1.0 and 0.3.0. These files never change.
const STATE_1 = join(import.meta.dirname, 'fixtures/state-1');
const STATE_1_WITH_RULES = join(import.meta.dirname, 'fixtures/state-1-with-rules');
const DOOR_ID = '00000000-0000-4000-8000-00000000000b';
const REVOKED_GRANT_ID = '00000000-0000-4000-8000-00000000000a';
const EXEMPT_MEMBERSHIP_ID = '00000000-0000-4000-8000-00000000000c';
const TIME_DURING_CLOSURE = '2027-02-01T12:00:00Z';

async function startFromFixture(fixtureDirectory: string, api: MockApi) {
  const stateDirectory = await createStateDirectory();
  await cp(fixtureDirectory, stateDirectory, { recursive: true });
  api.token = 'controller-token';
  const peripheral = new InMemoryPeripheral();
  await startTestController(api, { stateDirectory, peripheral, pairingCode: undefined });
  return peripheral;
}

async function startOfflineFromFixture(fixtureDirectory: string, time = '2027-01-08T12:00:00Z') {
  vi.setSystemTime(time);
  onTestFinished(() => void vi.useRealTimers());
  const api = await MockApi.start();
  api.handshakeFailureCount = Number.POSITIVE_INFINITY;
  return startFromFixture(fixtureDirectory, api);
}

describe('a controller with state of format 1', () => {
  it('reports the journaled command under its saved pairing', async () => {
    const api = await MockApi.start();

    await startFromFixture(STATE_1, api);

    await expect
      .poll(() => api.reports)
      .toEqual([{ eventId: '64ffab64-40d4-4d30-8d11-aefb6664ad91', relayStatus: 'pulsed' }]);
  });

  it('reports the journaled BLE attempt', async () => {
    const api = await MockApi.start();

    await startFromFixture(STATE_1, api);

    await expect
      .poll(() => api.bleAttempts)
      .toEqual([
        {
          eventId: '2e0b38b4-1b29-42be-af20-687d418f2fb5',
          doorId: DOOR_ID,
          membershipId: 'fa35cea0-4ea7-4c8b-8995-bf076cc0d0d5',
          denialCode: null,
          relayStatus: 'pulsed',
          at: '2027-01-08T03:34:36.297Z',
        },
      ]);
  });

  it('verifies a credential offline with the saved issuer key', async () => {
    const peripheral = await startOfflineFromFixture(STATE_1);

    expect(await presentCredential(peripheral, await issueCredential(DOOR_ID))).toBe('pulsed');
  });

  it('applies the saved revocation offline', async () => {
    const peripheral = await startOfflineFromFixture(STATE_1);
    const credential = await issueCredential(DOOR_ID, { grantId: REVOKED_GRANT_ID });

    expect(await presentCredential(peripheral, credential)).toBe('revoked');
  });
});

describe('a controller with state of format 1 that has rules, a hold and a movement', () => {
  it('reports the journaled hold', async () => {
    const api = await MockApi.start();

    await startFromFixture(STATE_1_WITH_RULES, api);

    await expect
      .poll(() => api.holdEvents)
      .toMatchObject([
        { method: 'hold_start', relayStatus: 'pulsed', at: '2027-01-08T13:21:14.644Z' },
        { method: 'hold_end', at: '2027-01-08T13:21:15.000Z' },
      ]);
  });

  it('reports the journaled movement', async () => {
    const api = await MockApi.start();

    await startFromFixture(STATE_1_WITH_RULES, api);

    await expect
      .poll(() => api.movements)
      .toEqual([{ releaseEventId: '599de856-7868-49c6-9a69-de24179b4c16', movement: 'opened' }]);
  });

  it('applies the saved closure offline', async () => {
    const peripheral = await startOfflineFromFixture(STATE_1_WITH_RULES, TIME_DURING_CLOSURE);

    expect(await presentCredential(peripheral, await issueCredential(DOOR_ID))).toBe('door_closed');
  });

  it('applies the saved exemption offline', async () => {
    const peripheral = await startOfflineFromFixture(STATE_1_WITH_RULES, TIME_DURING_CLOSURE);
    const credential = await issueCredential(DOOR_ID, { membershipId: EXEMPT_MEMBERSHIP_ID });

    expect(await presentCredential(peripheral, credential)).toBe('pulsed');
  });
});
