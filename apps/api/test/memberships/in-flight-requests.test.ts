import { Readable } from 'node:stream';
import { normalizeOneTimeCode } from '@foyer/contracts/one-time-codes';
import { describe, expect, it } from 'vitest';
import { SessionsService } from '../../src/auth/sessions.service';
import { DirectionsService } from '../../src/directions/directions.service';
import { InviteDeliveriesService } from '../../src/invites/invite-deliveries.service';
import { InvitesService } from '../../src/invites/invites.service';
import { RosterImportsService } from '../../src/roster-imports/roster-imports.service';
import { UsersService } from '../../src/users/users.service';
import { VideosService } from '../../src/videos/videos.service';
import {
  createManager,
  createResident,
  createTestCommunity,
  createUnit,
  createUser,
} from '../support/factories';
import { createEmail, moveOut } from '../support/resident-factories';
import { setUpTestApi } from '../support/set-up-test-api';

// These tests call services directly, as a request does once PrincipalGuard has admitted it.
const api = await setUpTestApi();
const community = await createTestCommunity(api);
const { app } = api;
const { manager, path } = community;

async function getPrincipal(member) {
  return (await app.get(SessionsService).authenticateToken(member.token)).memberships[0];
}

describe('a request in flight during a move-out', () => {
  it('cannot leave directions for the unit’s next resident', async () => {
    const ana = await getPrincipal(await createResident(community));
    await moveOut(community, ana);

    const update = app.get(DirectionsService).updateDirections(ana, { directionsText: 'Call Ana' });

    await expect(update).rejects.toMatchObject({ body: { code: 'not_found' } });
  });
});

describe('a request in flight during a demotion', () => {
  const roster = { bytes: Buffer.from('Unit,Name\n101,Hannah Weiss'), options: {} };

  it.each([
    [
      'create an invite code',
      (sam) => app.get(InvitesService).createInvite(sam, { role: 'manager', maxUses: 1 }),
    ],
    [
      'email a manager invite',
      (sam) => app.get(InviteDeliveriesService).emailManager(sam, createEmail()),
    ],
    ['create invite letters', (sam) => app.get(InviteDeliveriesService).createLetters(sam, {})],
    ['import a roster', (sam) => app.get(RosterImportsService).importRoster(sam, roster)],
    [
      'publish a video',
      (sam) =>
        app.get(VideosService).uploadVideo(sam, { title: 'Tour' }, Readable.from(Buffer.alloc(8))),
    ],
  ])('cannot %s', async (_action, finishRequest) => {
    const sam = await getPrincipal(
      await createManager(community, { unit: await createUnit(community) }),
    );
    await manager
      .patch(`${path}/memberships/${sam.membershipId}`, { role: 'resident' })
      .expect(204);

    await expect(finishRequest(sam)).rejects.toMatchObject({ body: { code: 'managers_only' } });
  });
});

describe('a request in flight during an account’s deletion', () => {
  it('cannot join a community', async () => {
    const user = await createUser(api);
    const { body: invite } = await manager.post(`${path}/invites`, { role: 'manager' }).expect(201);
    const inviteCode = normalizeOneTimeCode(invite.inviteCode);
    await user.delete('/users/me').expect(204);

    const join = app.get(InvitesService).acceptInvite(user.userId, inviteCode, '127.0.0.1');

    await expect(join).rejects.toMatchObject({ statusCode: 401 });
  });

  it('cannot restore the name', async () => {
    const user = await createUser(api);
    await user.delete('/users/me').expect(204);

    const result = await app
      .get(UsersService)
      .updateUser(user.userId, { displayName: 'Ana Silva' });

    expect(result.displayName).toBe('Deleted account');
  });
});
