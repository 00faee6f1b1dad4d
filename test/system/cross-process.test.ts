import { randomUUID } from 'node:crypto';
import { issueKey, unlockWithKey } from '@foyer/api/test/key-factories';
import { enterPin, placeCall } from '@foyer/api/test/test-kiosks';
import { beforeAll, describe, expect, it } from 'vitest';
import { connectClient, connectKioskClient } from './support/client-socket';
import { setUpCluster } from './support/cluster';
import {
  type ClusterCommunity,
  type ClusterDoor,
  createClusterCommunity,
} from './support/cluster-community';

const cluster = await setUpCluster();
const { nodeA, nodeB } = cluster;
let community: ClusterCommunity;
let door: ClusterDoor;

beforeAll(async () => {
  community = await createClusterCommunity(cluster);
  door = await community.createOnlineDoor(nodeB);
});

describe('an unlock', () => {
  it('pulses the relay of a controller on the other process', async () => {
    const resident = await community.createResident(nodeA);
    const initialPulseCount = door.pulseTimesMs.length;

    const response = await door.requestUnlock(resident);

    expect(response.body).toMatchObject({ result: 'granted', relayStatus: 'pulsed' });
    expect(door.pulseTimesMs).toHaveLength(initialPulseCount + 1);
  });

  it('sends its result to the user’s devices on both processes', async () => {
    const resident = await community.createResident(nodeA);
    const phone = await connectClient(resident);
    const tablet = await connectClient(nodeB.createClient(resident));

    const { body: event } = await door.requestUnlock(resident).expect(200);

    await expect.poll(() => phone.listEvents('door:result')).toEqual([event]);
    await expect.poll(() => tablet.listEvents('door:result')).toEqual([event]);
  });

  it('pulses once for 50 concurrent opens of a single-use key at two doors', async () => {
    const doors = [await community.createOnlineDoor(nodeA), door];
    const key = await issueKey(await community.createResident(nodeA), doors, { singleUse: true });
    const keyPerNode = [key, { ...key, holder: nodeB.createClient(key.holder) }];
    const initialPulseCount = door.pulseTimesMs.length;

    const responses = await Promise.all(
      Array.from({ length: 50 }, (_, index) =>
        unlockWithKey(keyPerNode[index % 2], doors[Math.floor(index / 2) % 2]),
      ),
    );

    expect(doors.flatMap(({ pulseTimesMs }) => pulseTimesMs)).toHaveLength(initialPulseCount + 1);
    expect(responses.filter(({ body }) => body.code === 'used')).toHaveLength(49);
  });
});

describe('a call from a kiosk on the other process', () => {
  async function startCall(kioskDoor) {
    const resident = await community.createResident(nodeA);
    const kioskDevice = await community.createKiosk(nodeB, kioskDoor);
    const phone = await connectClient(resident);
    const kiosk = await connectKioskClient(kioskDevice);
    const { visitId } = (await placeCall(kioskDevice, resident.unitId).expect(201)).body;
    return { resident, phone, kioskDevice, kiosk, visitId };
  }

  it('rings the phone', async () => {
    const { phone, visitId } = await startCall(await community.createDoor());

    await expect
      .poll(() => phone.listEvents('call:ring'))
      .toMatchObject([{ visit: { id: visitId } }]);
  });

  it('delivers a large offer before the candidate that follows it', async () => {
    const { phone, kiosk, visitId } = await startCall(await community.createDoor());
    const connectionId = randomUUID();
    const signals = [
      { type: 'offer', sdp: 'a=é'.repeat(10_000) },
      { type: 'candidate', candidate: 'candidate:1', sdpMid: '0', sdpMLineIndex: 0 },
    ];

    for (const signal of signals) {
      await phone.socket.emitWithAck('call:signal', { visitId, connectionId, signal });
    }

    await expect
      .poll(() => kiosk.listEvents('call:signal').map((message) => message.signal))
      .toEqual(signals);
  });

  it('delivers the kiosk’s signal to the phone', async () => {
    const { resident, phone, kiosk, visitId } = await startCall(await community.createDoor());
    const [session] = (await resident.get('/auth/sessions')).body.items;
    const message = { visitId, connectionId: randomUUID(), signal: { type: 'answer', sdp: 'v=0' } };

    await kiosk.socket.emitWithAck('call:signal', { ...message, peerId: session.id });

    await expect.poll(() => phone.listEvents('call:signal')).toEqual([message]);
  });

  it('stops ringing when the visitor hangs up', async () => {
    const { phone, kioskDevice, visitId } = await startCall(await community.createDoor());

    await kioskDevice.post(`/kiosk/calls/${visitId}/hang-up`);

    await expect
      .poll(() => phone.listEvents('call:ended'))
      .toEqual([{ visitId, callState: 'missed' }]);
  });

  it('tells the kiosk that the resident opened the door', async () => {
    const { resident, kiosk, visitId } = await startCall(door);
    await resident.post(`${community.path}/visits/${visitId}/answer`);

    await resident.post(`${community.path}/visits/${visitId}/unlock`, { requestId: randomUUID() });

    await expect.poll(() => kiosk.listEvents('call:door-opened')).toMatchObject([{ visitId }]);
  });
});

describe('a revocation on one process', () => {
  it('signs out a phone on the other', async () => {
    const resident = await community.createResident(nodeB);
    const phone = await connectClient(resident);

    await nodeA.createClient(resident).delete('/auth/sessions/current').expect(204);

    await expect.poll(() => phone.isTokenRejected).toBe(true);
  });

  it('ends a moved-out resident’s access on the other', async () => {
    const resident = await community.createResident(nodeB);
    await door.requestUnlock(resident).expect(200);

    await community.manager
      .delete(`${community.path}/memberships/${resident.membershipId}`)
      .expect(204);

    expect((await door.requestUnlock(resident)).status).toBe(404);
  });

  it('ends a key on the other', async () => {
    const resident = await community.createResident(nodeB);
    const key = await community.createKey(resident, door);
    await unlockWithKey(key, door).expect(200);

    await nodeA.createClient(resident).post(`${key.path}/revoke`).expect(200);

    expect((await unlockWithKey(key, door)).body.code).toBe('revoked');
  });

  it('unpairs a kiosk on the other', async () => {
    const kioskDevice = await community.createKiosk(nodeB, await community.createDoor());
    const kiosk = await connectKioskClient(kioskDevice);

    await community.manager.delete(`${community.path}/kiosks/${kioskDevice.id}/device`).expect(204);

    await expect.poll(() => kiosk.isTokenRejected).toBe(true);
  });

  it('unpairs a controller on the other', async () => {
    const { id, controller } = await community.createOnlineDoor(nodeB);

    await community.manager.delete(`${community.path}/doors/${id}/controller`).expect(204);

    await expect.poll(() => controller.output).toContain('Token rejected');
  });
});

describe('a rate limit', () => {
  const nodes = [nodeA, nodeB, nodeA, nodeB, nodeA, nodeB, nodeA, nodeB];

  it('counts concurrent requests for sign-in codes on both processes', async () => {
    const input = { identifier: 'limited@example.com' };

    const responses = await Promise.all(
      nodes.map((node) => node.createClient().post('/auth/codes', input)),
    );

    const statuses = responses.map((response) => response.status);
    expect(statuses.sort()).toEqual([200, 200, 200, 200, 200, 429, 429, 429]);
  });

  it('counts a kiosk’s wrong PINs on both processes', async () => {
    const kiosk = await community.createKiosk(nodeA, await community.createDoor());

    const responses = await Promise.all(
      nodes.map((node) => enterPin(node.createClient(kiosk), '00000000')),
    );

    expect(responses.filter((response) => response.status === 429)).toHaveLength(3);
  });
});
