import { randomUUID } from 'node:crypto';
import { describe, expect, it, onTestFinished } from 'vitest';
import {
  createDoor,
  createManager,
  createResident,
  createTestCommunity,
  createUnit,
} from '../../support/factories';
import { issueKey, requestKey } from '../../support/key-factories';
import { sendBeforeCommit } from '../../support/races';
import { moveOut } from '../../support/resident-factories';
import { setUpTestApi } from '../../support/set-up-test-api';
import { startTestApi } from '../../support/test-api';
import { TestClient } from '../../support/test-client';
import { collectEvents, connectSocket } from '../../support/test-sockets';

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
    ['a blank name', { holderName: '  ' }, { holderName: 'Enter who the key is for' }],
    ['no door', { doorIds: [] }, { doorIds: 'Choose at least one door' }],
    [
      'an unknown door',
      { doorIds: [randomUUID()] },
      { doorIds: 'Choose only doors that you can open' },
    ],
    ['a malformed start', { startsAt: 'tomorrow' }, { startsAt: 'Enter a valid date and time' }],
    [
      'a start after the end',
      { startsAt: FUTURE_WINDOW.startsAt },
      { endsAt: 'The end must be after the start' },
    ],
    [
      'over 30 days',
      { endsAt: FUTURE_WINDOW.endsAt },
      { endsAt: 'A key can last at most 30 days' },
    ],
  ])('refuses a key with %s', async (_name, overrides, expectedErrors) => {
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

  it('returns the first key for a repeated requestId', async () => {
    const requestId = randomUUID();
    const { resident, key } = await createResidentWithKey({ requestId });

    const response = await requestKey(resident, [door], { requestId });

    expect(response.body).toMatchObject({ id: key.id, url: key.url });
  });

  it('does not return another resident’s key for the same requestId', async () => {
    const requestId = randomUUID();
    await createResidentWithKey({ requestId });

    const { resident, key } = await createResidentWithKey({ requestId });

    expect(key.issuerId).toBe(resident.userId);
  });

  it('refuses a resident whose move-out has not committed', async () => {
    const resident = await createResident(community);

    const [, response] = await sendBeforeCommit(
      api,
      () => moveOut(community, resident),
      () => requestKey(resident, [door]),
    );

    expect(response.status).toBe(404);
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

  it('does not refuse a repeated requestId', async () => {
    const requestId = randomUUID();
    const { resident } = await createResidentWithKey({ requestId });
    await issueKeys(resident, 19);

    expect((await requestKey(resident, [door], { requestId })).status).toBe(201);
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
  async function selectKeyRow(key) {
    const [row] = await api.runQuery('select * from shared_keys where id = $1', [key.id]);
    return row;
  }

  it('is not readable in its row', async () => {
    const { key } = await createResidentWithKey();

    expect(JSON.stringify(await selectKeyRow(key))).not.toContain(key.holder.token);
  });

  it.each(['token_hash', 'encrypted_token'])('cannot be replaced by its %s', async (columnName) => {
    const row = await selectKeyRow((await createResidentWithKey()).key);

    expect((await new TestClient(api.url, row[columnName]).get('/key')).status).toBe(401);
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
    const manager = await createManager(community, { unit: await createUnit(community) });

    expect((await manager.sendRequest(method, key.path + suffix)).status).toBe(404);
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

    await moveOut(community, resident);

    expect((await key.holder.get('/key')).body).toEqual({ state: 'revoked' });
  });

  it('emits keys:update to the issuer’s devices', async () => {
    const { resident, key } = await createResidentWithKey();
    const updates = collectEvents(await connectSocket(resident), 'keys:update');

    await resident.post(`${key.path}/revoke`);

    await expect.poll(() => updates).toContainEqual({ communityId: community.id });
  });
});
