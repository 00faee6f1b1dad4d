import { describe, expect, it, vi } from 'vitest';
import { SessionsService } from '#identity/auth/sessions.service';
import { issueBleCredential } from '../../support/ble-credentials';
import {
  createManager,
  createResident,
  createTestCommunity,
  createUser,
} from '../../support/factories';
import { createOnlineDoor } from '../../support/fake-door-controller';
import { sendBeforeCommit } from '../../support/races';
import { moveOut, updateMember } from '../../support/resident-factories';
import { setUpTestApi } from '../../support/set-up-test-api';
import { connectSocket, waitForEvent } from '../../support/test-sockets';

const api = await setUpTestApi();
const community = await createTestCommunity(api);
const otherCommunity = await createTestCommunity(api);

function signOutMember({ membershipId }, manager = community.manager) {
  return manager.delete(`${community.path}/memberships/${membershipId}/sessions`);
}

async function isSignedIn(device) {
  return (await device.get('/users/me')).ok;
}

describe('a manager’s sign-out of a resident', () => {
  it('ends the session of each device', async () => {
    const phone = await createResident(community);
    const tablet = await createUser(api, { email: phone.email });

    await signOutMember(phone).expect(204);

    expect([await isSignedIn(phone), await isSignedIn(tablet)]).toEqual([false, false]);
  });

  it('disconnects sockets', async () => {
    const ana = await createResident(community);
    const disconnection = waitForEvent(await connectSocket(ana), 'disconnect');

    await signOutMember(ana).expect(204);

    expect(await disconnection).toBe('io server disconnect');
  });

  it.each([
    ['the community', community],
    ['another community where they live', otherCommunity],
  ])('revokes their BLE credentials in %s', async (_name, doorCommunity) => {
    const ana = await createResident(community);
    await createResident(otherCommunity, { email: ana.email });
    const onlineDoor = await createOnlineDoor(doorCommunity);
    const credential = await issueBleCredential(ana, doorCommunity, onlineDoor);

    await signOutMember(ana).expect(204);

    expect(await credential.isRevoked()).toBe(true);
  });

  it('keeps the membership for their next sign-in', async () => {
    const ana = await createResident(community);
    await signOutMember(ana).expect(204);

    const newPhone = await createUser(api, { email: ana.email });

    expect((await newPhone.get('/memberships')).body.items).toMatchObject([
      { id: ana.membershipId },
    ]);
  });

  it('leaves a housemate signed in', async () => {
    const ana = await createResident(community);
    const ben = await createResident(community, { unit: ana.unit });

    await signOutMember(ana).expect(204);

    expect(await isSignedIn(ben)).toBe(true);
  });

  it('is refused after ten in a day', async () => {
    const ana = await createResident(community);
    for (let count = 0; count < 10; count++) await signOutMember(ana).expect(204);

    expect((await signOutMember(ana)).status).toBe(429);
  });

  it('gives 404 once they have moved out', async () => {
    const ana = await createResident(community);
    await moveOut(community, ana);

    expect((await signOutMember(ana)).status).toBe(404);
  });

  it('gives 404 for another community’s membership', async () => {
    expect((await signOutMember(await createResident(otherCommunity))).status).toBe(404);
  });
});

it('leaves no audit record if the sessions do not end', async () => {
  const ana = await createResident(community);
  const { sessionsRevoked } = api.app.get(SessionsService);
  vi.spyOn(sessionsRevoked, 'runHandlers').mockRejectedValueOnce(new Error('Handler failed'));

  await signOutMember(ana).expect(500);

  expect(
    await api.runQuery('select from audit_events where subject_id = $1', [ana.membershipId]),
  ).toEqual([]);
});

it('is refused for a manager who is being demoted', async () => {
  const [ana, sam] = [await createResident(community), await createManager(community)];

  const [, response] = await sendBeforeCommit(
    api,
    () => updateMember(community, sam, { role: 'concierge' }).expect(204),
    () => signOutMember(ana, sam),
  );

  expect(response.body.code).toBe('managers_only');
});

describe('a sign-out of two devices with BLE credentials', () => {
  async function createFixture() {
    const onlineDoor = await createOnlineDoor(community);
    const phone = await createResident(community);
    const tablet = await createUser(api, { email: phone.email });
    const credentials = [
      await issueBleCredential(tablet, community, onlineDoor),
      await issueBleCredential(phone, community, onlineDoor),
    ];
    return { phone, credentials, doorPath: `${community.path}/doors/${onlineDoor.door.id}` };
  }

  it('revokes the credential of each', async () => {
    const { phone, credentials } = await createFixture();

    await signOutMember(phone).expect(204);

    expect(await Promise.all(credentials.map(({ isRevoked }) => isRevoked()))).toEqual([
      true,
      true,
    ]);
  });

  it.each([
    ['a move-out', ({ phone }) => moveOut(community, phone)],
    [
      'a change of the door',
      ({ doorPath }) => community.manager.patch(doorPath, { audience: 'managers' }),
    ],
  ])('does not deadlock with %s', async (_name, sendRequest) => {
    const fixture = await createFixture();

    const responses = await Promise.all([signOutMember(fixture.phone), sendRequest(fixture)]);

    expect(responses.map(({ ok }) => ok)).toEqual([true, true]);
  });
});

describe('a resident who manages another community', () => {
  async function createManagingResident() {
    const { email } = await createManager(otherCommunity);
    return createResident(community, { email });
  }

  it('stays signed in when the caller does not manage that community', async () => {
    const sam = await createManagingResident();

    const response = await signOutMember(sam);

    expect(response.body.code).toBe('manages_other_community');
    expect(await isSignedIn(sam)).toBe(true);
  });

  it('is signed out by a manager of both communities', async () => {
    const sam = await createManagingResident();
    const regionalManager = await createManager(community, { email: otherCommunity.manager.email });

    await signOutMember(sam, regionalManager).expect(204);

    expect(await isSignedIn(sam)).toBe(false);
  });
});
