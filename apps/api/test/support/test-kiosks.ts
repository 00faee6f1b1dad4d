import { randomUUID } from 'node:crypto';
import { KIOSK_NAMESPACE } from '@foyer/contracts/call-sockets';
import type { Door } from '@foyer/contracts/doors';
import { TestClient } from './test-client';
import { connectSocket } from './test-sockets';

/** A PNG of one pixel. */
export const ENTRY_PHOTO = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mP8z8BQDwAEhQGAhKmMIQAAAABJRU5ErkJggg==',
  'base64',
);

export type TestKiosk = TestClient & { id: string; token: string };

export async function createUnpairedKiosk(manager: TestClient, door: Door, name = 'Front gate') {
  const kiosksPath = `/communities/${door.communityId}/kiosks`;
  const { id } = (await manager.post(kiosksPath, { doorId: door.id, name }).expect(201)).body;
  const { pairingCode } = (await manager.post(`${kiosksPath}/${id}/pairing-codes`).expect(201))
    .body;
  return { id, pairingCode };
}

/** Adds a kiosk at `door`, pairs it, and returns a client with its token. */
export async function createPairedKiosk(
  manager: TestClient,
  door: Door,
  name?: string,
): Promise<TestKiosk> {
  const { id, pairingCode } = await createUnpairedKiosk(manager, door, name);
  const anonymousClient = new TestClient(manager.origin);
  const { token } = (await anonymousClient.post('/kiosk-devices', { pairingCode }).expect(201))
    .body;
  return Object.assign(new TestClient(manager.origin, token), { id, token });
}

export async function connectKiosk(kiosk: TestKiosk) {
  const socket = await connectSocket(kiosk, KIOSK_NAMESPACE);
  await socket.emitWithAck('kiosk:heartbeat');
  return socket;
}

/** `photo` is null for a kiosk whose camera has failed. */
export function placeCall(kiosk: TestClient, unitId: string, photo: Buffer | null = ENTRY_PHOTO) {
  const request = kiosk.post(`/kiosk/units/${unitId}/calls`);
  return photo ? request.attach('file', photo, 'entry-photo') : request;
}

export function enterPin(kiosk: TestClient, pin: string, requestId: string = randomUUID()) {
  return kiosk
    .post('/kiosk/unlock')
    .field({ pin, requestId })
    .attach('file', ENTRY_PHOTO, 'entry-photo');
}
