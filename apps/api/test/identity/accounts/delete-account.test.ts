import { readdir } from 'node:fs/promises';
import { expect, it } from 'vitest';
import { KnownResidentsService } from '#occupancy/expected-residents/known-residents.service';
import { findTablesContaining } from '../../support/database-search';
import {
  createManager,
  createResident,
  createTestCommunity,
  createUnit,
  createUser,
} from '../../support/factories';
import { createOnlineDoor, tapDoor } from '../../support/fake-door-controller';
import { issueKey, unlockWithKey } from '../../support/key-factories';
import { adjustPoints } from '../../support/perks-factories';
import { addResident, emailResident, moveOut } from '../../support/resident-factories';
import { setUpTestApi } from '../../support/set-up-test-api';
import { createTicket, uploadPhoto } from '../../support/ticket-factories';

const ZELDA = { displayName: 'Zelda Quartermain', email: 'zq@example.com', phone: '+15105550142' };
const PERSONAL_TEXTS = ['Quartermain', 'zq@example.com', '5105550142'];

const api = await setUpTestApi();
const community = await createTestCommunity(api);

function deleteAccount(user) {
  return user.delete('/users/me').expect(204);
}

/** Joins by invite, and puts her name into every text that she or a manager can write about her. */
async function createResidentWithData(community) {
  const { manager, path } = community;
  const text = 'Ask for Zelda Quartermain';
  const { door } = await createOnlineDoor(community);
  const unit = await createUnit(community);
  await addResident(community, unit, { ...ZELDA, displayName: 'Housemate' });
  const inviteCode = await emailResident(community, await addResident(community, unit, ZELDA));
  const zelda = await createUser(api, ZELDA);
  await api.runQuery('update users set phone = $1 where id = $2', [ZELDA.phone, zelda.userId]);
  zelda.membershipId = (await zelda.post('/memberships', { inviteCode }).expect(201)).body.id;

  const ticket = await createTicket(community, zelda, { description: text, state: 'resolved' });
  await zelda.post(`${ticket.path}/comments`, { body: text });
  await manager.post(`${ticket.path}/comments`, { body: text });
  await zelda.post(`${ticket.path}/rating`, { score: 5, comment: text });
  await zelda.patch(`${path}/directions`, { directionsText: text });
  await zelda.post(`${path}/household-requests`, {
    displayName: 'Jo Quartermain',
    email: 'jo@example.com',
  });
  await unlockWithKey(await issueKey(zelda, [door], { holderName: text }), door);
  await adjustPoints(community, zelda, 50, { note: text });
  await tapDoor(zelda, door);
  await api.anonymous.post('/auth/codes', { identifier: ZELDA.email });
  await api.anonymous.post('/auth/codes', { identifier: ZELDA.phone });
  await api.runQuery('update sessions set device_name = $1 where id = $2', [text, zelda.sessionId]);
  return zelda;
}

it('removes the name, email address and phone number from every table', async () => {
  const zelda = await createResidentWithData(await createTestCommunity(api));
  expect(await findTablesContaining(api, PERSONAL_TEXTS)).toEqual([
    'audit_events',
    'expected_residents',
    'household_requests',
    'invites',
    'memberships',
    'notifications',
    'points_entries',
    'sessions',
    'shared_keys',
    'sign_in_codes',
    'ticket_entries',
    'ticket_ratings',
    'tickets',
    'units',
    'users',
  ]);

  await deleteAccount(zelda);

  expect(await findTablesContaining(api, PERSONAL_TEXTS)).toEqual([]);
});

it('also removes the data of a membership that ended earlier', async () => {
  const formerCommunity = await createTestCommunity(api);
  const zelda = await createResidentWithData(formerCommunity);
  await moveOut(formerCommunity, zelda);

  await deleteAccount(zelda);

  expect(await findTablesContaining(api, PERSONAL_TEXTS)).toEqual([]);
});

it('deletes the stored files of the user’s photos, and no others', async () => {
  const [ana, ben] = [await createResident(community), await createResident(community)];
  const { body: attachedPhoto } = await uploadPhoto(community, ana);
  await createTicket(community, ana, { photoUrls: [attachedPhoto.url] });
  await uploadPhoto(community, ana);
  const { body: otherPhoto } = await uploadPhoto(community, ben);

  await deleteAccount(ana);
  await api.runDueJobs();

  const paths = await readdir(api.config.STORAGE_DIRECTORY, { recursive: true });
  const photoIds = paths
    .filter((path) => path.endsWith('.jpg'))
    .map((path) => path.split('/').at(-2));
  expect(photoIds).toEqual([otherPhoto.id, otherPhoto.id]);
});

it('keeps the access log’s rows without the name', async () => {
  const ana = await createResident(community);
  const { door } = await createOnlineDoor(community);
  await tapDoor(ana, door).expect(200);

  await deleteAccount(ana);

  const response = await community.manager.get(`${community.path}/access-events?doorId=${door.id}`);
  expect(response.body.items).toMatchObject([
    { method: 'tap', result: 'granted', userName: 'Deleted account' },
  ]);
});

it('removes only a manager’s own comments from a resident’s ticket', async () => {
  const [ana, sam] = [await createResident(community), await createManager(community)];
  const ticket = await createTicket(community, ana);
  await ana.post(`${ticket.path}/comments`, { body: 'Still dripping' }).expect(201);
  await sam.post(`${ticket.path}/comments`, { body: 'Call me' }).expect(201);

  await deleteAccount(sam);

  const ticketText = (await ana.get(ticket.path)).text;
  expect(ticketText).toContain('The kitchen faucet drips');
  expect(ticketText).toContain('Still dripping');
  expect(ticketText).not.toContain('Call me');
});

it('signs out every device', async () => {
  const phone = await createUser(api);
  const tablet = await createUser(api, { email: phone.email });

  await deleteAccount(phone);

  expect((await tablet.get('/users/me')).status).toBe(401);
});

it('frees the address for a new, empty account', async () => {
  const ana = await createResident(community);
  await deleteAccount(ana);

  const user = await createUser(api, { email: ana.email });

  expect(user.userId).not.toBe(ana.userId);
  expect((await user.get('/memberships')).body.items).toEqual([]);
});

it('still lets an import recognise the person as moved out', async () => {
  const ana = await createResident(community);

  await deleteAccount(ana);

  const getStatus = await api.app
    .get(KnownResidentsService)
    .loadStatusLookup(api.database, community.id);
  const person = { unitId: ana.unit.id, displayName: 'Silva, Ana', email: null, phone: null };
  expect(getStatus(person)).toBe('moved_out');
});

it('is refused for a community’s last manager, who loses nothing', async () => {
  const { manager } = await createTestCommunity(api, { name: 'Cedar Lofts' });
  await createResident(community, { email: manager.email });

  const response = await manager.delete('/users/me');

  expect(response.body).toEqual({
    code: 'last_manager',
    reason: 'Cedar Lofts needs at least one manager. Add another manager first.',
  });
  expect((await manager.get('/memberships')).body.items).toHaveLength(2);
});
