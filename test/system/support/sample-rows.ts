import { randomUUID } from 'node:crypto';
import { addAuthenticator, createTotpCode } from '@foyer/api/test/authenticator-factories';
import { placeCall } from '@foyer/api/test/test-kiosks';
import { createClip, uploadClip } from '@foyer/api/test/video-clips';
import { vi } from 'vitest';
import type { Cluster } from './cluster';
import type { ClusterCommunity } from './cluster-community';

const LINK_TIMEOUT_MS = 30_000;
const HOUR_MS = 60 * 60 * 1000;

export const ROUTE_POINTS = [
  { lat: 37.81, lng: -122.26 },
  { lat: 37.811, lng: -122.261 },
];

export function getInstant(offsetHours: number): string {
  return new Date(Date.now() + offsetHours * HOUR_MS).toISOString();
}

/** Each factory creates a row through the API, and returns the sample values that name it. */
export async function createRowFactories(
  { nodeA, deployment }: Cluster,
  community: ClusterCommunity,
  { resident, kiosk, door },
) {
  const { manager, path, createResource } = community;
  const createId = async (...args) => (await createResource(...args)).id;
  const createEmail = () => `${randomUUID()}@example.com`;
  const clip = await createClip({ size: '64x36' });

  async function openDoor(client, unlockPath, fields = {}) {
    const requestId = randomUUID();
    // An earlier route's valid input may have started a lockdown.
    await manager.delete(`${path}/lockdown`);
    const response = await client.post(unlockPath, { ...fields, requestId });
    if (!response.ok) throw new Error(`${unlockPath} answered ${response.status}`);
    return { requestId, sender: client };
  }

  async function createTechnician() {
    const email = createEmail();
    const { inviteCode } = await createResource('/invites', { role: 'technician' });
    const technician = await deployment.signIn(nodeA.url, email);
    await technician.post('/memberships', { inviteCode }).expect(201);
    return Object.assign(technician, { email });
  }

  const factories = {
    async createAccessGroup() {
      return {
        groupId: await createId('/access-groups', { name: randomUUID(), doorIds: [door.id] }),
      };
    },
    async createApiKey() {
      // A community has a limited number of keys, so earlier samples are revoked first.
      for (const { id, revokedAt } of (await manager.get(`${path}/api-keys`)).body.items) {
        if (!revokedAt) await manager.delete(`${path}/api-keys/${id}`);
      }
      return { apiKeyId: await createId('/api-keys', { name: 'Leasing system', role: 'manager' }) };
    },
    async createRosterImport() {
      const file = Buffer.from(`Unit\n1${randomUUID().slice(0, 8)}`);
      const { body } = await manager
        .post(`${path}/roster-imports`)
        .attach('file', file, 'roster.csv');
      return { importId: body.id };
    },
    async createRosterProposal() {
      const row = `1${randomUUID().slice(0, 8)},Ada Obi`;
      const apiKey = await manager.post(`${path}/api-keys`, { name: 'Roster', role: 'manager' });
      for (const status of ['Current', 'Past']) {
        await nodeA
          .createClient(apiKey.body)
          .post(`${path}/roster-imports`)
          .attach('file', Buffer.from(`Unit,Name,Status\n${row},${status}`), 'roster.csv');
      }
      await manager.delete(`${path}/api-keys/${apiKey.body.id}`);
      const { changes } = (await manager.get(`${path}/roster-proposals`)).body;
      return { dismissedChangeIds: changes.map(({ id }) => id) };
    },
    async createEmptyUnit() {
      return { unitId: await createId('/units', { label: randomUUID().slice(0, 8) }) };
    },
    async createAuthenticatorOwnerAsSender() {
      const sender = await createTechnician();
      const { recoveryCodes } = await addAuthenticator(sender);
      const { secret } = (await sender.post('/users/me/authenticator/setup')).body;
      return { sender, authenticatorCode: recoveryCodes[0], setupCode: createTotpCode(secret) };
    },
    async createChallenge() {
      const { sender, authenticatorCode } = await factories.createAuthenticatorOwnerAsSender();
      const identifier = sender.email;
      await sender.post('/auth/codes', { identifier }).expect(200);
      const code = deployment.outbox.findSignInCode(identifier);
      const { challenge } = (await sender.post('/auth/sessions', { identifier, code })).body;
      return { challenge, authenticatorCode };
    },
    async createBuilding() {
      const building = randomUUID();
      await createResource('/units', { label: '1', building });
      const { buildings } = (await manager.get(`${path}/buildings`)).body;
      return { buildingId: buildings.find(({ name }) => name === building).id, name: randomUUID() };
    },
    async createBuildingRoute() {
      await manager.put(`${path}/building-routes`, { building: 'North', points: ROUTE_POINTS });
      return { routeId: (await manager.get(`${path}/map`)).body.routes[0].id };
    },
    /** `sender` has the link of a call to a resident without a socket. */
    async createCallLink() {
      const { email, unitId } = await community.createResident(nodeA);
      const { visitId } = (await placeCall(kiosk, unitId).expect(201)).body;
      const token = await vi.waitUntil(
        () => deployment.outbox.findCallToken(email),
        LINK_TIMEOUT_MS,
      );
      return { sender: nodeA.createClient({ token }), visitId };
    },
    async createCallLinkUnlock() {
      const { sender } = await factories.createCallLink();
      return { sender, ...(await openDoor(sender, '/call/unlock')) };
    },
    async createPass() {
      const input = {
        purpose: 'carrier',
        holderName: 'City Mail',
        doorIds: [door.id],
        startsAt: getInstant(-1),
        endsAt: getInstant(1),
      };
      const { id, pin } = await createResource('/community-keys', input);
      return { passId: id, pin };
    },
    async createDelivery() {
      const { pin } = await factories.createPass();
      return { ...(await openDoor(kiosk, '/kiosk/unlock', { pin })), 'unitIds[]': resident.unitId };
    },
    async createPinEntry() {
      const { pin } = await community.createKey(await community.createResident(nodeA), door);
      return openDoor(kiosk, '/kiosk/unlock', { pin });
    },
    async createContactChange() {
      const sender = await community.createResident(nodeA);
      const input = { channel: 'email', identifier: createEmail() };
      const { body } = await sender.post('/users/me/contact-changes', input);
      return {
        sender,
        contactChangeId: body.id,
        code: deployment.outbox.findSignInCode(body.identifier),
        approvalCode: deployment.outbox.findSignInCode(body.approvingIdentifier),
      };
    },
    async createCoupon() {
      const input = { businessName: 'Corner Cafe', title: 'Coffee', expiresAt: getInstant(24) };
      return { couponId: await createId('/coupons', input) };
    },
    async createDoor() {
      return { doorId: (await community.createDoor()).id };
    },
    createUnlock: () => openDoor(resident, `${path}/doors/${door.id}/unlock`),
    createKeyUnlock: async () =>
      openDoor(
        (await community.createKey(await community.createResident(nodeA), door)).holder,
        `/key/doors/${door.id}/unlock`,
      ),
    async createDoorPairingCode() {
      const { doorId } = await factories.createDoor();
      const { pairingCode } = await createResource(`/doors/${doorId}/pairing-codes`);
      return { doorId, pairingCode };
    },
    async createPairedEntrance() {
      const { doorId, pairingCode } = await factories.createDoorPairingCode();
      await manager.put(`${path}/doors/${doorId}/entrance`, ROUTE_POINTS[0]);
      const { body } = await nodeA.createClient().post('/door-controllers', { pairingCode });
      return { doorId, controllerToken: body.token };
    },
    async createEvent() {
      const input = { kind: 'event', title: 'Picnic', body: 'Outside', startsAt: getInstant(0) };
      const noticeId = await createId('/notices', input);
      const { code } = (await manager.get(`${path}/notices/${noticeId}/check-in-code`)).body;
      return { noticeId, code };
    },
    async createExpectedResident() {
      const input = { displayName: `Ben ${randomUUID()}`, email: createEmail() };
      const unitId = await createId('/units', { label: randomUUID().slice(0, 8) });
      return { residentId: await createId(`/units/${unitId}/expected-residents`, input) };
    },
    async createHouseholdRequest() {
      const input = { displayName: 'Cam Silva', email: createEmail() };
      const requester = await community.createResident(nodeA);
      return { householdRequestId: await createId('/household-requests', input, requester) };
    },
    async createOwnHouseholdRequest() {
      const input = { kind: 'no_account', displayName: 'Leo Silva' };
      const sender = await community.createResident(nodeA);
      return { sender, householdRequestId: await createId('/household-requests', input, sender) };
    },
    async createLeavingHousehold() {
      const { membershipId, unitId } = await community.createResident(nodeA);
      await community.manager
        .patch(`${community.path}/memberships/${membershipId}`, { endsAt: getInstant(24) })
        .expect(204);
      return { unitId, membershipId, 'membershipIds[]': membershipId, residentIds: [] };
    },
    async createFormerMember() {
      const { membershipId } = await factories.createMembership();
      await manager.delete(`${path}/memberships/${membershipId}`).expect(204);
      return { membershipId };
    },
    async createIncidentHold() {
      const range = { doorId: door.id, from: getInstant(-1), to: getInstant(1) };
      const input = { ...range, reason: 'Case 114', endsAt: getInstant(24) };
      return { holdId: await createId('/incident-holds', input) };
    },
    async createInvite() {
      const { id, inviteCode } = await createResource('/invites', { role: 'manager' });
      return { inviteId: id, inviteCode };
    },
    async createKey() {
      return { keyId: (await community.createKey(resident, door)).id };
    },
    /** A new resident with one key, since accepted requests would reach one resident's key limit. */
    async createKeyIssuer() {
      const sender = await community.createResident(nodeA);
      return { sender, keyId: (await community.createKey(sender, door)).id };
    },
    async createKiosk() {
      return { kioskId: (await community.createKiosk(nodeA, await community.createDoor())).id };
    },
    async createKioskPairingCode() {
      const { kioskId } = await factories.createKiosk();
      const { pairingCode } = await createResource(`/kiosks/${kioskId}/pairing-codes`);
      return { pairingCode };
    },
    async createRedemption() {
      const { rewardId } = await factories.createReward();
      const input = { requestId: randomUUID() };
      return { redemptionId: await createId(`/rewards/${rewardId}/redeem`, input, resident) };
    },
    /** `sender` replaces the client of the route's principal. */
    async createResidentAsSender() {
      const sender = await community.createResident(nodeA);
      return { sender, sessionId: (await sender.get('/auth/sessions')).body.items[0].id };
    },
    async createPinOwnerAsSender() {
      const sender = await community.createResident(nodeA);
      return { sender, membershipId: sender.membershipId };
    },
    async createMembership() {
      return { membershipId: (await community.createResident(nodeA)).membershipId };
    },
    async createReward() {
      const input = { title: 'Mug', pointsCost: 1, stock: 100 };
      return { rewardId: await createId('/rewards', input), expectedStock: input.stock };
    },
    async createSignInCode() {
      const identifier = createEmail();
      await nodeA.createClient().post('/auth/codes', { identifier }).expect(200);
      return { identifier, code: deployment.outbox.findSignInCode(identifier) };
    },
    async createTicket(states: string[] = []) {
      const input = { category: 'plumbing', description: 'The kitchen tap leaks' };
      const ticketId = await createId('/tickets', input, resident);
      for (const state of states) {
        await createResource(`/tickets/${ticketId}/transitions`, { state });
      }
      return { ticketId };
    },
    async createVideo() {
      return { videoId: (await uploadClip(community, clip).expect(201)).body.id };
    },
    async createVisit() {
      return { visitId: (await placeCall(kiosk, resident.unitId, null).expect(201)).body.visitId };
    },
  };
  return factories;
}
