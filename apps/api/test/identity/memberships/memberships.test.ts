import { describe, expect, it } from 'vitest';
import { createResident, createTestCommunity } from '../../support/factories';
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
