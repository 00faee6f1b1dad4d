import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, it } from 'vitest';
import { waitForCallLink } from '../../intercom/visits/call-fixture';
import { createResident, createTestCommunity } from '../../support/factories';
import { createOnlineDoor, tapDoor } from '../../support/fake-door-controller';
import { createPersonalPin, issueKey, issuePass, unlockWithKey } from '../../support/key-factories';
import { setUpTestApi } from '../../support/set-up-test-api';
import { connectKiosk, createPairedKiosk, placeCall } from '../../support/test-kiosks';

const api = await setUpTestApi({ environment: { DATABASE_POOL_SIZE: '2' } });
const community = await createTestCommunity(api);
const resident = await createResident(community);
const { door, controller } = await createOnlineDoor(community);
const kiosk = await createPairedKiosk(community.manager, door);
const key = await issueKey(resident, [door]);
const singleUseKey = await issueKey(resident, [door], { singleUse: true });
const pass = await issuePass(community.manager, [door]);
const personalPin = await createPersonalPin(community, resident);
const calledResident = await createResident(community);

describe('while the general pool is exhausted', () => {
  beforeAll(async () => {
    const clients = [await api.database.pool.connect(), await api.database.pool.connect()];
    return () => {
      for (const client of clients) client.release();
    };
  });

  it('a controller’s heartbeat is stored', async () => {
    expect(await controller.sendHeartbeat()).toMatchObject({ ok: true });
  });

  it('a kiosk connects', async () => {
    expect((await connectKiosk(kiosk)).connected).toBe(true);
  });

  it('a tap opens the door', async () => {
    expect((await tapDoor(resident, door)).status).toBe(200);
  });

  it('a tap’s outcome is read', async () => {
    const requestId = randomUUID();
    await tapDoor(resident, door, requestId);

    expect((await resident.get(`${community.path}/unlocks/${requestId}`)).status).toBe(200);
  });

  it('a key’s page is read', async () => {
    expect((await key.holder.get('/key')).status).toBe(200);
  });

  it.each([
    ['key', key],
    ['single-use key', singleUseKey],
    ['pass', pass],
  ])('the link of a %s opens the door', async (_kind, linkedKey) => {
    expect((await unlockWithKey(linkedKey, door)).status).toBe(200);
  });

  it.each([
    ['key', key.pin],
    ['pass', pass.pin],
    ['resident', personalPin],
  ])('the PIN of a %s opens the door', async (_kind, pin) => {
    expect((await kiosk.post('/kiosk/unlock', { pin, requestId: randomUUID() })).ok).toBe(true);
  });

  it('a call’s link opens the door', async () => {
    await placeCall(kiosk, calledResident.unit.id, null).expect(201);
    const link = await waitForCallLink(api, calledResident.email);

    expect((await link.post('/call/unlock', { requestId: randomUUID() })).ok).toBe(true);
  });

  it('the health check passes', async () => {
    expect((await api.anonymous.get('/health')).status).toBe(200);
  });

  it('a call is placed and answered', async () => {
    const { visitId } = (await placeCall(kiosk, resident.unit.id, null).expect(201)).body;

    expect((await resident.post(`${community.path}/visits/${visitId}/answer`)).ok).toBe(true);
  });
});
