import { describe, expect, it } from 'vitest';
import { createResident, createTestCommunity } from '../../support/factories';
import { createOnlineDoor, tapDoor } from '../../support/fake-door-controller';
import { issueKey, unlockWithKey } from '../../support/key-factories';
import { setUpTestApi } from '../../support/set-up-test-api';
import { collectEvents, connectSocket } from '../../support/test-sockets';

const api = await setUpTestApi();
const community = await createTestCommunity(api);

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

describe('leaving a community', () => {
  it('ends the resident’s taps', async () => {
    const resident = await createResident(community);
    const { door } = await createOnlineDoor(community);

    await resident.delete(`${community.path}/membership`).expect(204);

    expect((await tapDoor(resident, door)).status).toBe(404);
  });

  it('revokes the resident’s keys', async () => {
    const resident = await createResident(community);
    const { door } = await createOnlineDoor(community);
    const key = await issueKey(resident, [door]);

    await resident.delete(`${community.path}/membership`).expect(204);

    expect((await unlockWithKey(key, door)).body.code).toBe('revoked');
  });

  it('keeps the account and its other communities', async () => {
    const otherCommunity = await createTestCommunity(api);
    const resident = await createResident(community);
    await createResident(otherCommunity, { email: resident.email });

    await resident.delete(`${community.path}/membership`).expect(204);

    expect((await resident.get('/memberships')).body.items).toMatchObject([
      { communityId: otherCommunity.id },
    ]);
  });

  it('is refused for the last manager', async () => {
    const { manager, path } = await createTestCommunity(api);

    expect((await manager.delete(`${path}/membership`)).body.code).toBe('last_manager');
  });
});
