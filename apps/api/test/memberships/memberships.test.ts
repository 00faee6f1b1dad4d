import { describe, expect, it } from 'vitest';
import { createManager, createResident, createTestCommunity } from '../support/factories';
import { setUpTestApi } from '../support/set-up-test-api';
import { collectEvents, connectSocket } from '../support/test-sockets';

const api = await setUpTestApi();
const community = await createTestCommunity(api);

const endMembership = (member, { manager, path } = community) =>
  manager.delete(`${path}/memberships/${member.membershipId}`);

describe('settings', () => {
  it('saves Do Not Disturb and leaves the other settings', async () => {
    const resident = await createResident(community);

    await resident.patch(`${community.path}/membership`, { dnd: true });

    expect((await resident.get('/memberships')).body.items).toMatchObject([
      { dnd: true, bleAutoUnlock: false },
    ]);
  });

  it('ignores a role or balance sent with a setting', async () => {
    const resident = await createResident(community);

    const response = await resident.patch(`${community.path}/membership`, {
      dnd: true,
      role: 'manager',
      pointsBalance: 9,
    });

    expect(response.body).toMatchObject({ role: 'resident', pointsBalance: 0 });
  });

  it('tells the user’s devices about a change', async () => {
    const resident = await createResident(community);
    const updates = collectEvents(await connectSocket(resident), 'memberships:update');

    await resident.patch(`${community.path}/membership`, { dnd: true });

    await expect.poll(() => updates.length).toBeGreaterThan(0);
  });
});

it('tells a resident’s devices when their unit changes', async () => {
  const resident = await createResident(community);
  const updates = collectEvents(await connectSocket(resident), 'memberships:update');

  await community.manager.patch(`${community.path}/units/${resident.unit.id}`, { floor: 7 });

  await expect.poll(() => updates.length).toBeGreaterThan(0);
});

describe('a move-out', () => {
  it('revokes the unit’s unused invites', async () => {
    const resident = await createResident(community);
    const invite = await community.manager.post(`${community.path}/invites`, {
      role: 'resident',
      unitId: resident.unit.id,
    });

    await endMembership(resident);

    expect((await resident.post('/memberships', invite.body)).body.code).toBe(
      'invalid_invite_code',
    );
  });

  it('revokes the manager invites that a removed manager created', async () => {
    const manager = await createManager(community);
    const invite = await manager.post(`${community.path}/invites`, { role: 'manager' });

    await endMembership(manager);

    expect((await manager.post('/memberships', invite.body)).body.code).toBe('invalid_invite_code');
  });

  it('does not reach a member of another community', async () => {
    const resident = await createResident(await createTestCommunity(api));

    expect((await endMembership(resident)).status).toBe(404);
  });

  it('leaves one manager when two remove each other at once', async () => {
    const sharedCommunity = await createTestCommunity(api);
    const secondManager = await createManager(sharedCommunity);

    const responses = await Promise.all([
      endMembership(secondManager, sharedCommunity),
      endMembership(sharedCommunity.manager, { ...sharedCommunity, manager: secondManager }),
    ]);

    expect(responses.filter((response) => response.ok)).toHaveLength(1);
  });
});
