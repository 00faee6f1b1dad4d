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
  return {
    community,
    manager: community.manager,
    path: `${community.path}/active-keys`,
    resident,
    door,
    key,
  };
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

it.each(['PENA', 'okafor', 'north 7'])('finds a key by the search "%s"', async (search) => {
  const { community, manager, path, door } = await createCommunityWithKey();
  const unit = await createUnit(community, { label: '7' });
  const issuer = await createResident(community, { unit, displayName: 'Grace Okafor' });
  await issueKey(issuer, [door], { holderName: 'Luis Peña' });

  const response = await manager.get(path).query({ search });

  expect(response.body.items).toMatchObject([{ issuerMembershipId: issuer.membershipId }]);
});

it('counts the keys of all pages', async () => {
  const { manager, path, resident, door } = await createCommunityWithKey();
  await issueKey(resident, [door]);

  expect((await manager.get(`${path}?limit=1`)).body.totalCount).toBe(2);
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
