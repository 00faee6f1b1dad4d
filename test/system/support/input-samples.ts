import { randomUUID } from 'node:crypto';
import { ENTRY_PHOTO } from '@foyer/api/test/test-kiosks';
import { CALL_NAMESPACE, KIOSK_NAMESPACE } from '@foyer/contracts/call-sockets';
import { DOOR_CONTROLLER_NAMESPACE } from '@foyer/contracts/door-controllers';
import { TELEPHONE_GATEWAY_NAMESPACE } from '@foyer/contracts/telephone-gateways';
import { vi } from 'vitest';
import { GATEWAY_TOKEN_ENVIRONMENT } from '../../support/gateway-process';
import type { Cluster } from './cluster';
import { createClusterCommunity } from './cluster-community';
import type { SampleValues } from './input-cases';
import type { Route } from './openapi-routes';
import { createRowFactories, getInstant, ROUTE_POINTS } from './sample-rows';

const TRANSCODE_TIMEOUT_MS = 120_000;

const CONSTANT_SAMPLES: SampleValues = {
  acceptedChangeIds: [],
  assigneeId: undefined,
  audience: 'building',
  building: 'North',
  buildings: [],
  callPhone: '+14155552671',
  claimCode: 'ABCD23',
  cursor: undefined,
  email: 'sample@example.com',
  endTime: '23:59',
  endsAt: getInstant(24 * 14),
  expiresAt: getInstant(24),
  file: new Blob([ENTRY_PHOTO]),
  from: getInstant(-0.5),
  identifier: 'sample@example.com',
  isContinuousDuty: true,
  isShareable: true,
  options: '{}',
  phone: '+14155552671',
  personId: undefined,
  photoUrls: [],
  pictureId: null,
  points: ROUTE_POINTS,
  publicKey: Buffer.alloc(32, 1).toString('base64'),
  smartHomeUrl: 'https://example.com/home',
  startTime: '00:00',
  startsAt: getInstant(1),
  timezone: 'America/Los_Angeles',
};

const ROSTER_FILE = new Blob(['Unit,Name,Email\n101,Ana Silva,ana@example.com\n']);

/** For the routes that use up their row, or need other values than the shared ones. */
function listRouteFactories(
  factories,
  { manager, resident, path },
): Record<string, () => Promise<SampleValues>> {
  const getRosterSamples = async () => ({ file: ROSTER_FILE });
  return {
    'POST /auth/sessions': factories.createSignInCode,
    'POST /auth/cookie-sessions': factories.createSignInCode,
    'POST /auth/authenticator/sessions': factories.createChallenge,
    'POST /auth/authenticator/cookie-sessions': factories.createChallenge,
    'POST /users/me/authenticator/setup': factories.createAuthenticatorOwnerAsSender,
    'POST /users/me/authenticator/remove': factories.createAuthenticatorOwnerAsSender,
    'PUT /users/me/authenticator': factories.createAuthenticatorOwnerAsSender,
    'POST /memberships': async () => ({
      ...(await factories.createResidentAsSender()),
      ...(await factories.createInvite()),
    }),
    'POST /privacy-policy/lookup': factories.createInvite,
    'POST /call/answer': factories.createCallLink,
    'POST /call/reply': factories.createCallLink,
    'POST /call/unlock': factories.createCallLink,
    'POST /users/me/contact-changes': async () => ({
      ...(await factories.createResidentAsSender()),
      channel: 'email',
      identifier: `${randomUUID()}@example.com`,
    }),
    'POST /users/me/contact-changes/{contactChangeId}/confirm': factories.createContactChange,
    'POST /door-controllers': factories.createDoorPairingCode,
    'POST /kiosk-devices': factories.createKioskPairingCode,
    'POST /kiosk/calls/{visitId}/hang-up': factories.createVisit,
    'POST …/active-keys/{keyId}/revoke': factories.createKey,
    'POST /kiosk/unlocks/{requestId}/parcels': factories.createDelivery,
    'POST …/community-keys/{passId}/pin': factories.createPass,
    'POST …/community-keys/{passId}/renew': factories.createPass,
    'POST …/community-keys/{passId}/revoke': factories.createPass,
    'POST …/coupons/{couponId}/use': factories.createCoupon,
    'POST …/expected-residents/{residentId}/membership': factories.createExpectedResident,
    'POST …/household-requests': factories.createResidentAsSender,
    'POST …/household-requests/{householdRequestId}/decision': async () => ({
      ...(await factories.createHouseholdRequest()),
      residentId: undefined,
    }),
    'POST …/households/{unitId}/move-out': factories.createLeavingHousehold,
    'POST …/incident-holds': async () => ({ to: getInstant(1) }),
    'POST …/keys': factories.createKeyIssuer,
    'POST …/keys/{keyId}/renew': factories.createKeyIssuer,
    'POST …/memberships/{membershipId}/pin': factories.createPinOwnerAsSender,
    'POST …/kiosks': factories.createDoor,
    'POST …/notices/{noticeId}/cancel': factories.createEvent,
    'POST …/notices/{noticeId}/check-in': factories.createEvent,
    'POST …/redemptions/{redemptionId}/void': factories.createRedemption,
    'POST …/roster-imports': getRosterSamples,
    'POST …/roster-imports/preview': getRosterSamples,
    'POST …/roster-imports/{importId}/undo': factories.createRosterImport,
    'POST …/roster-proposals/decision': factories.createRosterProposal,
    'POST …/tickets': async () => ({ sender: manager, location: '' }),
    'POST …/tickets/{ticketId}/rating': () => factories.createTicket(['in_progress', 'resolved']),
    'POST …/tickets/{ticketId}/transitions': async () => ({
      ...(await factories.createTicket()),
      state: 'cancelled',
    }),
    'POST …/visits/{visitId}/answer': factories.createVisit,
    'POST …/visits/{visitId}/hang-up': factories.createVisit,
    'POST …/visits/{visitId}/reply': factories.createVisit,
    'POST …/visits/{visitId}/unlock': factories.createVisit,
    'PATCH …/buildings/{buildingId}': factories.createBuilding,
    'PATCH …/doors/{doorId}': factories.createDoor,
    'PATCH …/incident-holds/{holdId}': factories.createIncidentHold,
    'PATCH …/memberships/{membershipId}': factories.createLeavingHousehold,
    'PATCH …/notices/{noticeId}': factories.createEvent,
    'PATCH …/rewards/{rewardId}': factories.createReward,
    // Only a manager who filed the ticket may change all of its fields.
    'PATCH …/tickets/{ticketId}': async () => {
      const input = { category: 'other', description: 'A light flickers', unitId: resident.unitId };
      const { body } = await manager.post(`${path}/tickets`, input).expect(201);
      return { sender: manager, ticketId: body.id };
    },
    'PUT /kiosk/calls/{visitId}/photo': factories.createVisit,
    'PUT /kiosk/unlocks/{requestId}/photo': factories.createPinEntry,
    'GET /call/unlocks/{requestId}': factories.createCallLinkUnlock,
    'GET /kiosk/unlocks/{requestId}': factories.createPinEntry,
    'GET /key/unlocks/{requestId}': factories.createKeyUnlock,
    'GET …/incident-holds/{holdId}/export': factories.createIncidentHold,
    'GET …/memberships/{membershipId}/export': factories.createFormerMember,
    'GET /kiosk/unlocks/{requestId}/units': factories.createDelivery,
    'GET …/community-keys/{passId}': factories.createPass,
    'GET …/memberships/{membershipId}/pin': factories.createPinOwnerAsSender,
    'GET …/unlocks/{requestId}': factories.createUnlock,
    'DELETE /auth/sessions/current': factories.createResidentAsSender,
    'DELETE /auth/sessions/{sessionId}': factories.createResidentAsSender,
    'DELETE /users/me': factories.createResidentAsSender,
    'DELETE …/access-groups/{groupId}': factories.createAccessGroup,
    'DELETE …/api-keys/{apiKeyId}': factories.createApiKey,
    'DELETE …/building-routes/{routeId}': factories.createBuildingRoute,
    'DELETE …/coupons/{couponId}': factories.createCoupon,
    'DELETE …/doors/{doorId}': factories.createDoor,
    'DELETE …/doors/{doorId}/controller': factories.createPairedEntrance,
    'DELETE …/doors/{doorId}/entrance': factories.createPairedEntrance,
    'DELETE …/expected-residents/{residentId}': factories.createExpectedResident,
    'DELETE …/household-requests/{householdRequestId}': factories.createOwnHouseholdRequest,
    'DELETE …/households/{unitId}/move-out': factories.createLeavingHousehold,
    'DELETE …/incident-holds/{holdId}': factories.createIncidentHold,
    'DELETE …/invites/{inviteId}': factories.createInvite,
    'DELETE …/kiosks/{kioskId}': factories.createKiosk,
    'DELETE …/kiosks/{kioskId}/device': factories.createKiosk,
    'DELETE …/membership': factories.createResidentAsSender,
    'DELETE …/memberships/{membershipId}': factories.createMembership,
    'DELETE …/memberships/{membershipId}/personal-data': factories.createFormerMember,
    'DELETE …/memberships/{membershipId}/pin': factories.createPinOwnerAsSender,
    'DELETE …/notices/{noticeId}': factories.createEvent,
    'DELETE …/units/{unitId}': factories.createEmptyUnit,
    'DELETE …/videos/{videoId}': factories.createVideo,
  };
}

/** Creates a principal of each kind and real rows, so that generated input reaches SQL. */
export async function createInputSamples(cluster: Cluster) {
  const { nodeA, nodeB } = cluster;
  const community = await createClusterCommunity(cluster);
  const { manager, path } = community;
  const resident = await community.createResident(nodeB);
  const door = await community.createOnlineDoor(nodeA);
  const kiosk = await community.createKiosk(nodeA, door);
  const key = await community.createKey(resident, door);
  const factories = await createRowFactories(cluster, community, { resident, kiosk, door });
  const routeFactories = listRouteFactories(factories, { manager, resident, path });

  const { videoId } = await factories.createVideo();
  const { controllerToken, doorId: controllerDoorId } = await factories.createPairedEntrance();
  await community.createResource('/units', { label: '900', building: 'North' });
  await community.createResource('/points/adjustments', {
    requestId: randomUUID(),
    membershipId: resident.membershipId,
    delta: 1000,
    note: 'Welcome',
  });
  const photo = await resident.post(`${path}/photos`).attach('file', ENTRY_PHOTO, 'photo.png');
  const [, grant, fileKey] = photo.body.url.match(/\/files\/([^/]+)\/(.+)/);
  await vi.waitFor(() => resident.get(`${path}/videos/${videoId}`).expect(200), {
    timeout: TRANSCODE_TIMEOUT_MS,
  });

  const { sender: callLink } = await factories.createCallLink();

  const samples: SampleValues = {
    ...CONSTANT_SAMPLES,
    origin: cluster.deployment.publicUrl,
    communityId: community.id,
    doorId: door.id,
    'doorIds[]': door.id,
    'membershipIds[]': resident.membershipId,
    unitId: resident.unitId,
    kioskId: kiosk.id,
    pin: key.pin,
    grant,
    path: fileKey,
    videoId,
    notificationId: (await resident.get(`${path}/notifications`)).body.items[0].id,
    ...(await factories.createAccessGroup()),
    ...(await factories.createCoupon()),
    ...(await factories.createEvent()),
    ...(await factories.createExpectedResident()),
    ...(await factories.createHouseholdRequest()),
    ...(await factories.createKey()),
    ...(await factories.createMembership()),
    ...(await factories.createRedemption()),
    ...(await factories.createReward()),
    ...(await factories.createTicket()),
    ...(await factories.createVisit()),
  };

  return {
    samples,
    controllerDoorId,
    createCallLink: factories.createCallLink,
    createVisit: factories.createVisit,
    hasOwnSamples: (route: Route) => route.name in routeFactories,
    createRouteSamples: async (route: Route): Promise<SampleValues> => ({
      ...samples,
      ...(await routeFactories[route.name]?.()),
    }),
    clientByPrincipal: {
      public: nodeB.createClient(),
      user: resident,
      resident,
      manager,
      call_participant: callLink,
      key_holder: key.holder,
      kiosk,
    },
    clientByNamespace: {
      '/': resident,
      [CALL_NAMESPACE]: callLink,
      [KIOSK_NAMESPACE]: kiosk,
      [DOOR_CONTROLLER_NAMESPACE]: nodeB.createClient({ token: controllerToken }),
      [TELEPHONE_GATEWAY_NAMESPACE]: nodeB.createClient({
        token: GATEWAY_TOKEN_ENVIRONMENT.TELEPHONE_GATEWAY_TOKEN,
      }),
    },
  };
}
