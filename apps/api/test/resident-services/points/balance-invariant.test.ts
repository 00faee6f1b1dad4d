import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createResident, createTestCommunity } from '../../support/factories';
import {
  adjustPoints,
  createCoupon,
  createEvent,
  createReward,
  getBalance,
  listEntries,
  markCouponUsed,
  redeemReward,
} from '../../support/perks-factories';
import { setUpTestApi } from '../../support/set-up-test-api';
import { createTicket } from '../../support/ticket-factories';

const PROPERTY_OPTIONS = { seed: 80_950, numRuns: 20 };
const TEST_TIMEOUT_MS = 120_000;

const api = await setUpTestApi();

const operationArbitrary = fc.record({
  reason: fc.constantFrom('coupon', 'maintenance_feedback', 'event', 'redeem', 'adjust'),
  residentIndex: fc.nat(1),
  itemIndex: fc.nat(2),
  delta: fc.integer({ min: -80, max: 80 }),
});

/** Batches run in sequence, and the operations of a batch run concurrently. */
const batchesArbitrary = fc.array(fc.array(operationArbitrary, { minLength: 2, maxLength: 8 }), {
  minLength: 2,
  maxLength: 5,
});

async function createFixture() {
  const community = await createTestCommunity(api);
  const residents = [await createResident(community), await createResident(community)];
  return {
    community,
    residents,
    event: await createEvent(community),
    tickets: await Promise.all(
      residents.map((resident) => createTicket(community, resident, { state: 'resolved' })),
    ),
    coupons: await Promise.all(
      [0, 20, 50].map((pointsOnUse) => createCoupon(community, { pointsOnUse })),
    ),
    rewards: await Promise.all(
      [10, 30, 60].map((pointsCost) => createReward(community, { pointsCost, stock: 2 })),
    ),
  };
}

/** Returns the unsent request, and the delta that its success implies. */
function buildRequest(fixture, { reason, residentIndex, itemIndex, delta }) {
  const { community, event, tickets, coupons, rewards } = fixture;
  const resident = fixture.residents[residentIndex];
  switch (reason) {
    case 'coupon':
      return [markCouponUsed(resident, coupons[itemIndex]), coupons[itemIndex].pointsOnUse];
    case 'maintenance_feedback':
      return [resident.post(`${tickets[residentIndex].path}/rating`, { score: 4 }), 10];
    case 'event':
      return [resident.post(`${event.path}/check-in`, { code: event.code }), 25];
    case 'redeem':
      return [redeemReward(resident, rewards[itemIndex]), -rewards[itemIndex].pointsCost];
    default:
      return [adjustPoints(community, resident, delta), delta];
  }
}

async function checkInvariant(batches) {
  const fixture = await createFixture();
  const expectedBalances = [0, 0];

  async function runOperation(operation) {
    const [request, delta] = buildRequest(fixture, operation);
    const response = await request;
    expect(response.status).toBeLessThan(500);
    if (response.ok) expectedBalances[operation.residentIndex] += delta;
  }

  for (const batch of batches) await Promise.all(batch.map(runOperation));

  for (const [index, resident] of fixture.residents.entries()) {
    const entries = await listEntries(fixture.community, resident);
    expect(await getBalance(resident)).toBe(expectedBalances[index]);
    expect(entries.reduce((sum, { delta }) => sum + delta, 0)).toBe(expectedBalances[index]);
    expect(expectedBalances[index]).toBeGreaterThanOrEqual(0);
  }
}

it('keeps each balance equal to the sum of its entries', { timeout: TEST_TIMEOUT_MS }, async () => {
  await fc.assert(fc.asyncProperty(batchesArbitrary, checkInvariant), PROPERTY_OPTIONS);
});
