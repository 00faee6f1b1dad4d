import { cp } from 'node:fs/promises';
import { join } from 'node:path';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { issueCredential, presentCredential } from './support/ble-credentials';
import { InMemoryPeripheral } from './support/in-memory-peripheral';
import { MockApi } from './support/mock-api';
import { createStateDirectory } from './support/state-directory';
import { startTestController } from './support/test-controller';

// Written by release 0.1.0. These files never change.
const FIXTURE_DIRECTORY = join(import.meta.dirname, 'fixtures/state-1');
const DOOR_ID = '00000000-0000-4000-8000-00000000000b';
const REVOKED_GRANT_ID = '00000000-0000-4000-8000-00000000000a';

async function startFromFixture(api: MockApi) {
  const stateDirectory = await createStateDirectory();
  await cp(FIXTURE_DIRECTORY, stateDirectory, { recursive: true });
  api.token = 'controller-token';
  const peripheral = new InMemoryPeripheral();
  await startTestController(api, { stateDirectory, peripheral, pairingCode: undefined });
  return peripheral;
}

async function startOfflineFromFixture() {
  vi.setSystemTime('2027-01-08T12:00:00Z');
  onTestFinished(() => void vi.useRealTimers());
  const api = await MockApi.start();
  api.handshakeFailureCount = Number.POSITIVE_INFINITY;
  return startFromFixture(api);
}

describe('a controller with state of format 1', () => {
  it('reports the journaled command under its saved pairing', async () => {
    const api = await MockApi.start();

    await startFromFixture(api);

    await expect
      .poll(() => api.reports)
      .toEqual([{ eventId: '64ffab64-40d4-4d30-8d11-aefb6664ad91', relayStatus: 'pulsed' }]);
  });

  it('reports the journaled BLE attempt', async () => {
    const api = await MockApi.start();

    await startFromFixture(api);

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
    const peripheral = await startOfflineFromFixture();

    expect(await presentCredential(peripheral, await issueCredential(DOOR_ID))).toBe('pulsed');
  });

  it('applies the saved revocation offline', async () => {
    const peripheral = await startOfflineFromFixture();
    const credential = await issueCredential(DOOR_ID, { grantId: REVOKED_GRANT_ID });

    expect(await presentCredential(peripheral, credential)).toBe('revoked');
  });
});
