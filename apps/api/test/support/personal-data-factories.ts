import { RetentionService } from '#identity/retention/retention.service';
import { PhotosService } from '#photos/photos.service';
import { createUnit, createUser } from './factories';
import { createOnlineDoor, tapDoor } from './fake-door-controller';
import { issueKey, unlockWithKey } from './key-factories';
import { adjustPoints } from './perks-factories';
import { addResident, emailResident } from './resident-factories';
import { createPairedKiosk, enterPin, placeCall } from './test-kiosks';
import { createTicket, uploadPhoto } from './ticket-factories';

export const ZELDA = {
  displayName: 'Zelda Quartermain',
  email: 'zq@example.com',
  phone: '+15105550142',
};
export const GUEST_NAME = 'Ignatius Featherstone';
/** Parts of Zelda's details, and of her guest's. */
export const PERSONAL_TEXTS = ['Quartermain', 'zq@example.com', '5105550142', 'Featherstone'];

/** Zelda joins by invite, has a guest, and gets her name into every text that is hers or about her. */
export async function createResidentWithData(community) {
  const { api, manager, path } = community;
  const text = 'Ask for Zelda Quartermain';
  const { door } = await createOnlineDoor(community);
  const kiosk = await createPairedKiosk(manager, door);
  const unit = await createUnit(community);
  await addResident(community, unit, { ...ZELDA, displayName: 'Housemate' });
  const inviteCode = await emailResident(community, await addResident(community, unit, ZELDA));
  const zelda = await createUser(api, ZELDA);
  await api.runQuery('update users set phone = $1 where id = $2', [ZELDA.phone, zelda.userId]);
  const { body: membership } = await zelda.post('/memberships', { inviteCode }).expect(201);
  Object.assign(zelda, { membershipId: membership.id, unit });

  const { body: photo } = await uploadPhoto(community, zelda);
  const ticket = await createTicket(community, zelda, {
    description: text,
    photoUrls: [photo.url],
    state: 'resolved',
  });
  await zelda.post(`${ticket.path}/comments`, { body: text });
  await zelda.post(`${ticket.path}/rating`, { score: 5, comment: text });
  await manager.post(`${ticket.path}/transitions`, { state: 'closed' });
  await zelda.patch(`${path}/directions`, { directionsText: text });
  await zelda.post(`${path}/household-requests`, {
    displayName: 'Jo Quartermain',
    email: 'jo@example.com',
  });
  await adjustPoints(community, zelda, 50, { note: text });

  await tapDoor(zelda, door);
  const key = await issueKey(zelda, [door], { holderName: GUEST_NAME });
  await unlockWithKey(key, door);
  await enterPin(kiosk, key.pin);
  const { body: call } = await placeCall(kiosk, unit.id).expect(201);
  await kiosk.post(`/kiosk/calls/${call.visitId}/hang-up`);

  await api.anonymous.post('/auth/codes', { identifier: ZELDA.email });
  await api.anonymous.post('/auth/codes', { identifier: ZELDA.phone });
  await api.runQuery('update sessions set device_name = $1 where id = $2', [text, zelda.sessionId]);
  return { zelda, door, kiosk, key };
}

/** Advances the clock and runs the hourly jobs. The manager's session has idled out, so it is renewed. */
export async function applyRetentionAfter(community, duration) {
  const { api, manager } = community;
  api.clock.advanceBy(duration);
  community.manager = await createUser(api, { email: manager.email, displayName: 'Morgan Reyes' });
  await api.app.get(RetentionService).enqueueRetentionJobs();
  await api.runDueJobs();
  await api.app.get(PhotosService).deleteExpiredPhotos();
}

export async function listAccessEvents({ manager, path }) {
  return (await manager.get(`${path}/access-events`).expect(200)).body.items;
}
