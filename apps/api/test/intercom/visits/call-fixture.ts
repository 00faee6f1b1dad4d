import { randomUUID } from 'node:crypto';
import { CALL_NAMESPACE } from '@foyer/contracts/call-sockets';
import { onTestFinished, vi } from 'vitest';
import { CallTimeoutsService } from '#intercom/visits/call-timeouts.service';
import { createResident, createUser } from '../../support/factories';
import { createOnlineDoor } from '../../support/fake-door-controller';
import { TestClient } from '../../support/test-client';
import { connectKiosk, createPairedKiosk, ENTRY_PHOTO, placeCall } from '../../support/test-kiosks';
import { connectSocket } from '../../support/test-sockets';

/** Adds the socket to `client`, with `listEvents(name)` for the payloads received so far. */
function attachSocket(client, socket) {
  const events = [];
  socket.onAny((name, payload) => events.push({ name, payload }));
  onTestFinished(() => void socket.disconnect());
  return Object.assign(client, {
    socket,
    listEvents: (name) =>
      events.filter((event) => event.name === name).map((event) => event.payload),
  });
}

export async function connectDevice(user, namespace) {
  return attachSocket(user, await connectSocket(user, namespace));
}

export function listMessagesTo(api, address) {
  return api.outbox.messages.filter((message) => message.to === address);
}

/** Returns a client with the token of the call link that is sent to `address`. */
export async function waitForCallLink(api, address) {
  const token = await vi.waitUntil(() => api.outbox.findCallToken(address), { timeout: 30_000 });
  return new TestClient(api.url, token);
}

export async function openCallLink(api, address) {
  return connectDevice(await waitForCallLink(api, address), CALL_NAMESPACE);
}

/** A connected kiosk at an online door, and a unit in which Ana has two devices and Ben has one. */
export async function createCallFixture(community, doorInput) {
  const { api, manager, path } = community;
  const { door, controller } = await createOnlineDoor(community, doorInput);
  const kioskClient = await createPairedKiosk(manager, door);
  const kiosk = attachSocket(kioskClient, await connectKiosk(kioskClient));
  const ana = await connectDevice(await createResident(community));
  const anaTablet = await connectDevice(await createUser(api, { email: ana.email }));
  const ben = await connectDevice(await createResident(community, { unit: ana.unit }));

  /** A null unitId calls the office. */
  async function startCall({ unitId = ana.unit.id, photo = null } = {}) {
    const request = unitId ? placeCall(kiosk, unitId, photo) : kiosk.post('/kiosk/office/calls');
    const { body } = await request.expect(201);
    const { visitId } = body;
    const visitPath = `${path}/visits/${visitId}`;
    return {
      visitId,
      body,
      answerAs: (device) => device.post(`${visitPath}/answer`),
      hangUpAs: (device) => device.post(`${visitPath}/hang-up`),
      unlockAs: (device) => device.post(`${visitPath}/unlock`, { requestId: randomUUID() }),
      replyAs: (device, reply = 'coming_down') => device.post(`${visitPath}/reply`, { reply }),
      confirmAs: (device) => device.socket.emitWithAck('call:ringing', { visitId }),
      uploadPhoto: (client = kiosk) =>
        client.put(`/kiosk/calls/${visitId}/photo`).attach('file', ENTRY_PHOTO, 'entry-photo'),
      dismissAs: (device) => device.post(`${visitPath}/dismiss`),
      cancelAtKiosk: (client = kiosk) => client.post(`/kiosk/calls/${visitId}/hang-up`),
      getVisit: async () => {
        const [visit] = await api.runQuery(
          `select call_state as "callState", opened_door as "openedDoor",
             ended_at is not null as "isEnded", photo_id is not null as "hasPhoto"
           from visits where id = $1`,
          [visitId],
        );
        return visit;
      },
    };
  }

  return { door, controller, kiosk, ana, anaTablet, ben, startCall };
}

export function enableDnd(community, resident) {
  return resident.patch(`${community.path}/membership`, { dnd: true }).expect(200);
}

export async function advanceAndSweep(api, duration) {
  api.clock.advanceBy(duration);
  await api.app.get(CallTimeoutsService).sweepCalls();
}
