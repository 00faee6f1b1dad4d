import { randomUUID } from 'node:crypto';
import { afterAll, expect, it } from 'vitest';
import { startBackend } from '../support/backend';

const backend = await startBackend();
afterAll(backend.stop);

it('opens a door with the same session and pairing after the API restarts', async () => {
  const community = await backend.createCommunity();
  const resident = await community.createResident();
  const door = await community.createOnlineDoor();
  await backend.stopApi();
  await backend.startApi();
  await door.waitUntilOnline();

  const response = await resident.post(`${community.path}/doors/${door.id}/unlock`, {
    requestId: randomUUID(),
  });

  expect(response.body).toMatchObject({ result: 'granted', relayStatus: 'pulsed' });
  expect(await door.getPulseCount()).toBe(1);
});
