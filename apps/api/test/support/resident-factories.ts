import { randomUUID } from 'node:crypto';
import { createUser } from './factories';

export function createEmail() {
  return `${randomUUID()}@example.com`;
}

/** Returns the expected resident with their `path`. */
export async function addResident(community, unit, fields = {}) {
  const input = { displayName: 'Hannah Weiss', email: createEmail(), ...fields };
  const { body } = await community.manager
    .post(`${community.path}/units/${unit.id}/expected-residents`, input)
    .expect(201);
  return { ...body, path: `${community.path}/expected-residents/${body.id}` };
}

/** Runs the due jobs, and returns the code in the last message to `email`. */
export async function receiveInviteCode(api, email) {
  await api.runDueJobs();
  return api.outbox.findLastMessage(email)?.text.match(/invite code: (\S+)/)?.[1];
}

export async function emailResident(community, resident) {
  await community.manager.post(`${resident.path}/invite`).expect(204);
  return receiveInviteCode(community.api, resident.email);
}

export async function createLetters(community, input = {}) {
  const response = await community.manager
    .post(`${community.path}/invite-letters`, input)
    .expect(201);
  return response.body.items;
}

/** Enters the code as a new user, and returns the response. */
export async function joinWithCode(api, inviteCode, userOptions = {}) {
  return (await createUser(api, userOptions)).post('/memberships', { inviteCode });
}

export async function getHousehold(community, unit) {
  return (await community.manager.get(`${community.path}/households/${unit.id}`).expect(200)).body;
}

export function moveOut(community, { membershipId }) {
  return community.manager.delete(`${community.path}/memberships/${membershipId}`).expect(204);
}

export async function listNotifications(community, member) {
  return (await member.get(`${community.path}/notifications`).expect(200)).body.items;
}

export function updateMember(community, { membershipId }, changes) {
  return community.manager.patch(`${community.path}/memberships/${membershipId}`, changes);
}

export function getFutureInstant(api, minuteCount) {
  return new Date(api.clock.getNow().getTime() + minuteCount * 60_000).toISOString();
}

/** Approves the community's newest household request. */
export async function approvePendingRequest({ manager, path }, choice = {}) {
  const [request] = (await manager.get(`${path}/household-requests`)).body.items;
  const decision = { state: 'approved', ...choice };
  await manager.post(`${path}/household-requests/${request.id}/decision`, decision).expect(200);
}
