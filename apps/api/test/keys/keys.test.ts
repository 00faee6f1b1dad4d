import { randomUUID } from 'node:crypto';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createDoor, createResident, createTestCommunity } from '../support/factories';
import { issueKey, requestKey } from '../support/key-factories';
import { setUpTestApi } from '../support/set-up-test-api';
import { startTestApi } from '../support/test-api';
import { TestClient } from '../support/test-client';
import { collectEvents, connectSocket } from '../support/test-sockets';

const FUTURE_WINDOW = { startsAt: '2100-01-01T10:00:00Z', endsAt: '2100-01-01T12:00:00Z' };

const api = await setUpTestApi();
const community = await createTestCommunity(api);
const door = await createDoor(community);

async function createResidentWithKey(overrides) {
  const resident = await createResident(community);
  return { resident, key: await issueKey(resident, [door], overrides) };
}

function issueKeys(resident, keyCount, overrides) {
  return Promise.all(Array.from({ length: keyCount }, () => issueKey(resident, [door], overrides)));
}

describe('creating a key', () => {
  it('returns a link whose fragment is a 32-byte token', async () => {
    const { key } = await createResidentWithKey();

    expect(key.url).toMatch(/^https:\/\/foyer\.test\/key#[\w-]{43}$/);
  });

  it('counts 30 days in the community’s time zone across the end of daylight saving', async () => {
    const response = await requestKey(await createResident(community), [door], {
      startsAt: '2100-10-20T10:00:00-07:00',
      endsAt: '2100-11-19T10:00:00-08:00',
    });

    expect(response.body.endsAt).toBe('2100-11-19T18:00:00.000Z');
  });

  it.each([
    [{ holderName: '  ' }, { holderName: 'Enter who the key is for' }],
    [{ doorIds: [] }, { doorIds: 'Choose at least one door' }],
    [{ doorIds: [randomUUID()] }, { doorIds: 'Choose only doors that you can open' }],
    [{ startsAt: 'tomorrow' }, { startsAt: 'Enter a valid date and time' }],
    [{ startsAt: FUTURE_WINDOW.startsAt }, { endsAt: 'The end must be after the start' }],
    [{ endsAt: FUTURE_WINDOW.endsAt }, { endsAt: 'A key can last at most 30 days' }],
  ])('refuses invalid input %#', async (overrides, expectedErrors) => {
    const response = await requestKey(await createResident(community), [door], overrides);

    expect(response.body.fieldErrors).toEqual(expectedErrors);
  });

  it('refuses a door that the resident may not open', async () => {
    const officeDoor = await createDoor(community, { audience: 'managers' });

    const response = await requestKey(await createResident(community), [door, officeDoor]);

    expect(response.body.code).toBe('door_not_allowed');
  });

  it('refuses a manager who has no unit', async () => {
    const response = await requestKey(community.manager, [door]);

    expect(response.body.code).toBe('unit_required');
  });
});

describe('the limit of 20 keys', () => {
  it('leaves 20 keys after 30 concurrent creates', async () => {
    const resident = await createResident(community);

    await Promise.all(Array.from({ length: 30 }, () => requestKey(resident, [door])));

    expect((await resident.get(`${community.path}/keys?limit=50`)).body.items).toHaveLength(20);
  });

  it('counts scheduled keys', async () => {
    const resident = await createResident(community);
    await issueKeys(resident, 20, FUTURE_WINDOW);

    const response = await requestKey(resident, [door]);

    expect(response.body.code).toBe('key_limit_reached');
  });

  it('does not count a revoked key', async () => {
    const resident = await createResident(community);
    const [key] = await issueKeys(resident, 20);
    await resident.post(`${key.path}/revoke`);

    expect((await requestKey(resident, [door])).status).toBe(201);
  });

  it('does not count a key from the instant that it expires', async () => {
    const { resident, key } = await createResidentWithKey();
    await issueKeys(resident, 19, FUTURE_WINDOW);
    api.clock.setTime(key.endsAt);

    expect((await requestKey(resident, [door], FUTURE_WINDOW)).status).toBe(201);
  });
});

describe('the stored token', () => {
  it('is not usable from a database dump', async () => {
    const { key } = await createResidentWithKey();
    const [row] = await api.runQuery('select * from shared_keys where id = $1', [key.id]);

    expect(JSON.stringify(row)).not.toContain(key.holder.token);
    await new TestClient(api.url, row.token_hash).get('/key').expect(401);
    await new TestClient(api.url, row.encrypted_token).get('/key').expect(401);
  });

  it('gives the issuer the same link again', async () => {
    const { resident, key } = await createResidentWithKey();

    expect((await resident.get(key.path)).body.url).toBe(key.url);
  });

  it('gives no link under another APP_SECRET', async () => {
    const { resident, key } = await createResidentWithKey();
    const otherApi = await startTestApi(api.config.DATABASE_URL, {
      environment: { APP_SECRET: 'another-secret-of-at-least-32-characters' },
    });
    onTestFinished(otherApi.stop);

    const response = await new TestClient(otherApi.url, resident.token).get(key.path);

    expect(response.body).toMatchObject({ state: 'active', url: null });
  });
});

describe('the list of keys', () => {
  it('pages through valid keys before ended ones', async () => {
    const { resident } = await createResidentWithKey();
    await resident.post(`${(await issueKey(resident, [door], FUTURE_WINDOW)).path}/revoke`);

    const firstPage = (await resident.get(`${community.path}/keys?limit=1`)).body;
    const nextPage = (await resident.get(`${community.path}/keys?cursor=${firstPage.nextCursor}`))
      .body;

    expect(firstPage.items).toMatchObject([{ state: 'active' }]);
    expect(nextPage).toMatchObject({ items: [{ state: 'revoked' }], nextCursor: null });
  });

  it('omits a housemate’s keys', async () => {
    const { resident } = await createResidentWithKey();
    const housemate = await createResident(community, { unit: resident.unit });

    expect((await housemate.get(`${community.path}/keys`)).body.items).toEqual([]);
  });
});

describe.each([
  ['get', ''],
  ['get', '/openings'],
  ['post', '/revoke'],
])('%s /keys/{id}%s for another resident’s key', (method, suffix) => {
  it('is not found for a housemate', async () => {
    const { resident, key } = await createResidentWithKey();
    const housemate = await createResident(community, { unit: resident.unit });

    expect((await housemate.sendRequest(method, key.path + suffix)).status).toBe(404);
  });

  it('is not found for a manager', async () => {
    const { key } = await createResidentWithKey();

    expect((await community.manager.sendRequest(method, key.path + suffix)).status).toBe(404);
  });
});

describe('revocation', () => {
  it('applies to a scheduled key', async () => {
    const { resident, key } = await createResidentWithKey(FUTURE_WINDOW);

    expect((await resident.post(`${key.path}/revoke`)).body.state).toBe('revoked');
  });

  it('returns the first result when it is repeated', async () => {
    const { resident, key } = await createResidentWithKey();
    const firstResponse = await resident.post(`${key.path}/revoke`).expect(200);

    expect((await resident.post(`${key.path}/revoke`)).body).toEqual(firstResponse.body);
  });

  it('is refused for an expired key', async () => {
    const { resident, key } = await createResidentWithKey();
    api.clock.setTime(key.endsAt);

    expect((await resident.post(`${key.path}/revoke`)).body.code).toBe('key_ended');
  });

  it('follows the issuer’s move-out', async () => {
    const { resident, key } = await createResidentWithKey();

    await community.manager.delete(`${community.path}/memberships/${resident.membershipId}`);

    expect((await key.holder.get('/key')).body).toEqual({ state: 'revoked' });
  });

  it('emits keys:update to the issuer’s devices', async () => {
    const { resident, key } = await createResidentWithKey();
    const updates = collectEvents(await connectSocket(resident), 'keys:update');

    await resident.post(`${key.path}/revoke`);

    await expect.poll(() => updates).toContainEqual({ communityId: community.id });
  });
});
