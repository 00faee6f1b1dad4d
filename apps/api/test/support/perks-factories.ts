import { randomUUID } from 'node:crypto';

const DAY_MS = 24 * 60 * 60 * 1000;

export async function createCoupon(community, fields = {}) {
  const body = {
    businessName: 'Juniper Coffee',
    title: '20% off any drink',
    expiresAt: new Date(Date.now() + DAY_MS).toISOString(),
    pointsOnUse: 50,
    ...fields,
  };
  return (await community.manager.post(`${community.path}/coupons`, body).expect(201)).body;
}

export async function createReward(community, fields = {}) {
  const body = { title: 'Tote bag', pointsCost: 50, stock: 5, ...fields };
  return (await community.manager.post(`${community.path}/rewards`, body).expect(201)).body;
}

/** An event that starts now, with the `code` of its check-in QR. */
export async function createEvent(community, fields = {}) {
  const { manager, path } = community;
  const body = {
    kind: 'event',
    title: 'Book swap',
    body: 'In the lobby',
    startsAt: new Date().toISOString(),
    ...fields,
  };
  const { id } = (await manager.post(`${path}/notices`, body).expect(201)).body;
  const { code } = (await manager.get(`${path}/notices/${id}/check-in-code`)).body;
  return { id, code, path: `${path}/notices/${id}` };
}

export function getCouponPath(coupon) {
  return `/communities/${coupon.communityId}/coupons/${coupon.id}`;
}

export function getRewardPath(reward) {
  return `/communities/${reward.communityId}/rewards/${reward.id}`;
}

export function markCouponUsed(resident, coupon) {
  return resident.post(`${getCouponPath(coupon)}/use`);
}

export function redeemReward(resident, reward, fields = {}) {
  return resident.post(`${getRewardPath(reward)}/redeem`, { requestId: randomUUID(), ...fields });
}

export function adjustPoints(community, { membershipId }, delta, fields = {}) {
  const body = { requestId: randomUUID(), membershipId, delta, note: 'Welcome gift', ...fields };
  return community.manager.post(`${community.path}/points/adjustments`, body);
}

export async function getBalance(resident) {
  const { items } = (await resident.get('/memberships')).body;
  return items.find(({ id }) => id === resident.membershipId).pointsBalance;
}

export async function listEntries(community, resident) {
  return (await resident.get(`${community.path}/points/entries?limit=200`)).body.items;
}

/** Counts responses by error code, and successful ones as `ok`. */
export function countOutcomes(responses) {
  const counts = {};
  for (const response of responses) {
    const outcome = response.ok ? 'ok' : response.body.code;
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}

export function sendConcurrently(requestCount, sendRequest) {
  return Promise.all(Array.from({ length: requestCount }, () => sendRequest()));
}
