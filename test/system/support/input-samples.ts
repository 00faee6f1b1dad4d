import { randomUUID } from 'node:crypto';
import { ENTRY_PHOTO } from '@foyer/api/test/test-kiosks';
import { KIOSK_NAMESPACE } from '@foyer/contracts/call-sockets';
import { DOOR_CONTROLLER_NAMESPACE } from '@foyer/contracts/door-controllers';
import type { Cluster } from './cluster';
import { createClusterCommunity } from './cluster-community';
import type { SampleValues } from './input-cases';
import type { Route } from './openapi-routes';

const HOUR_MS = 60 * 60 * 1000;

function getInstant(offsetHours: number): string {
  return new Date(Date.now() + offsetHours * HOUR_MS).toISOString();
}

const CONSTANT_SAMPLES: SampleValues = {
  audience: 'building',
  building: 'North',
  claimCode: 'ABCD23',
  code: '123456',
  cursor: undefined,
  email: 'sample@example.com',
  endTime: '23:59',
  endsAt: getInstant(24 * 14),
  expiresAt: getInstant(24),
  file: new Blob([ENTRY_PHOTO]),
  from: getInstant(-0.5),
  identifier: 'sample@example.com',
  inviteCode: 'ABCD-EFGH-2345',
  options: '{}',
  pairingCode: 'ABCD-EFGH-2345',
  phone: '+14155552671',
  photoUrls: [],
  points: [
    { lat: 37.81, lng: -122.26 },
    { lat: 37.811, lng: -122.261 },
  ],
  publicKey: Buffer.alloc(32, 1).toString('base64'),
  smartHomeUrl: 'https://example.com/home',
  startTime: '00:00',
  startsAt: getInstant(1),
  timezone: 'America/Los_Angeles',
};

const ROSTER_FILE = new Blob(['Unit,Name,Email\n101,Ana Silva,ana@example.com\n']);

/** Creates a principal of each kind and real resources, so that generated input reaches SQL. */
export async function createInputSamples(cluster: Cluster) {
  const { nodeA, nodeB } = cluster;
  const community = await createClusterCommunity(cluster);
  const { manager, createResource } = community;
  const resident = await community.createResident(nodeB);
  const door = await community.createOnlineDoor(nodeA);
  const kiosk = await community.createKiosk(nodeA, door);
  const key = await community.createKey(resident, door);
  const createId = async (...args) => (await createResource(...args)).id;

  // Unpairing, revoking or promoting these spare resources leaves the principals intact.
  const spareDoorId = await createId('/doors', { name: 'Spare door' });
  const { pairingCode } = await createResource(`/doors/${spareDoorId}/pairing-codes`);
  const pairing = await nodeB.createClient().post('/door-controllers', { pairingCode }).expect(201);
  const spareResident = await community.createResident(nodeA);
  await createResource('/units', { label: '900', building: 'North' });
  await createResource('/points/adjustments', {
    requestId: randomUUID(),
    membershipId: resident.membershipId,
    delta: 1000,
    note: 'Welcome',
  });

  const samples: SampleValues = {
    ...CONSTANT_SAMPLES,
    communityId: community.id,
    doorId: door.id,
    'doorIds[]': door.id,
    unitId: resident.unitId,
    membershipId: spareResident.membershipId,
    kioskId: kiosk.id,
    pin: key.pin,
    keyId: (await community.createKey(resident, door)).id,
    couponId: await createId('/coupons', {
      businessName: 'Corner Cafe',
      title: 'Free coffee',
      expiresAt: getInstant(24),
    }),
    rewardId: await createId('/rewards', { title: 'Gift card', pointsCost: 1, stock: 100 }),
    noticeId: await createId('/notices', {
      kind: 'event',
      title: 'Barbecue',
      body: 'In the courtyard',
      startsAt: getInstant(0.1),
    }),
    residentId: await createId(`/units/${resident.unitId}/expected-residents`, {
      displayName: 'Ben Okafor',
    }),
    ticketId: await createId(
      '/tickets',
      { category: 'plumbing', description: 'The kitchen tap leaks' },
      resident,
    ),
    householdRequestId: await createId(
      '/household-requests',
      { displayName: 'Cam Silva', email: 'cam@example.com' },
      resident,
    ),
  };

  return {
    samples,
    getRouteSamples: (route: Route): SampleValues =>
      route.pathTemplate.includes('/roster-imports') ? { ...samples, file: ROSTER_FILE } : samples,
    clientByPrincipal: {
      public: nodeB.createClient(),
      user: resident,
      member: resident,
      manager,
      key_holder: key.holder,
      kiosk,
    },
    clientByNamespace: {
      '/': resident,
      [KIOSK_NAMESPACE]: kiosk,
      [DOOR_CONTROLLER_NAMESPACE]: nodeB.createClient(pairing.body),
    },
  };
}
