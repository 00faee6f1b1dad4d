import { randomBytes } from 'node:crypto';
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
import { sendUntilBlocked } from '../../support/races';
import { moveOut } from '../../support/resident-factories';
import { setUpTestApi } from '../../support/set-up-test-api';
import { connectSocket, waitForEvent } from '../../support/test-sockets';

const api = await setUpTestApi();
const community = await createTestCommunity(api);
const otherCommunity = await createTestCommunity(api);

function signOutMember({ membershipId }, manager = community.manager) {
  return manager.delete(`${community.path}/memberships/${membershipId}/sessions`);
}

function requestCredentials(device, { path } = community) {
  const publicKey = randomBytes(32).toString('base64');
  return device.post(`${path}/ble-credentials`, { publicKey }).expect(200);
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

describe('a move-out between the sign-outs of two devices', () => {
  function sendAfterFirstRevocation(sendRequest) {
    const { sessionRevoked } = api.app.get(SessionsService);
    const runHandlers = sessionRevoked.runHandlers.bind(sessionRevoked);
    return new Promise((resolve) => {
      vi.spyOn(sessionRevoked, 'runHandlers').mockImplementationOnce(async (transaction, user) => {
        await runHandlers(transaction, user);
        resolve((await sendUntilBlocked(api, sendRequest)).response);
      });
    });
  }

  it('does not deadlock on their BLE credentials', async () => {
    await createOnlineDoor(community);
    const phone = await createResident(community);
    const tablet = await createUser(api, { email: phone.email });
    // The move-out then revokes the credentials in the opposite order to the sign-out.
    await requestCredentials(tablet);
    await requestCredentials(phone);
    const moveOutResponse = sendAfterFirstRevocation(() =>
      community.manager.delete(`${community.path}/memberships/${phone.membershipId}`),
    );

    const responses = await Promise.all([signOutMember(phone), moveOutResponse]);

    expect(responses.map(({ status }) => status)).toEqual([204, 204]);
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
