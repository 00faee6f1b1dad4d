import { describe, expect, it } from 'vitest';
import { createCallFixture } from '../../intercom/visits/call-fixture';
import { issueBleCredential } from '../../support/ble-credentials';
import { createResident, createTestCommunity, createUnit } from '../../support/factories';
import { createOnlineDoor, tapDoor } from '../../support/fake-door-controller';
import { issueKey, unlockWithKey } from '../../support/key-factories';
import { adjustPoints } from '../../support/perks-factories';
import {
  addResident,
  createLetters,
  getHousehold,
  joinWithCode,
  moveOut,
} from '../../support/resident-factories';
import { setUpTestApi } from '../../support/set-up-test-api';
import { connectSocket, waitForEvent } from '../../support/test-sockets';
import { createTicket } from '../../support/ticket-factories';
import { listCalledMemberIds } from './kiosk-queries';

const api = await setUpTestApi();
const community = await createTestCommunity(api);
const { manager, path } = community;

describe('a move-out', () => {
  it('is logged with its time and manager', async () => {
    const ana = await createResident(community);
    api.clock.advanceBy({ minutes: 1 });

    await moveOut(community, ana);

    const { moveOuts } = await getHousehold(community, ana.unit);
    expect(moveOuts).toMatchObject([{ displayName: 'Ana Silva', endedByName: 'Morgan Reyes' }]);
    expect(new Date(moveOuts[0].endedAt)).toEqual(api.clock.getNow());
  });

  it('ends unlocks', async () => {
    const ana = await createResident(community);
    const { door, controller } = await createOnlineDoor(community);

    await moveOut(community, ana);

    expect((await tapDoor(ana, door)).status).toBe(404);
    expect(controller.commands).toEqual([]);
  });

  it('withdraws a ticket’s permission to enter', async () => {
    const ana = await createResident(community);
    const ticket = await createTicket(community, ana, { permissionToEnter: true });

    await moveOut(community, ana);

    expect((await manager.get(ticket.path)).body.permissionToEnter).toBe(false);
  });

  it('revokes shared keys', async () => {
    const ana = await createResident(community);
    const { door } = await createOnlineDoor(community);
    const key = await issueKey(ana, [door]);

    await moveOut(community, ana);

    expect((await unlockWithKey(key, door)).body.code).toBe('revoked');
  });

  it('ends the call that the resident has answered', async () => {
    const { ana, startCall } = await createCallFixture(community);
    const call = await startCall();
    await call.answerAs(ana);

    await moveOut(community, ana);

    expect(await call.getVisit()).toMatchObject({ callState: 'answered', isEnded: true });
  });

  it('leaves the resident out of later calls to the unit', async () => {
    const ana = await createResident(community);
    const ben = await createResident(community, { unit: ana.unit });

    await moveOut(community, ana);

    expect(await listCalledMemberIds(community, ana.unit)).toEqual([ben.membershipId]);
  });

  it('disconnects sockets', async () => {
    const ana = await createResident(community);
    const disconnection = waitForEvent(await connectSocket(ana), 'disconnect');

    await moveOut(community, ana);

    expect(await disconnection).toBe('io server disconnect');
  });

  it('revokes BLE credentials at the controller', async () => {
    const ana = await createResident(community);
    const credential = await issueBleCredential(ana, community, await createOnlineDoor(community));

    await moveOut(community, ana);

    expect(await credential.isRevoked()).toBe(true);
  });

  it.each([
    ['letter', async (unit) => (await createLetters(community, { unitId: unit.id }))[0].inviteCode],
    [
      'code',
      async ({ id }) =>
        (await manager.post(`${path}/invites`, { role: 'resident', unitId: id })).body.inviteCode,
    ],
  ])('revokes the unit’s unused %s', async (_name, createCode) => {
    const ana = await createResident(community);
    const inviteCode = await createCode(ana.unit);

    await moveOut(community, ana);

    expect((await joinWithCode(api, inviteCode)).body.code).toBe('invalid_invite_code');
  });

  it('gives 404 for another community’s member', async () => {
    const { membershipId } = await createResident(await createTestCommunity(api));

    expect((await manager.delete(`${path}/memberships/${membershipId}`)).status).toBe(404);
  });

  it('leaves a housemate’s key working', async () => {
    const { ana, ben, door } = await createCallFixture(community);
    const key = await issueKey(ben, [door]);

    await moveOut(community, ana);

    expect((await unlockWithKey(key, door)).status).toBe(200);
  });
});

describe('the next resident of the unit', () => {
  async function createResidentWithHistory() {
    const { ana, ben, door, startCall } = await createCallFixture(community);
    await moveOut(community, ben);
    await tapDoor(ana, door);
    await unlockWithKey(await issueKey(ana, [door]), door);
    await (await startCall()).cancelAtKiosk();
    await createTicket(community, ana, { state: 'in_progress' });
    await adjustPoints(community, ana, 50);
    return ana;
  }

  async function replaceResident(resident) {
    await moveOut(community, resident);
    return createResident(community, { unit: resident.unit, displayName: 'Noor Haddad' });
  }

  async function getDirectionsText(resident) {
    return (await resident.get('/memberships')).body.items[0].unit.directionsText;
  }

  async function createDirectionsAuthor() {
    const unit = await createUnit(community, { directionsText: 'Second floor' });
    const ana = await createResident(community, { unit });
    await ana.patch(`${path}/directions`, { directionsText: 'Call Ana' }).expect(200);
    return ana;
  }

  it.each(['keys', 'tickets', 'points/entries', 'notifications', 'activity'])(
    'sees none of the former resident’s %s',
    async (listPath) => {
      const ana = await createResidentWithHistory();
      expect((await ana.get(`${path}/${listPath}`)).body.items.length).toBeGreaterThan(0);

      const noor = await replaceResident(ana);

      expect((await noor.get(`${path}/${listPath}`)).body.items).toEqual([]);
    },
  );

  it('cannot open the former resident’s ticket by its id', async () => {
    const ana = await createResident(community);
    const ticket = await createTicket(community, ana);

    const noor = await replaceResident(ana);

    expect((await noor.get(ticket.path)).status).toBe(404);
  });

  it('sees nobody of the former household', async () => {
    const ana = await createResident(community);
    await addResident(community, ana.unit);
    await ana
      .post(`${path}/household-requests`, { displayName: 'Jo', email: 'jo@example.com' })
      .expect(201);

    const noor = await replaceResident(ana);

    expect((await noor.get(`${path}/household`)).body).toEqual({
      members: [{ id: noor.membershipId, displayName: 'Noor Haddad' }],
      requests: [],
    });
  });

  it('gets management’s directions instead of the former resident’s', async () => {
    const noor = await replaceResident(await createDirectionsAuthor());

    expect(await getDirectionsText(noor)).toBe('Second floor');
  });

  it.each([
    ['saved the resident’s text unchanged', 'Call Ana', 'Second floor'],
    ['rewrote the resident’s text', 'Third floor', 'Third floor'],
  ])(
    'gets management’s directions after a manager %s',
    async (_name, directionsText, expectedText) => {
      const ana = await createDirectionsAuthor();
      await manager.patch(`${path}/units/${ana.unit.id}`, { floor: 3, directionsText }).expect(200);

      const noor = await replaceResident(ana);

      expect(await getDirectionsText(noor)).toBe(expectedText);
    },
  );
});
