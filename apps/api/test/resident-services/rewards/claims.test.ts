import { describe, expect, it } from 'vitest';
import { createResident, createTestCommunity } from '../../support/factories';
import {
  adjustPoints,
  countOutcomes,
  createReward,
  getBalance,
  getRewardPath,
  redeemReward,
  sendConcurrently,
} from '../../support/perks-factories';
import { listNotifications } from '../../support/resident-factories';
import { setUpTestApi } from '../../support/set-up-test-api';

const api = await setUpTestApi();
const community = await createTestCommunity(api);
const { manager, path } = community;

async function createClaim(residentFields = {}) {
  const resident = await createResident(community, residentFields);
  await adjustPoints(community, resident, 50);
  const reward = await createReward(community, { pointsCost: 50, stock: 5 });
  const { id, claimCode } = (await redeemReward(resident, reward).expect(200)).body;
  return { id, claimCode, resident, reward };
}

const voidClaim = (claim) => manager.post(`${path}/redemptions/${claim.id}/void`);
const handOverClaim = (claim) => manager.post(`${path}/redemptions/${claim.id}/hand-over`);

async function listClaimIds(query) {
  return (await manager.get(`${path}/redemptions`).query(query)).body.items.map(({ id }) => id);
}

describe('search', () => {
  it('finds a claim by the resident’s name, without accents', async () => {
    const claim = await createClaim({ displayName: 'Lucía Ortega' });
    await createClaim();

    expect(await listClaimIds({ search: 'ortega lucia' })).toEqual([claim.id]);
  });

  it('finds a claim by its code in lowercase', async () => {
    const claim = await createClaim();

    expect(await listClaimIds({ search: claim.claimCode.toLowerCase() })).toEqual([claim.id]);
  });
});

describe('voiding', () => {
  it('refunds once for concurrent requests', async () => {
    const claim = await createClaim();

    const responses = await sendConcurrently(5, () => voidClaim(claim));

    expect(countOutcomes(responses)).toEqual({ ok: 1, already_voided: 4 });
    expect(await getBalance(claim.resident)).toBe(50);
  });

  it('returns the reward to stock', async () => {
    const claim = await createClaim();

    await voidClaim(claim);

    expect((await manager.get(getRewardPath(claim.reward))).body).toMatchObject({
      stock: 5,
      redemptionCount: 0,
    });
  });

  it('notifies the resident', async () => {
    const claim = await createClaim();

    await voidClaim(claim);

    expect(await listNotifications(community, claim.resident)).toContainEqual(
      expect.objectContaining({ title: '50 points refunded' }),
    );
  });

  it('moves the claim from the pending list to the voided one', async () => {
    const claim = await createClaim();

    await voidClaim(claim);

    expect(await listClaimIds({ state: 'pending' })).not.toContain(claim.id);
    expect(await listClaimIds({ state: 'voided' })).toContain(claim.id);
  });

  it('prevents the hand-over', async () => {
    const claim = await createClaim();
    await voidClaim(claim);

    expect((await handOverClaim(claim)).body.code).toBe('already_voided');
  });

  it('is refused after the hand-over', async () => {
    const claim = await createClaim();
    await handOverClaim(claim);

    expect((await voidClaim(claim)).body.code).toBe('already_handed_over');
  });

  it('succeeds after the resident has moved out', async () => {
    const claim = await createClaim();
    await manager.delete(`${path}/memberships/${claim.resident.membershipId}`).expect(204);

    expect((await voidClaim(claim)).status).toBe(200);
  });
});
