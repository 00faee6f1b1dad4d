import { expect, it } from 'vitest';
import {
  createDoor,
  createResident,
  createTestCommunity,
  createUnit,
} from '../../support/factories';
import { issueKey } from '../../support/key-factories';
import { setUpTestApi } from '../../support/set-up-test-api';

const api = await setUpTestApi();

async function createCommunityWithKey() {
  const community = await createTestCommunity(api);
  const door = await createDoor(community);
  const unit = await createUnit(community, { label: '4B' });
  const resident = await createResident(community, { unit });
  const key = await issueKey(resident, [door]);
  return { manager: community.manager, path: `${community.path}/active-keys`, resident, door, key };
}

it('lists scheduled and active keys with their issuer', async () => {
  const { manager, path, resident, door } = await createCommunityWithKey();
  await issueKey(resident, [door], {
    startsAt: '2100-01-01T10:00:00Z',
    endsAt: '2100-01-01T12:00:00Z',
  });

  const response = await manager.get(path);

  expect(response.body.items).toMatchObject([
    { state: 'scheduled' },
    { state: 'active', issuerName: 'Ana Silva', unitLabel: '4B', unitBuilding: 'North' },
  ]);
});

it('omits an expired key', async () => {
  const { manager, path, key } = await createCommunityWithKey();
  api.clock.setTime(key.endsAt);

  expect((await manager.get(path)).body.items).toEqual([]);
});

it('shows managers no link, token or PIN', async () => {
  const { manager, path } = await createCommunityWithKey();

  const [listedKey] = (await manager.get(path)).body.items;

  expect(Object.keys(listedKey).join()).not.toMatch(/url|token|pin/i);
});

it('lets a manager revoke a resident’s key', async () => {
  const { manager, path, key } = await createCommunityWithKey();

  await manager.post(`${path}/${key.id}/revoke`).expect(204);

  expect((await key.holder.get('/key')).body).toEqual({ state: 'revoked' });
});

it('does not find another community’s key', async () => {
  const { manager, path } = await createCommunityWithKey();
  const { key } = await createCommunityWithKey();

  expect((await manager.post(`${path}/${key.id}/revoke`)).status).toBe(404);
});
