import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import {
  createManager,
  createResident,
  createTestCommunity,
  createUnit,
} from '../../support/factories';
import {
  countOutcomes,
  createCoupon,
  getBalance,
  getCouponPath,
  listEntries,
  markCouponUsed,
  sendConcurrently,
} from '../../support/perks-factories';
import { sendBeforeCommit } from '../../support/races';
import { moveOut } from '../../support/resident-factories';
import { setUpTestApi } from '../../support/set-up-test-api';

const api = await setUpTestApi();

async function createFixture(couponFields?) {
  const community = await createTestCommunity(api);
  const resident = await createResident(community);
  const coupon = await createCoupon(community, couponFields);
  return { community, manager: community.manager, resident, coupon };
}

describe('using a coupon', () => {
  it('answers 404 while the resident’s move-out commits, even without points', async () => {
    const { community, resident, coupon } = await createFixture({ pointsOnUse: 0 });

    const [, response] = await sendBeforeCommit(
      api,
      () => moveOut(community, resident),
      () => markCouponUsed(resident, coupon),
    );

    expect(response.status).toBe(404);
  });

  it('adds an entry for pointsOnUse', async () => {
    const { community, resident, coupon } = await createFixture();

    await markCouponUsed(resident, coupon);

    expect(await listEntries(community, resident)).toMatchObject([
      { userId: resident.userId, delta: 50, reason: 'coupon', refId: coupon.id },
    ]);
  });

  it('credits once for 20 concurrent requests', async () => {
    const { manager, resident, coupon } = await createFixture();

    const responses = await sendConcurrently(20, () => markCouponUsed(resident, coupon));

    expect(countOutcomes(responses)).toEqual({ ok: 1, coupon_already_used: 19 });
    expect(await getBalance(resident)).toBe(50);
    expect((await manager.get(getCouponPath(coupon))).body.useCount).toBe(1);
  });

  it('leaves it unused for another resident of the unit', async () => {
    const { community, resident, coupon } = await createFixture();
    const otherResident = await createResident(community, { unit: resident.unit });

    await markCouponUsed(resident, coupon);

    const response = await otherResident.get(`${community.path}/coupons`);
    expect(response.body.items).toMatchObject([{ usedAt: null }]);
  });

  it('is refused from expiresAt on', async () => {
    const { resident, coupon } = await createFixture();
    api.clock.setTime(coupon.expiresAt);

    expect((await markCouponUsed(resident, coupon)).body.code).toBe('coupon_expired');
  });

  it('is refused for a user who used it in an earlier membership', async () => {
    const { community, manager, resident, coupon } = await createFixture();
    await markCouponUsed(resident, coupon);
    await manager.delete(`${community.path}/memberships/${resident.membershipId}`);
    const rejoinedResident = await createResident(community, { email: resident.email });

    expect((await markCouponUsed(rejoinedResident, coupon)).body.code).toBe('coupon_already_used');
  });

  it('adds no entry when pointsOnUse is 0', async () => {
    const { community, resident, coupon } = await createFixture({ pointsOnUse: 0 });

    await markCouponUsed(resident, coupon).expect(200);

    expect(await listEntries(community, resident)).toEqual([]);
  });
});

describe('creating a coupon', () => {
  it('defaults details, code and pointsOnUse', async () => {
    const { coupon } = await createFixture({ pointsOnUse: undefined });

    expect(coupon).toMatchObject({
      details: '',
      code: expect.stringMatching(/^[2-9A-Z]{8}$/),
      pointsOnUse: 0,
    });
  });

  it('returns the first coupon for a repeated requestId', async () => {
    const requestId = randomUUID();
    const { community, coupon } = await createFixture({ requestId });

    expect(await createCoupon(community, { requestId })).toEqual(coupon);
  });

  it.each([
    ['expiresAt', '2020-01-01T00:00:00Z', 'Choose a time in the future'],
    ['pointsOnUse', -1, 'Enter a whole number from 0 to 100,000'],
    ['pointsOnUse', 2 ** 31, 'Enter a whole number from 0 to 100,000'],
    ['businessName', '  ', 'Enter the name of the business'],
  ])('refuses %s %j', async (fieldName, value, expectedMessage) => {
    const { community, manager, coupon } = await createFixture();

    const response = await manager.post(`${community.path}/coupons`, {
      ...coupon,
      [fieldName]: value,
    });

    expect(response.body.fieldErrors).toEqual({ [fieldName]: expectedMessage });
  });
});

it('changes only the fields of a PATCH', async () => {
  const { manager, coupon } = await createFixture({ details: 'Weekdays', code: 'JUNIPER20' });

  const response = await manager.patch(getCouponPath(coupon), { title: 'Free refill' });

  expect(response.body).toEqual({ ...coupon, title: 'Free refill' });
});

it('changes expiresAt to a time with an offset', async () => {
  const { manager, coupon } = await createFixture();

  const response = await manager.patch(getCouponPath(coupon), {
    expiresAt: '2099-03-05T09:00:00-08:00',
  });

  expect(response.body.expiresAt).toBe('2099-03-05T17:00:00.000Z');
});

it.each([
  ['current', 0],
  ['all', 1],
])('scope %s lists %i expired coupons', async (scope, expectedCount) => {
  const { community, manager, coupon } = await createFixture();
  api.clock.setTime(coupon.expiresAt);

  const response = await manager.get(`${community.path}/coupons?scope=${scope}`);

  expect(response.body.items).toHaveLength(expectedCount);
});

describe('a removed coupon', () => {
  it('is not listed', async () => {
    const { community, manager, resident, coupon } = await createFixture();

    await manager.delete(getCouponPath(coupon));

    expect((await resident.get(`${community.path}/coupons`)).body.items).toEqual([]);
  });

  it('cannot be used', async () => {
    const { manager, resident, coupon } = await createFixture();

    await manager.delete(getCouponPath(coupon));

    expect((await markCouponUsed(resident, coupon)).status).toBe(404);
  });

  it('stays in the points history', async () => {
    const { community, manager, resident, coupon } = await createFixture();
    await markCouponUsed(resident, coupon);

    await manager.delete(getCouponPath(coupon)).expect(204);

    expect(await listEntries(community, resident)).toMatchObject([
      { delta: 50, description: 'Juniper Coffee' },
    ]);
  });
});

it.each([
  ['get', ''],
  ['patch', ''],
  ['delete', ''],
  ['post', '/use'],
])('%s coupons/{id}%s gives 404 for another community’s coupon', async (method, suffix) => {
  const { coupon } = await createFixture();
  const otherCommunity = await createTestCommunity(api);
  const manager = await createManager(otherCommunity, { unit: await createUnit(otherCommunity) });

  const response = await manager[method](`${otherCommunity.path}/coupons/${coupon.id}${suffix}`, {
    title: 'New',
  });

  expect(response.status).toBe(404);
});
