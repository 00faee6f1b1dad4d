import { describe, expect, it } from 'vitest';
import {
  createManager,
  createResident,
  createTestCommunity,
  createUnit,
  createUser,
} from '../../support/factories';
import { joinWithCode } from '../../support/resident-factories';
import { setUpTestApi } from '../../support/set-up-test-api';

const api = await setUpTestApi();
const community = await createTestCommunity(api);
const unit = await createUnit(community);

async function createInvite(input = {}) {
  const response = await community.manager.post(`${community.path}/invites`, {
    role: 'resident',
    unitId: unit.id,
    ...input,
  });
  return response.body;
}

function acceptInvite(inviteCode, user) {
  return user.post('/memberships', { inviteCode });
}

describe('creating an invite', () => {
  it('needs a unit for a resident', async () => {
    expect((await createInvite({ unitId: undefined })).fieldErrors).toEqual({
      unitId: 'Choose the resident’s unit',
    });
  });

  it('refuses a unit of another community', async () => {
    const foreignUnit = await createUnit(await createTestCommunity(api));

    expect((await createInvite({ unitId: foreignUnit.id })).code).toBe('not_found');
  });
});

describe('an invite code', () => {
  it('joins the unit whatever its case, spaces and dashes', async () => {
    const { inviteCode } = await createInvite();

    const response = await joinWithCode(api, ` ${inviteCode.toLowerCase().replace('-', ' ')} `);

    expect(response.body).toMatchObject({
      role: 'resident',
      communityId: community.id,
      unit: { id: unit.id },
    });
  });

  it.each([
    [{}, 1],
    [{ maxUses: 3 }, 3],
  ])('created with %j admits %i of 10 concurrent users', async (input, expectedCount) => {
    const { inviteCode } = await createInvite(input);

    const responses = await Promise.all(
      Array.from({ length: 10 }, () => joinWithCode(api, inviteCode)),
    );

    expect(responses.filter((response) => response.ok)).toHaveLength(expectedCount);
  });

  it('expires after 30 days', async () => {
    const { inviteCode } = await createInvite();

    api.clock.advanceBy({ days: 30 });

    expect((await joinWithCode(api, inviteCode)).body.code).toBe('invalid_invite_code');
  });

  it('stops working when it is revoked', async () => {
    const { id, inviteCode } = await createInvite();

    await community.manager.delete(`${community.path}/invites/${id}`).expect(204);

    expect((await joinWithCode(api, inviteCode)).body.code).toBe('invalid_invite_code');
  });

  it('is refused after the user has entered 10 wrong codes', async () => {
    const { inviteCode } = await createInvite();
    const user = await createUser(api);

    await Promise.all(Array.from({ length: 10 }, () => acceptInvite('2222-2222-2222', user)));

    expect((await acceptInvite(inviteCode, user)).status).toBe(429);
  });

  it('adds a second community to a user', async () => {
    const resident = await createResident(await createTestCommunity(api, { name: 'Birch House' }));

    await acceptInvite((await createInvite()).inviteCode, resident);

    const { items } = (await resident.get('/memberships')).body;
    expect(items.map((membership) => membership.community.name)).toEqual([
      'Birch House',
      'Maple Court',
    ]);
  });

  it('gives a manager a unit without changing their role', async () => {
    const manager = await createManager(community);

    const response = await acceptInvite((await createInvite()).inviteCode, manager);

    expect(response.body).toMatchObject({
      id: manager.membershipId,
      role: 'manager',
      unitId: unit.id,
    });
  });

  it('stays usable after a resident of another unit was refused', async () => {
    const { inviteCode } = await createInvite();

    const errorResponse = await acceptInvite(inviteCode, await createResident(community));

    expect(errorResponse.body.code).toBe('already_in_another_unit');
    expect((await joinWithCode(api, inviteCode)).status).toBe(201);
  });
});
