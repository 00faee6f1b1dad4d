import { describe, expect, it } from 'vitest';
import {
  createDoor,
  createResident,
  createTestCommunity,
  createUnit,
  createUser,
} from '../../support/factories';
import { setUpTestApi } from '../../support/set-up-test-api';
import { createUnpairedKiosk } from '../../support/test-kiosks';

const api = await setUpTestApi({ environment: { MAPBOX_TOKEN: 'pk.test' } });
const community = await createTestCommunity(api);

async function getPolicy({ id }) {
  return (await api.anonymous.get(`/privacy-policy?communityId=${id}`).expect(200)).body;
}

async function createInviteCode() {
  const input = { role: 'resident', unitId: (await createUnit(community)).id };
  return (await community.manager.post(`${community.path}/invites`, input)).body.inviteCode;
}

describe('the privacy page', () => {
  it('is public, and names only the services that are configured', async () => {
    expect(await getPolicy(community)).toEqual({
      communityId: community.id,
      communityName: 'Maple Court',
      address: '100 Maple Street, Oakland, CA',
      privacyContact: '',
      accessLogRetentionDays: 90,
      hasKiosk: false,
      hasApiKey: false,
      outsideServices: ['email', 'maps'],
    });
  });

  it('follows the community’s settings', async () => {
    const otherCommunity = await createTestCommunity(api);
    const { manager, path } = otherCommunity;
    await createUnpairedKiosk(manager, await createDoor(otherCommunity));

    await manager.patch(path, {
      accessLogRetentionDays: 30,
      privacyContact: 'office@maple.test',
      smartHomeEnabled: true,
      smartHomeUrl: 'https://home.test',
    });

    expect(await getPolicy(otherCommunity)).toMatchObject({
      accessLogRetentionDays: 30,
      privacyContact: 'office@maple.test',
      hasKiosk: true,
      outsideServices: ['email', 'maps', 'smart_home'],
    });
  });

  it('can be read with an invite code, which stays usable', async () => {
    const [user, inviteCode] = [await createUser(api), await createInviteCode()];

    const response = await user.post('/privacy-policy/lookup', { inviteCode });

    expect(response.body.communityName).toBe('Maple Court');
    expect((await user.post('/memberships', { inviteCode })).status).toBe(201);
  });

  it('counts a wrong invite code against the limit for joining', async () => {
    const user = await createUser(api);
    const wrongCode = (await createInviteCode()).replace(/\w/g, 'A');
    for (let attemptCount = 0; attemptCount < 10; attemptCount += 1) {
      await user.post('/privacy-policy/lookup', { inviteCode: wrongCode });
    }

    const response = await user.post('/memberships', { inviteCode: await createInviteCode() });

    expect(response.status).toBe(429);
  });
});

describe('acceptance', () => {
  it('is recorded when joining', async () => {
    const [user, inviteCode] = [await createUser(api), await createInviteCode()];
    api.clock.advanceBy({ minutes: 1 });

    const response = await user.post('/memberships', { inviteCode, acceptsPrivacyPolicy: true });

    expect(response.body.privacyAcceptedAt).toBe(api.clock.getNow().toISOString());
  });

  it('is not assumed for a client that does not ask', async () => {
    const [user, inviteCode] = [await createUser(api), await createInviteCode()];

    const response = await user.post('/memberships', { inviteCode }).expect(201);

    expect(response.body.privacyAcceptedAt).toBeNull();
  });

  it('keeps its first time when repeated', async () => {
    const resident = await createResident(community);
    const path = `${community.path}/membership/privacy-acceptance`;
    api.clock.advanceBy({ minutes: 1 });
    const firstTime = api.clock.getNow().toISOString();
    await resident.put(path).expect(200);
    api.clock.advanceBy({ minutes: 1 });

    expect((await resident.put(path)).body.privacyAcceptedAt).toBe(firstTime);
  });
});
