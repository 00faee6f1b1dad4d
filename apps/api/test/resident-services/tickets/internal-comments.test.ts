import { randomUUID } from 'node:crypto';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createMember, createResident, createTestCommunity } from '../../support/factories';
import { listNotifications } from '../../support/resident-factories';
import { setUpTestApi } from '../../support/set-up-test-api';
import { collectEvents, connectSocket } from '../../support/test-sockets';
import { createTicket, uploadPhoto } from '../../support/ticket-factories';

const api = await setUpTestApi();
const community = await createTestCommunity(api);
const { manager, path } = community;
const technician = await createMember(community, 'technician');

function postInternalComment(author, ticket, fields = {}) {
  return author.post(`${ticket.path}/comments`, {
    body: 'Bill the resident',
    isInternal: true,
    ...fields,
  });
}

describe.each(['resident', 'concierge'])('a creator who is a %s with a unit', (role) => {
  async function createFixture() {
    const creator = await createResident(community);
    await manager.patch(`${path}/memberships/${creator.membershipId}`, { role }).expect(204);
    return { creator, ticket: await createTicket(community, creator) };
  }

  it('reads the same ticket, list and inbox after an internal comment', async () => {
    const { creator, ticket } = await createFixture();
    const paths = [ticket.path, `${path}/tickets`, `${path}/notifications`];
    const readResponses = () =>
      Promise.all(paths.map(async (url) => (await creator.get(url).expect(200)).body));
    const expectedResponses = await readResponses();
    api.clock.advanceBy({ minutes: 1 });

    await postInternalComment(technician, ticket).expect(201);

    expect(await readResponses()).toEqual(expectedResponses);
  });

  it('gets no socket event for it', async () => {
    const { creator, ticket } = await createFixture();
    const socket = await connectSocket(creator);
    onTestFinished(() => socket.close());
    const updates = collectEvents(socket, 'ticket:update');

    await postInternalComment(technician, ticket).expect(201);
    await technician.post(`${ticket.path}/transitions`, { state: 'in_progress' });

    await expect.poll(() => updates).toMatchObject([{ state: 'in_progress' }]);
  });

  it('cannot read it by repeating its requestId', async () => {
    const { creator, ticket } = await createFixture();
    const requestId = randomUUID();
    await postInternalComment(technician, ticket, { requestId }).expect(201);

    const response = await creator.post(`${ticket.path}/comments`, { body: 'Hello', requestId });

    expect(response.body.code).toBe('request_id_reused');
  });

  it('cannot write one', async () => {
    const { creator, ticket } = await createFixture();

    expect((await postInternalComment(creator, ticket)).status).toBe(403);
  });
});

it('shows an internal comment to other staff', async () => {
  const ticket = await createTicket(community, await createResident(community));

  await postInternalComment(technician, ticket);

  expect((await manager.get(ticket.path)).body.timeline.at(-1)).toMatchObject({
    body: 'Bill the resident',
    isInternal: true,
  });
});

it('notifies the assignee of an internal comment', async () => {
  const ticket = await createTicket(community, await createResident(community));
  await manager.patch(ticket.path, { assigneeId: technician.userId });

  await postInternalComment(manager, ticket, { body: 'Bring the long ladder' });

  expect(await listNotifications(community, technician)).toContainEqual(
    expect.objectContaining({ body: 'Bring the long ladder' }),
  );
});

it('lets the creator download the photo of a technician’s reply', async () => {
  const resident = await createResident(community);
  const ticket = await createTicket(community, resident);
  const photoUrls = [(await uploadPhoto(community, technician)).body.url];

  await technician.post(`${ticket.path}/comments`, { body: 'Fixed', photoUrls });

  const [photo] = (await resident.get(ticket.path)).body.timeline.at(-1).photos;
  expect((await fetch(new URL(photo.url, api.url))).status).toBe(200);
});
