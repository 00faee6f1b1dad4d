import { randomBytes, randomUUID } from 'node:crypto';
import { readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { decodeBeacon } from '@foyer/ble-protocol/advertisement';
import { answerChallenge, submitProof } from '@foyer/ble-protocol/exchange';
import { describe, expect, it, vi } from 'vitest';
import { issueCredential, PHONE_SECRET_KEY, presentCredential } from './support/ble-credentials';
import { restartOffline, startBleDoor } from './support/ble-door';
import { getFileHandlePrototype } from './support/file-handle-prototype';

async function readJournalEntries({ stateDirectory }) {
  const content = await readFile(join(stateDirectory, 'journal.jsonl'), 'utf8');
  return content.trim().split('\n').slice(1);
}

function shiftBoardClock(offsetMs) {
  const getSystemTimeMs = Date.now;
  vi.spyOn(Date, 'now').mockImplementation(() => getSystemTimeMs() + offsetMs);
}

it('advertises the beacon of its door', async () => {
  const { api, peripheral } = await startBleDoor();

  expect(decodeBeacon(peripheral.receiveAdvertisement())).toEqual(api.beacon);
});

describe('a valid credential', () => {
  it('pulses the relay after a restart without the API', async () => {
    const door = await startBleDoor();
    const { relay } = await restartOffline(door);

    const result = await presentCredential(door.peripheral, door.credential);

    expect([result, relay.pulseCount]).toEqual(['pulsed', 1]);
  });

  it('is told that the relay failed', async () => {
    const { peripheral, credential, relay } = await startBleDoor();
    relay.mode = 'fail';

    expect(await presentCredential(peripheral, credential)).toBe('not_pulsed');
  });

  it('opens nothing when the journal cannot be written', async () => {
    const { peripheral, credential, relay } = await startBleDoor();
    vi.spyOn(await getFileHandlePrototype(), 'datasync').mockRejectedValueOnce(new Error('EIO'));

    const result = await presentCredential(peripheral, credential);

    expect([result, relay.pulseCount]).toEqual(['not_pulsed', 0]);
  });

  it('opens the door when it is newer than its grant’s revocation', async () => {
    const { api, peripheral } = await startBleDoor();
    const grantId = randomUUID();
    await api.revokeGrant({ grantId, serialNumber: 4 });
    const credential = await issueCredential(api.doorId, { grantId, serialNumber: 5 });

    expect(await presentCredential(peripheral, credential)).toBe('pulsed');
  });
});

describe('a denied credential', () => {
  const grantId = randomUUID();

  it.each([
    ['expired', { expiresAtMs: Date.now() - 1000 }],
    ['wrong_door', { doorId: randomUUID() }],
    ['revoked', { grantId, serialNumber: 4 }],
  ])('opens nothing and is reported as %s', async (denialCode, claims) => {
    const { api, peripheral, relay } = await startBleDoor();
    await api.revokeGrant({ grantId, serialNumber: 4 });

    const result = await presentCredential(peripheral, await issueCredential(api.doorId, claims));

    expect([result, relay.pulseCount]).toEqual([denialCode, 0]);
    await expect.poll(() => api.bleAttempts).toMatchObject([{ denialCode }]);
  });

  it('is journaled once when it is presented repeatedly', async () => {
    const door = await startBleDoor();
    await restartOffline(door);
    const credential = await issueCredential(door.api.doorId, { expiresAtMs: 0 });

    for (let count = 0; count < 3; count += 1) await presentCredential(door.peripheral, credential);

    expect(await readJournalEntries(door)).toHaveLength(1);
  });

  it('is denied after a heartbeat when the revocation’s message was lost', async () => {
    const { api, peripheral } = await startBleDoor();

    await api.revokeGrant({ grantId, serialNumber: 1 }, { isMessageLost: true });

    const credential = await issueCredential(api.doorId, { grantId });
    expect(await presentCredential(peripheral, credential)).toBe('revoked');
  });

  it('stays revoked after a restart without the API', async () => {
    const door = await startBleDoor();
    await door.api.revokeGrant({ grantId, serialNumber: 1 });

    await restartOffline(door);

    const credential = await issueCredential(door.api.doorId, { grantId });
    expect(await presentCredential(door.peripheral, credential)).toBe('revoked');
  });
});

describe('an unauthenticated client', () => {
  it.each([
    ['a tampered credential', (bytes) => [bytes.with(40, bytes[40] ^ 1), PHONE_SECRET_KEY]],
    ['a copied credential without its key', (bytes) => [bytes, randomBytes(32)]],
    ['random bytes', () => [randomBytes(100), PHONE_SECRET_KEY]],
  ])('neither opens the door nor writes the journal with %s', async (_name, createArguments) => {
    const door = await startBleDoor();

    const result = await presentCredential(door.peripheral, ...createArguments(door.credential));

    expect([result, door.relay.pulseCount]).toEqual(['unauthenticated', 0]);
    expect(await readJournalEntries(door)).toEqual([]);
  });

  it('cannot replay a recorded exchange on a new connection', async () => {
    const { peripheral, credential, relay } = await startBleDoor();
    const [phone, replayer] = [peripheral.openConnection(), peripheral.openConnection()];
    const proof = await answerChallenge(phone, credential, PHONE_SECRET_KEY);
    await submitProof(phone, proof);

    await replayer.writeCharacteristic('credential', credential);
    await replayer.readCharacteristic('nonce');
    const result = await submitProof(replayer, proof);

    expect([result, relay.pulseCount]).toEqual(['unauthenticated', 1]);
  });

  it('cannot repeat a proof on the same connection', async () => {
    const { peripheral, credential, relay } = await startBleDoor();
    const phone = peripheral.openConnection();
    const proof = await answerChallenge(phone, credential, PHONE_SECRET_KEY);

    await Promise.all([submitProof(phone, proof), submitProof(phone, proof)]);

    expect(relay.pulseCount).toBe(1);
  });

  it('cannot deliver a proof 5 seconds after its nonce', async () => {
    const { peripheral, credential } = await startBleDoor();
    const phone = peripheral.openConnection();
    const proof = await answerChallenge(phone, credential, PHONE_SECRET_KEY);

    vi.spyOn(performance, 'now').mockReturnValue(performance.now() + 5000);

    expect(await submitProof(phone, proof)).toBe('unauthenticated');
  });
});

describe('the board’s clock', () => {
  it('denies credentials when it restarts behind the saved server time', async () => {
    const door = await startBleDoor();
    shiftBoardClock(-600_000);
    const { relay } = await restartOffline(door);

    const result = await presentCredential(door.peripheral, door.credential);

    expect([result, relay.pulseCount]).toEqual(['clock_behind', 0]);
  });

  it('is ignored once the server time is known', async () => {
    const { peripheral, credential } = await startBleDoor();

    shiftBoardClock(-86_400_000);

    expect(await presentCredential(peripheral, credential)).toBe('pulsed');
  });

  it('is corrected in the attempts that it dated', async () => {
    const door = await startBleDoor();
    await restartOffline(door);
    await presentCredential(door.peripheral, door.credential);

    door.api.clockOffsetMs = Date.parse('2040-06-15T12:00:00Z') - Date.now();
    door.api.handshakeFailureCount = 0;

    await expect.poll(() => door.api.bleAttempts[0]?.at).toMatch(/^2040-06-15/);
  });
});

describe('an unpaired controller', () => {
  it('stops advertising and refuses an exchange in progress', async () => {
    const { api, controller, peripheral, credential, relay } = await startBleDoor();
    const phone = peripheral.openConnection();
    api.revokeToken();
    await Promise.allSettled([controller.waitUntilStopped()]);

    await presentCredential({ openConnection: () => phone }, credential);

    expect([peripheral.receiveAdvertisement(), relay.pulseCount]).toEqual([null, 0]);
  });

  it('does not use the configuration of its previous pairing', async () => {
    const door = await startBleDoor();
    await rm(join(door.stateDirectory, 'pairing.json'));

    await restartOffline(door);

    expect(door.peripheral.receiveAdvertisement()).toBeNull();
  });
});
