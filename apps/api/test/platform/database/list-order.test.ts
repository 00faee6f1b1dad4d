import { describe, expect, it } from 'vitest';
import { createDoor, createResident, createTestCommunity } from '../../support/factories';
import { issuePass } from '../../support/key-factories';
import { sendNotice } from '../../support/notice-factories';
import {
  adjustPoints,
  createCoupon,
  createReward,
  redeemReward,
} from '../../support/perks-factories';
import { setUpTestApi } from '../../support/set-up-test-api';

const api = await setUpTestApi();
api.clock.setTime('2030-06-04T00:00:00Z');
const community = await createTestCommunity(api);

/** Each row is created an hour after the one before it. */
const ROWS = [
  { name: 'birch', amount: 9, endsAt: '2030-08-01T00:00:00Z' },
  { name: 'Cedar', amount: 100, endsAt: '2030-07-01T00:00:00Z' },
  { name: 'Alder', amount: 20, endsAt: '2030-09-01T00:00:00Z' },
];

const door = await createDoor(community);
for (const [index, { name, amount, endsAt }] of ROWS.entries()) {
  const startsAt = `2030-06-04T0${index}:00:00Z`;
  api.clock.setTime(startsAt);
  await sendNotice(community, { title: name });
  await issuePass(community.manager, [door], { holderName: name, startsAt, endsAt });
  await createCoupon(community, { businessName: name, expiresAt: endsAt });
  const reward = await createReward(community, { title: name, pointsCost: 1, stock: amount });
  const resident = await createResident(community, { displayName: name });
  await adjustPoints(community, resident, amount);
  await redeemReward(resident, reward);
}

function requestPage(listName, query) {
  return community.manager.get(`${community.path}/${listName}`).query({ ...query, limit: 1 });
}

async function listItems(listName, query) {
  const { items, nextCursor } = (await requestPage(listName, query).expect(200)).body;
  return nextCursor
    ? [...items, ...(await listItems(listName, { ...query, cursor: nextCursor }))]
    : items;
}

describe('a sorted list', () => {
  it.each([
    ['managed-notices', 'oldest', 'title', ['birch', 'Cedar', 'Alder']],
    ['managed-notices', 'title', 'title', ['Alder', 'birch', 'Cedar']],
    ['community-keys', 'earliest_end', 'holderName', ['Cedar', 'birch', 'Alder']],
    ['community-keys', 'newest', 'holderName', ['Alder', 'Cedar', 'birch']],
    ['community-keys', 'holder', 'holderName', ['Alder', 'birch', 'Cedar']],
    ['coupons', 'earliest_expiry', 'businessName', ['Cedar', 'birch', 'Alder']],
    ['coupons', 'business', 'businessName', ['Alder', 'birch', 'Cedar']],
    ['rewards', 'lowest_stock', 'title', ['birch', 'Alder', 'Cedar']],
    ['redemptions', 'oldest', 'displayName', ['birch', 'Cedar', 'Alder']],
    ['points/balances', 'highest_balance', 'displayName', ['Cedar', 'Alder', 'birch']],
  ])('pages through %s by %s', async (listName, sort, fieldName, expectedNames) => {
    const items = await listItems(listName, { sort });

    expect(items.map((item) => item[fieldName])).toEqual(expectedNames);
  });

  it('returns each row once when their values are equal', async () => {
    const rewards = await listItems('rewards', { sort: 'lowest_cost' });

    expect(rewards.map(({ title }) => title).sort()).toEqual(['Alder', 'Cedar', 'birch']);
  });

  it('refuses a cursor whose value has another type', async () => {
    const { nextCursor } = (await requestPage('coupons', { sort: 'business' })).body;

    const response = await requestPage('coupons', { sort: 'most_used', cursor: nextCursor });

    expect(response.body.fieldErrors).toEqual({
      cursor: 'This list has changed. Reload it and try again.',
    });
  });
});
