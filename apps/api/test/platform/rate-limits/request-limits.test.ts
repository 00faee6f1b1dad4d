import { describe, expect, it, onTestFinished } from 'vitest';
import { createDoor, createResident, createTestCommunity } from '../../support/factories';
import { createOnlineDoor, tapDoor } from '../../support/fake-door-controller';
import { requestKey } from '../../support/key-factories';
import { setUpTestApi } from '../../support/set-up-test-api';
import { connectSocket } from '../../support/test-sockets';
import { createTicket, TICKET_INPUT } from '../../support/ticket-factories';

const api = await setUpTestApi();
const community = await createTestCommunity(api);

describe('after 1,000 requests to one route', async () => {
  const flooder = await createResident(community);

  /** The test's own requests could otherwise fall into the next minute on a slow machine. */
  async function sendUntilRefused() {
    let successCount = 0;
    while ((await flooder.get('/users/me')).ok) successCount++;
    return successCount;
  }

  it('the token’s next request is refused', async () => {
    expect(await sendUntilRefused()).toBeGreaterThanOrEqual(1000);

    expect((await flooder.get('/users/me')).body.code).toBe('rate_limited');
  });

  it('the token is refused as a cookie too', async () => {
    await sendUntilRefused();

    const response = await api.anonymous
      .get('/users/me')
      .set('Cookie', `foyer_session=${flooder.token}`);

    expect(response.status).toBe(429);
  });

  it('the member still opens doors', async () => {
    const { door } = await createOnlineDoor(community);
    await sendUntilRefused();

    expect((await tapDoor(flooder, door)).status).toBe(200);
  });

  it('another member still uses the route', async () => {
    const neighbor = await createResident(community);
    await sendUntilRefused();

    expect((await neighbor.get('/users/me')).status).toBe(200);
  });
});

describe('a member’s hourly limit', async () => {
  const door = await createDoor(community);
  const postTicket = (member) => member.post(`${community.path}/tickets`, TICKET_INPUT);
  const postKey = (member) => requestKey(member, [door]);

  async function postComment(member) {
    const { id } = await createTicket(community, member);
    return member.post(`${community.path}/tickets/${id}/comments`, { body: 'Any news?' });
  }

  it.each([
    ['tickets_per_member', 60, postTicket],
    ['ticket_comments_per_member', 200, postComment],
    ['keys_per_member', 200, postKey],
  ])('%s is %i', async (limitName, maxCount, sendRequest) => {
    const resident = await createResident(community);
    await sendRequest(resident);
    await api.runQuery('update rate_limits set points = $1 where key like $2', [
      maxCount - 1,
      `${limitName}:%`,
    ]);

    const statuses = [(await sendRequest(resident)).status, (await sendRequest(resident)).status];

    expect(statuses).toEqual([201, 429]);
  });
});

describe('sockets', () => {
  async function connectSockets(member, socketCount) {
    const sockets = await Promise.all(
      Array.from({ length: socketCount }, () => connectSocket(member)),
    );
    onTestFinished(() => {
      for (const socket of sockets) socket.disconnect();
    });
    return sockets;
  }

  it('refuses a token’s eleventh socket', async () => {
    const resident = await createResident(community);
    await connectSockets(resident, 10);

    await expect(connectSocket(resident)).rejects.toMatchObject({
      data: { code: 'too_many_sockets' },
    });
  });

  it('accepts another socket after one has closed', async () => {
    const resident = await createResident(community);
    const [socket] = await connectSockets(resident, 10);

    socket.disconnect();

    await expect.poll(() => connectSockets(resident, 1)).toHaveLength(1);
  });

  it('refuses a token’s 1,001st event of a minute', async () => {
    const [socket] = await connectSockets(await createResident(community), 1);
    for (let index = 0; index < 1000; index++) socket.emit('unknown:event');

    const acknowledgement = await socket.emitWithAck('call:signal', {});

    expect(acknowledgement.error.code).toBe('rate_limited');
  });
});
