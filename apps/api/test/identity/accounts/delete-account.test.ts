import { describe, expect, it } from 'vitest';
import { KnownResidentsService } from '#occupancy/expected-residents/known-residents.service';
import { TicketErasureService } from '#resident-services/tickets/ticket-erasure.service';
import { findTablesContaining } from '../../support/database-search';
import {
  createManager,
  createResident,
  createTestCommunity,
  createUser,
} from '../../support/factories';
import { createOnlineDoor, tapDoor } from '../../support/fake-door-controller';
import { issueKey, unlockWithKey } from '../../support/key-factories';
import { createResidentWithData, PERSONAL_TEXTS } from '../../support/personal-data-factories';
import { moveOut } from '../../support/resident-factories';
import { setUpTestApi } from '../../support/set-up-test-api';
import { listStoredPhotoIds } from '../../support/storage-search';
import { createTicket, uploadPhoto } from '../../support/ticket-factories';

const api = await setUpTestApi();
const community = await createTestCommunity(api);

function deleteAccount(user) {
  return user.delete('/users/me').expect(204);
}

it('removes the name, email address and phone number from every table', async () => {
  const { zelda } = await createResidentWithData(await createTestCommunity(api));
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
  const { zelda } = await createResidentWithData(formerCommunity);
  await moveOut(formerCommunity, zelda);

  await deleteAccount(zelda);

  expect(await findTablesContaining(api, PERSONAL_TEXTS)).toEqual([]);
});

it('deletes the stored files of the user’s photos, and no others', async () => {
  await api.runDueJobs();
  const earlierPhotoIds = await listStoredPhotoIds(api);
  const [ana, ben] = [await createResident(community), await createResident(community)];
  const { body: attachedPhoto } = await uploadPhoto(community, ana);
  await createTicket(community, ana, { photoUrls: [attachedPhoto.url], state: 'closed' });
  await uploadPhoto(community, ana);
  const { body: otherPhoto } = await uploadPhoto(community, ben);

  await deleteAccount(ana);
  await api.runDueJobs();

  expect(await listStoredPhotoIds(api)).toEqual([...earlierPhotoIds, otherPhoto.id].sort());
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

it('exports a deleted account’s guest as "Guest"', async () => {
  const ana = await createResident(community);
  const { door } = await createOnlineDoor(community);
  await unlockWithKey(await issueKey(ana, [door]), door).expect(200);

  await deleteAccount(ana);

  const { text } = await community.manager.get(
    `${community.path}/access-events/export?doorId=${door.id}`,
  );
  expect(text).toMatch(/Main entrance"?,"?Guest/);
});

describe('tickets', () => {
  async function createOrphanedTicket() {
    const ana = await createResident(community);
    const { body: photo } = await uploadPhoto(community, ana);
    const { path } = await createTicket(community, ana, {
      photoUrls: [photo.url],
      state: 'in_progress',
    });
    await ana.post(`${path}/comments`, { body: 'Still dripping' }).expect(201);
    await community.manager.post(`${path}/comments`, { body: 'Plumber booked' }).expect(201);
    await deleteAccount(ana);
    await api.runDueJobs();
    return {
      photo,
      getTicket: async () => (await community.manager.get(path).expect(200)).body,
      setState: (state) => community.manager.post(`${path}/transitions`, { state }).expect(200),
    };
  }

  it('an open ticket keeps its description and photos', async () => {
    const { getTicket, photo } = await createOrphanedTicket();

    expect((await getTicket()).description).toBe('The kitchen faucet drips');
    expect(await listStoredPhotoIds(api)).toContain(photo.id);
  });

  it('a ticket keeps the staff’s comments and loses the resident’s', async () => {
    const { getTicket } = await createOrphanedTicket();

    const comments = (await getTicket()).timeline.flatMap(({ body }) => body ?? []);

    expect(comments).toEqual(['Plumber booked']);
  });

  it('closing the ticket removes its description and photos', async () => {
    const { getTicket, photo, setState } = await createOrphanedTicket();

    await setState('resolved');
    await setState('closed');
    await api.runDueJobs();

    expect((await getTicket()).description).toBe('Removed with the resident’s personal data.');
    expect(await listStoredPhotoIds(api)).not.toContain(photo.id);
  });

  it('a resolved ticket loses its description once it cannot be reopened', async () => {
    const { getTicket, setState } = await createOrphanedTicket();
    await setState('resolved');

    api.clock.advanceBy({ days: 15 });
    await api.app.get(TicketErasureService).redactAllFinishedTickets();

    expect((await getTicket()).description).toBe('Removed with the resident’s personal data.');
  });

  it('a closed ticket that staff filed outlasts their account', async () => {
    const sam = await createManager(community);
    const ticket = await createTicket(community, sam, { unitId: null, state: 'closed' });

    await deleteAccount(sam);

    expect((await community.manager.get(ticket.path)).body.description).toBe(
      'The kitchen faucet drips',
    );
  });

  it('a manager’s comments outlast their account', async () => {
    const [ana, sam] = [await createResident(community), await createManager(community)];
    const ticket = await createTicket(community, ana);
    await sam.post(`${ticket.path}/comments`, { body: 'Plumber booked' }).expect(201);

    await deleteAccount(sam);

    expect((await ana.get(ticket.path)).text).toContain('Plumber booked');
  });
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
