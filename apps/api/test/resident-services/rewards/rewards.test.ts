import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import {
  createManager,
  createResident,
  createTestCommunity,
  createUnit,
} from '../../support/factories';
import {
  adjustPoints,
  createReward,
  getRewardPath,
  redeemReward,
} from '../../support/perks-factories';
import { setUpTestApi } from '../../support/set-up-test-api';

const api = await setUpTestApi();

async function createFixture() {
  const community = await createTestCommunity(api);
  const resident = await createResident(community);
  const reward = await createReward(community, { pointsCost: 50, stock: 5 });
  return { community, manager: community.manager, resident, reward };
}

it('returns the first reward for a repeated requestId', async () => {
  const community = await createTestCommunity(api);
  const requestId = randomUUID();
  const reward = await createReward(community, { requestId });

  expect(await createReward(community, { requestId })).toEqual(reward);
});

describe('editing the stock', () => {
  it('succeeds when expectedStock is current', async () => {
    const { manager, reward } = await createFixture();

    const response = await manager.patch(getRewardPath(reward), { stock: 9, expectedStock: 5 });

    expect(response.body.stock).toBe(9);
  });

  it('does not overwrite a redemption made since expectedStock was read', async () => {
    const { community, manager, resident, reward } = await createFixture();
    await adjustPoints(community, resident, 50);
    await redeemReward(resident, reward);

    const response = await manager.patch(getRewardPath(reward), { stock: 9, expectedStock: 5 });

    expect(response.body.code).toBe('stock_changed');
    expect((await manager.get(getRewardPath(reward))).body.stock).toBe(4);
  });

  it.each([{ stock: 9 }, { expectedStock: 5 }, { stock: -1, expectedStock: 5 }])(
    'refuses %j',
    async (body) => {
      const { manager, reward } = await createFixture();

      expect((await manager.patch(getRewardPath(reward), body)).status).toBe(400);
    },
  );

  it('cannot make it negative in the database', async () => {
    const { reward } = await createFixture();

    const update = api.runQuery('update rewards set stock = -1 where id = $1', [reward.id]);

    await expect(update).rejects.toMatchObject({ constraint: 'rewards_stock_not_negative' });
  });
});

it('does not list a removed reward', async () => {
  const { community, manager, resident, reward } = await createFixture();

  await manager.delete(getRewardPath(reward));

  expect((await resident.get(`${community.path}/rewards`)).body.items).toEqual([]);
});

it.each([
  ['get', ''],
  ['patch', ''],
  ['delete', ''],
  ['post', '/redeem'],
])('%s rewards/{id}%s gives 404 for another community’s reward', async (method, suffix) => {
  const { reward } = await createFixture();
  const otherCommunity = await createTestCommunity(api);
  const manager = await createManager(otherCommunity, { unit: await createUnit(otherCommunity) });
  const body = { title: 'New', requestId: randomUUID() };

  const response = await manager[method](
    `${otherCommunity.path}/rewards/${reward.id}${suffix}`,
    body,
  );

  expect(response.status).toBe(404);
});
