import { describe, expect, it } from 'vitest';
import { MovesService } from '#identity/memberships/moves.service';
import { issueBleCredential } from '../../support/ble-credentials';
import {
  createDoor,
  createManager,
  createResident,
  createTestCommunity,
} from '../../support/factories';
import { createOnlineDoor, tapDoor } from '../../support/fake-door-controller';
import { issueKey, unlockWithKey } from '../../support/key-factories';
import {
  getFutureInstant,
  joinWithCode,
  listNotifications,
  updateMember,
} from '../../support/resident-factories';
import { setUpTestApi } from '../../support/set-up-test-api';
import { createPairedKiosk, enterPin } from '../../support/test-kiosks';
import { listCalledMemberIds, listDirectoryNames } from './kiosk-queries';

const api = await setUpTestApi();
const community = await createTestCommunity(api);
const { manager, path } = community;

describe('a scheduled move-out', () => {
  async function scheduleMoveOut(member) {
    const endsAt = getFutureInstant(api, 30);
    await updateMember(community, member, { endsAt }).expect(204);
    return endsAt;
  }

  it('leaves the doors working until its last millisecond', async () => {
    const ana = await createResident(community);
    api.clock.setTime(Date.parse(await scheduleMoveOut(ana)) - 1);
    const { door } = await createOnlineDoor(community);

    expect((await tapDoor(ana, door)).status).toBe(200);
  });

  it('ends taps without a job', async () => {
    const ana = await createResident(community);
    api.clock.setTime(await scheduleMoveOut(ana));
    const { door } = await createOnlineDoor(community);

    expect((await tapDoor(ana, door)).status).toBe(404);
  });

  it('ends a key’s link without a job', async () => {
    const ana = await createResident(community);
    const door = await createDoor(community);
    const key = await issueKey(ana, [door]);

    api.clock.setTime(await scheduleMoveOut(ana));

    expect((await unlockWithKey(key, door)).body.code).toBe('revoked');
  });

  it('ends a key’s PIN without a job', async () => {
    const ana = await createResident(community);
    const door = await createDoor(community);
    const kiosk = await createPairedKiosk(manager, door);
    const key = await issueKey(ana, [door]);

    api.clock.setTime(await scheduleMoveOut(ana));

    expect((await enterPin(kiosk, key.pin)).status).toBe(403);
  });

  it('ends calls without a job', async () => {
    const ana = await createResident(community);

    api.clock.setTime(await scheduleMoveOut(ana));

    expect(await listCalledMemberIds(community, ana.unit)).toEqual([]);
  });

  it('ends the directory entry without a job', async () => {
    const ana = await createResident(community);
    await ana.patch(`${path}/membership`, { listedInDirectory: true }).expect(200);

    api.clock.setTime(await scheduleMoveOut(ana));

    expect(await listDirectoryNames(community, ana.unit)).toEqual([]);
  });

  it('ends the unit’s codes without a job', async () => {
    const ana = await createResident(community);
    const invite = await manager.post(`${path}/invites`, { role: 'resident', unitId: ana.unit.id });

    api.clock.setTime(await scheduleMoveOut(ana));

    expect((await joinWithCode(api, invite.body.inviteCode)).body.code).toBe('invalid_invite_code');
  });

  it('is the expiry of new Bluetooth credentials', async () => {
    const ana = await createResident(community);
    const endsAt = await scheduleMoveOut(ana);

    const { claims } = await issueBleCredential(ana, community, await createOnlineDoor(community));

    expect(claims.expiresAtMs).toBe(new Date(endsAt).setMilliseconds(0));
  });

  it('revokes a Bluetooth credential that would outlive it', async () => {
    const ana = await createResident(community);
    const entrance = await createOnlineDoor(community);
    const credential = await issueBleCredential(ana, community, entrance);

    await scheduleMoveOut(ana);

    expect(await credential.isRevoked()).toBe(true);
  });

  it('lets the phone replace that credential with a valid one', async () => {
    const ana = await createResident(community);
    const entrance = await createOnlineDoor(community);
    await issueBleCredential(ana, community, entrance);
    await scheduleMoveOut(ana);

    const credential = await issueBleCredential(ana, community, entrance);

    expect(await credential.isRevoked()).toBe(false);
  });

  it('is mailed to the resident', async () => {
    const ana = await createResident(community);
    await scheduleMoveOut(ana);

    await api.runDueJobs();

    expect(api.outbox.findLastMessage(ana.email)).toMatchObject({
      subject: 'Maple Court: Your move-out is scheduled',
    });
  });

  it('is announced to the resident in the community’s time zone', async () => {
    const ana = await createResident(community);

    await updateMember(community, ana, { endsAt: '2036-01-31T20:00:00Z' }).expect(204);

    expect(await listNotifications(community, ana)).toMatchObject([
      {
        body: 'Your access and the keys you shared end on Thursday, January 31, 2036 at 12:00 PM.',
      },
    ]);
  });

  it('is logged with its instant and its manager when the job runs late', async () => {
    const ana = await createResident(community);
    const endsAt = await scheduleMoveOut(ana);
    api.clock.advanceBy({ hours: 3 });

    await api.app.get(MovesService).endAllDueMemberships();

    const rows = await api.runQuery(
      'select ended_at, ended_by_user_id from memberships where id = $1',
      [ana.membershipId],
    );
    expect(rows).toEqual([{ ended_at: new Date(endsAt), ended_by_user_id: manager.userId }]);
  });

  it('can be cancelled', async () => {
    const ana = await createResident(community);
    const endsAt = await scheduleMoveOut(ana);

    await updateMember(community, ana, { endsAt: null }).expect(204);

    api.clock.setTime(endsAt);
    expect((await ana.get(`${path}/household`)).status).toBe(200);
  });

  it('cannot be cancelled once its instant has come', async () => {
    const ana = await createResident(community);
    api.clock.setTime(await scheduleMoveOut(ana));

    expect((await updateMember(community, ana, { endsAt: null })).status).toBe(404);
  });

  it('cannot be in the past', async () => {
    const ana = await createResident(community);

    const response = await updateMember(community, ana, { endsAt: '2020-01-01T00:00:00Z' });

    expect(response.body.fieldErrors).toEqual({ endsAt: 'Choose a time in the future' });
  });

  it('is refused for the last manager who stays', async () => {
    const otherCommunity = await createTestCommunity(api);
    const endsAt = getFutureInstant(api, 30);
    await updateMember(otherCommunity, await createManager(otherCommunity), { endsAt }).expect(204);

    const response = await updateMember(otherCommunity, otherCommunity.manager, { endsAt });

    expect(response.body.code).toBe('last_manager');
  });
});
