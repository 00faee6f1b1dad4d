import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { mergeRevocations } from '../src/ble/revocations';
import { issueCredential, presentCredential } from './support/ble-credentials';
import { restartOffline, startBleDoor } from './support/ble-door';

describe('a lockdown after a restart without the API', () => {
  const managerId = randomUUID();

  it.each([
    ['locked_down', randomUUID()],
    ['pulsed', managerId],
  ])('answers %s according to the exemptions', async (expectedResult, membershipId) => {
    const door = await startBleDoor();
    const intervals = [{ startMs: 0, endMs: Number.MAX_SAFE_INTEGER }];
    await door.api.changeRules({
      restrictions: [{ code: 'locked_down', intervals, exemptMembershipIds: [managerId] }],
    });

    await restartOffline(door);

    const credential = await issueCredential(door.api.doorId, { membershipId });
    expect(await presentCredential(door.peripheral, credential)).toBe(expectedResult);
  });
});

it('applies the door’s release time to a BLE entry', async () => {
  const { api, peripheral, credential, relay } = await startBleDoor();
  await api.changeRules({ pulseDurationMs: 200 });

  await presentCredential(peripheral, credential);

  expect(relay.pulses).toMatchObject([{ durationMs: 200 }]);
});

describe('a revocation that the API no longer lists', () => {
  it('still applies after a restart', async () => {
    const door = await startBleDoor();
    const grantId = randomUUID();
    await door.api.revokeGrant({ grantId, serialNumber: 1 });

    await door.api.forgetRevocations();
    await restartOffline(door);

    const credential = await issueCredential(door.api.doorId, { grantId });
    expect(await presentCredential(door.peripheral, credential)).toBe('revoked');
  });

  it.each([
    [23, 1],
    [24, 0],
  ])('has, after %i hours, %i entries', (hours, expectedCount) => {
    const revocations = mergeRevocations([], [{ grantId: randomUUID(), serialNumber: 1 }], 0);

    expect(mergeRevocations(revocations, [], hours * 3_600_000)).toHaveLength(expectedCount);
  });
});
