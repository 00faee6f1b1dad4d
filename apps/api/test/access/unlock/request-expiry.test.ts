import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createResident, createTestCommunity } from '../../support/factories';
import { createOnlineDoor, tapDoor } from '../../support/fake-door-controller';
import { issueKey, unlockWithKey } from '../../support/key-factories';
import { setUpTestApi } from '../../support/set-up-test-api';
import { createPairedKiosk, placeCall } from '../../support/test-kiosks';

const api = await setUpTestApi();
const community = await createTestCommunity(api);
const { manager, path } = community;

async function createFixture(keyInput) {
  const resident = await createResident(community);
  const { door, controller } = await createOnlineDoor(community);
  const kiosk = await createPairedKiosk(manager, door);
  return { resident, door, controller, kiosk, key: await issueKey(resident, [door], keyInput) };
}

function createRequest(lifetimeMs) {
  const expiresAt = new Date(api.clock.getNow().getTime() + lifetimeMs).toISOString();
  return { requestId: randomUUID(), expiresAt };
}

function sendTap({ resident, door }, body) {
  return resident.post(`${path}/doors/${door.id}/unlock`, body);
}

describe('expiresAt', () => {
  it.each([
    ['a tap', sendTap],
    ['a key', ({ key, door }, body) => key.holder.post(`/key/doors/${door.id}/unlock`, body)],
    ['a PIN', ({ key, kiosk }, body) => kiosk.post('/kiosk/unlock', { ...body, pin: key.pin })],
    [
      'a call',
      async ({ kiosk, resident }, body) => {
        const { visitId } = (await placeCall(kiosk, resident.unit.id)).body;
        return resident.post(`${path}/visits/${visitId}/unlock`, body);
      },
    ],
  ])('in the past opens nothing by %s', async (_title, sendUnlock) => {
    const fixture = await createFixture();

    const response = await sendUnlock(fixture, createRequest(-1));

    expect(response.body.code).toBe('request_expired');
    expect(fixture.controller.commands).toEqual([]);
  });

  it.each([
    [1000, '2020-03-01T12:00:01.000Z'],
    [60_000, '2020-03-01T12:00:03.000Z'],
  ])('%i ms ahead makes the command expire at %s', async (lifetimeMs, expectedExpiry) => {
    api.clock.setTime('2020-03-01T12:00:00Z');
    const fixture = await createFixture();

    await sendTap(fixture, createRequest(lifetimeMs));

    expect(fixture.controller.commands).toMatchObject([{ expiresAt: expectedExpiry }]);
  });

  it('does not hide the first result from a late repeat', async () => {
    const fixture = await createFixture();
    const request = createRequest(-1);
    await sendTap(fixture, { requestId: request.requestId });

    expect((await sendTap(fixture, request)).body.relayStatus).toBe('pulsed');
  });

  it('can be derived from any response', async () => {
    api.clock.setTime('2020-03-01T12:00:00Z');

    const response = await api.anonymous.get('/memberships').expect(401);

    expect(response.headers['foyer-server-time']).toBe('2020-03-01T12:00:00.000Z');
  });
});

describe('reading an outcome', () => {
  it('returns a tap’s event without another command', async () => {
    const { resident, door, controller } = await createFixture();
    const requestId = randomUUID();
    const { body: event } = await tapDoor(resident, door, requestId);

    expect((await resident.get(`${path}/unlocks/${requestId}`)).body).toEqual(event);
    expect(controller.commands).toHaveLength(1);
  });

  it('works with the key that the opening used up', async () => {
    const { key, door } = await createFixture({ singleUse: true });
    const requestId = randomUUID();
    await unlockWithKey(key, door, requestId);

    expect((await key.holder.get(`/key/unlocks/${requestId}`)).body.relayStatus).toBe('pulsed');
  });

  it('does not reveal another person’s request', async () => {
    const { resident, key, door } = await createFixture();
    const requestId = randomUUID();
    await tapDoor(resident, door, requestId);

    const responses = [
      await manager.get(`${path}/unlocks/${requestId}`),
      await key.holder.get(`/key/unlocks/${requestId}`),
    ];

    expect(responses.map(({ body }) => body.code)).toEqual([
      'unlock_not_found',
      'unlock_not_found',
    ]);
  });
});

describe('a key that is used 15 times at once', () => {
  async function overuseKey() {
    api.clock.setTime(new Date());
    const fixture = await createFixture();
    const responses = await Promise.all(
      Array.from({ length: 15 }, () => unlockWithKey(fixture.key, fixture.door)),
    );
    return { ...fixture, responses };
  }

  async function listOveruseSubjectIds(member) {
    const { items } = (await member.get(`${path}/notifications`)).body;
    return items.filter(({ type }) => type === 'key_overuse').map(({ subject }) => subject.id);
  }

  it('sends 10 commands and is then refused', async () => {
    const { controller, responses } = await overuseKey();

    expect(controller.commands).toHaveLength(10);
    expect(responses.filter(({ status }) => status === 429)).toHaveLength(5);
  });

  it('is reported once to its issuer', async () => {
    const { resident, key } = await overuseKey();

    expect(await listOveruseSubjectIds(resident)).toEqual([key.id]);
  });

  it('is reported to managers', async () => {
    const { door } = await overuseKey();

    expect(await listOveruseSubjectIds(manager)).toContain(door.id);
  });
});
