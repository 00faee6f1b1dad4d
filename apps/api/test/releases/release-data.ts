import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { DeviceAlertsService } from '#access/device-alerts/device-alerts.service';
import { OutboxService } from '#messaging/outbox/outbox.service';
import { RestoreRecoveryService } from '#platform/access-losses/restore-recovery.service';
import { createAccessGroup } from '../support/access-group-factories';
import { addAuthenticator } from '../support/authenticator-factories';
import { createDoor, createResident, createTestCommunity, createUnit } from '../support/factories';
import { createOnlineDoor, createPairingCode, tapDoor } from '../support/fake-door-controller';
import { createPersonalPin, issueKey, issuePass, unlockWithKey } from '../support/key-factories';
import {
  createCoupon,
  createEvent,
  createReward,
  markCouponUsed,
  redeemReward,
} from '../support/perks-factories';
import { addResident, getFutureInstant, moveOut } from '../support/resident-factories';
import { createApiKey, importRoster } from '../support/roster-factories';
import { createPairedKiosk, enterPin, placeCall } from '../support/test-kiosks';
import { createTicket, uploadPhoto } from '../support/ticket-factories';
import { createClip, uploadClip } from '../support/video-clips';

const PHONE_PUBLIC_KEY = Buffer.alloc(32, 1).toString('base64');
const ENTRANCE = { lat: 37.81, lng: -122.26 };

function requestBleCredentials({ path }, member) {
  return member.post(`${path}/ble-credentials`, { publicKey: PHONE_PUBLIC_KEY });
}

async function createEntryData(community, resident) {
  const { manager, path } = community;
  const { door, controller } = await createOnlineDoor(community);
  const kiosk = await createPairedKiosk(manager, door);
  const key = await issueKey(resident, [door]);
  await controller.reportMovement((await tapDoor(resident, door).expect(200)).body.id, 'opened');
  await unlockWithKey(key, door).expect(200);
  await enterPin(kiosk, key.pin).expect(204);
  await resident.post(`${(await issueKey(resident, [door])).path}/revoke`).expect(200);
  const pass = await issuePass(manager, [door], { purpose: 'carrier' });
  const deliveryId = randomUUID();
  await enterPin(kiosk, pass.pin, deliveryId).expect(204);
  await kiosk
    .post(`/kiosk/unlocks/${deliveryId}/parcels`, { unitIds: [resident.unit.id] })
    .expect(204);

  const { visitId } = (await placeCall(kiosk, resident.unit.id).expect(201)).body;
  // The link's token is stored after the response.
  while (!community.api.outbox.findCallToken(resident.email)) await setTimeout(10);
  await kiosk.post(`/kiosk/calls/${visitId}/hang-up`);
  await resident.patch(`${path}/ring-settings`, { channel: 'telephone', isEnabled: false });
  await resident.patch('/notification-settings', { type: 'video', isEmailed: true });
  await manager
    .get(`${path}/entry-photos`)
    .query({ kioskId: kiosk.id, from: key.startsAt, to: key.endsAt });
  await manager.put(`${path}/doors/${door.id}/entrance`, ENTRANCE);
  await manager.put(`${path}/building-routes`, {
    building: 'North',
    points: [ENTRANCE, { lat: 37.811, lng: -122.261 }],
  });
  const [{ credential }] = (await requestBleCredentials(community, resident)).body.items;
  const unpairedDoor = await createDoor(community, { name: 'Garage' });
  await createAccessGroup(community, [unpairedDoor], [resident], 'Paid parking');

  return {
    doorId: door.id,
    controllerToken: controller.token,
    kioskToken: kiosk.token,
    keyId: key.id,
    keyUrl: key.url,
    keyPin: key.pin,
    passUrl: pass.url,
    passPin: pass.pin,
    personalPin: await createPersonalPin(community, resident),
    bleCredential: credential,
    pairingCode: await createPairingCode(community, unpairedDoor),
  };
}

async function createHouseholdData(community, resident) {
  const { manager, path } = community;
  const formerResident = await createResident(community);
  await requestBleCredentials(community, formerResident);
  await moveOut(community, formerResident);

  const unit = await createUnit(community);
  const { email } = await addResident(community, unit);
  const deletedResident = await createResident(community, { unit, email });
  const { door } = await createOnlineDoor(community, { name: 'Bike room' });
  await tapDoor(deletedResident, door).expect(200);
  await manager
    .post(`${path}/incident-holds`, {
      doorId: door.id,
      from: getFutureInstant(community.api, -60),
      to: getFutureInstant(community.api, 60),
      reason: 'Police report 27-114',
      endsAt: getFutureInstant(community.api, 24 * 60),
    })
    .expect(201);
  await deletedResident.delete('/users/me').expect(204);

  await resident.post(`${path}/household-requests`, {
    displayName: 'Noor Haddad',
    email: 'noor@example.com',
  });
  const rosterLines = ['Building,Unit,Name', 'North,1,Ada Obi'];
  const apiKey = await createApiKey(community);
  await importRoster(community, rosterLines, {}, apiKey).expect(201);
  await resident.put('/push-token', { token: randomUUID() });
  await resident.patch('/notification-settings', { type: 'reward', isEnabled: false });
  const invite = await manager.post(`${path}/invites`, { role: 'resident', unitId: unit.id });
  return { inviteCode: invite.body.inviteCode, apiKeyToken: apiKey.token };
}

async function createServiceData(community, resident) {
  await markCouponUsed(resident, await createCoupon(community));
  await redeemReward(resident, await createReward(community));
  const event = await createEvent(community);
  await resident.post(`${event.path}/check-in`, { code: event.code });

  const photoUrls = [(await uploadPhoto(community, resident)).body.url];
  const ticket = await createTicket(community, resident, { state: 'resolved', photoUrls });
  await resident.post(`${ticket.path}/comments`, { body: 'It’s dry now. Merci! 🚰' }).expect(201);
  await resident.post(`${ticket.path}/rating`, { score: 5, comment: 'Quick' });

  const video = await uploadClip(community, await createClip({ size: '64x36' })).expect(201);
  return { ticketId: ticket.id, videoId: video.body.id };
}

/** Devices count as offline only while checks run without a gap. */
async function createDeviceAlerts(api) {
  while ((await api.runQuery('select from device_alerts')).length === 0) {
    api.clock.advanceBy({ seconds: 30 });
    await api.app.get(DeviceAlertsService).checkDevices();
  }
}

async function createProppedDoor(community) {
  const settings = { name: 'Mail room', hasSensor: true, maxOpenSeconds: 30 };
  const { controller } = await createOnlineDoor(community, settings);
  await controller.reportStatus({ sensorState: 'open' });
  community.api.clock.advanceBy({ seconds: 30 });
  await controller.sendHeartbeat();
  await community.api.app.get(DeviceAlertsService).checkDevices();
}

async function enqueueJobs(community, resident) {
  const { api, manager, path } = community;
  const invitee = await addResident(community, resident.unit, { email: 'invitee@example.com' });
  await manager.post(`${invitee.path}/invite`).expect(204);
  const notice = { kind: 'maintenance', title: 'Water shut-off', body: 'From 9 to 11' };
  await manager.post(`${path}/notices`, notice).expect(201);
  await uploadClip(community, await createClip({ size: '64x36' }), 'Pool rules').expect(201);
  await createProppedDoor(community);
  await createDeviceAlerts(api);
}

/** Writes to every table and leaves jobs queued. Returns what users and devices then hold. */
export async function createReleaseData(api) {
  const community = await createTestCommunity(api, { name: 'Harbor View' });
  const resident = await createResident(community, { displayName: 'Zoë O’Neill' });
  const clientState = {
    communityId: community.id,
    managerToken: community.manager.token,
    residentToken: resident.token,
    ...(await createEntryData(community, resident)),
    ...(await createHouseholdData(community, resident)),
    ...(await createServiceData(community, resident)),
  };
  const { secret } = await addAuthenticator(community.manager, api.clock.getNow());
  await community.manager.post('/users/me/authenticator/setup').expect(201);
  await api.runDueJobs();
  await api.app.get(RestoreRecoveryService).reapplyLosses();
  await api.app.get(OutboxService).resumeSending();
  await enqueueJobs(community, resident);
  const newContact = { channel: 'phone', identifier: '+14155550134' };
  await resident.post('/users/me/contact-changes', newContact).expect(201);
  await api.anonymous.post('/auth/codes', { identifier: resident.email }).expect(200);

  return {
    recordedAt: api.clock.getNow().toISOString(),
    appSecret: api.config.APP_SECRET,
    ...clientState,
    authenticator: { identifier: community.manager.email, secret },
    signIn: { identifier: resident.email, code: api.outbox.findSignInCode(resident.email) },
  };
}
