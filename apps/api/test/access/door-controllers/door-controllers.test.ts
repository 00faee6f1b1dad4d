import { DOOR_CONTROLLER_NAMESPACE } from '@foyer/contracts/door-controllers';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createDoor, createTestCommunity } from '../../support/factories';
import {
  connectController,
  createOnlineDoor,
  createPairingCode,
} from '../../support/fake-door-controller';
import { setUpTestApi } from '../../support/set-up-test-api';
import { connectSocket } from '../../support/test-sockets';

const api = await setUpTestApi();
const community = await createTestCommunity(api);

const pairController = (pairingCode) => api.anonymous.post('/door-controllers', { pairingCode });
const connectAsController = (token) =>
  connectSocket({ origin: api.url, token }, DOOR_CONTROLLER_NAMESPACE);

async function isDoorOnline(door) {
  const { items } = (await community.manager.get(`${community.path}/doors`)).body;
  return items.find((item) => item.id === door.id).controller.online;
}

describe('a pairing code', () => {
  it('pairs its door whatever its case and separators', async () => {
    const door = await createDoor(community);
    const code = await createPairingCode(community, door);

    const response = await pairController(code.toLowerCase().replaceAll('-', ' '));

    expect(response.body.doorId).toBe(door.id);
  });

  it('works once under concurrent use', async () => {
    const code = await createPairingCode(community, await createDoor(community));

    const responses = await Promise.all([pairController(code), pairController(code)]);

    expect(responses.map((response) => response.status).sort()).toEqual([201, 400]);
  });

  it('expires after an hour', async () => {
    const code = await createPairingCode(community, await createDoor(community));

    api.clock.advanceBy({ hours: 1 });

    expect((await pairController(code)).body.code).toBe('invalid_pairing_code');
  });

  it('is refused after 50 wrong codes from one address', async () => {
    const code = await createPairingCode(community, await createDoor(community));
    onTestFinished(() => api.runQuery('delete from rate_limits'));

    await Promise.all(Array.from({ length: 50 }, () => pairController('2222-2222-2222')));

    expect((await pairController(code)).status).toBe(429);
  });
});

describe('a controller', () => {
  it('is online after a heartbeat', async () => {
    const { door } = await createOnlineDoor(community);

    expect(await isDoorOnline(door)).toBe(true);
  });

  it('is offline once it disconnects', async () => {
    const { door, controller } = await createOnlineDoor(community);

    controller.socket.disconnect();

    await expect.poll(() => isDoorOnline(door)).toBe(false);
  });

  it('is offline 25 seconds after its last heartbeat', async () => {
    const { door } = await createOnlineDoor(community);

    api.clock.advanceBy({ seconds: 25 });

    expect(await isDoorOnline(door)).toBe(false);
  });

  it('loses its token when another controller pairs with the door', async () => {
    const { door, controller } = await createOnlineDoor(community);

    await connectController(community, door);

    await expect(connectAsController(controller.token)).rejects.toMatchObject({
      data: { code: 'unauthenticated' },
    });
  });

  it('is disconnected when a manager unpairs it', async () => {
    const { door, controller } = await createOnlineDoor(community);

    await community.manager.delete(`${community.path}/doors/${door.id}/controller`).expect(204);

    await expect.poll(() => controller.socket.connected).toBe(false);
  });

  it('cannot connect with a session token', async () => {
    await expect(connectAsController(community.manager.token)).rejects.toMatchObject({
      data: { code: 'unauthenticated' },
    });
  });

  it('gets an error for a malformed event', async () => {
    const { controller } = await createOnlineDoor(community);

    const acknowledgement = await controller.socket.emitWithAck('relay:report', { eventId: 5 });

    expect(acknowledgement).toMatchObject({ ok: false, error: { code: 'invalid_input' } });
  });
});
