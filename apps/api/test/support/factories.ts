import { randomUUID } from 'node:crypto';
import type { Community, CommunityDetails } from '@foyer/contracts/communities';
import type { CreateDoorInput, Door } from '@foyer/contracts/doors';
import type { CreateUnitInput, Unit } from '@foyer/contracts/units';
import type { Role } from '@foyer/contracts/users';
import { DoorsService } from '#access/doors/doors.service';
import { SessionsService } from '#identity/auth/sessions.service';
import { CommunitiesService } from '#identity/communities/communities.service';
import { MembershipsService } from '#identity/memberships/memberships.service';
import { UnitsService } from '#identity/units/units.service';
import { UsersService } from '#identity/users/users.service';
import type { TestApi } from './test-api';
import { TestClient } from './test-client';

export type TestUser = TestClient & {
  userId: string;
  sessionId: string;
  email: string;
  token: string;
};
export type TestMember = TestUser & { membershipId: string; unit: Unit | undefined };

interface CommunityContext {
  api: TestApi;
  id: string;
}

export interface TestCommunity extends Community, CommunityContext {
  /** `/communities/<id>` */
  path: string;
  manager: TestMember;
}

interface UserOptions {
  /** Pass an existing user's email to sign in on a second device. */
  email?: string;
  displayName?: string;
}

interface MemberOptions extends UserOptions {
  unit?: Unit;
}

let nextUnitNumber = 1001;

export async function createUser(
  { app, database, url }: TestApi,
  options: UserOptions = {},
): Promise<TestUser> {
  const { email = `${randomUUID()}@example.com`, displayName = 'Ana Silva' } = options;
  const users = app.get(UsersService);
  const { id: userId } = await users.getOrCreateUser(database, { channel: 'email', value: email });
  await users.updateUser(userId, { displayName });
  const session = await app.get(SessionsService).createSession(database, userId, 'Test phone');
  return Object.assign(new TestClient(url, session.token), session, { email });
}

export async function createMember(
  { api, id }: CommunityContext,
  role: Role,
  options: MemberOptions = {},
): Promise<TestMember> {
  const user = await createUser(api, options);
  const grant = { userId: user.userId, communityId: id, role, unitId: options.unit?.id ?? null };
  const membership = await api.database.runTransaction((transaction) =>
    api.app.get(MembershipsService).grantMembership(transaction, grant),
  );
  return Object.assign(user, { membershipId: membership.id, unit: options.unit });
}

export function createManager(
  community: CommunityContext,
  options: MemberOptions = {},
): Promise<TestMember> {
  return createMember(community, 'manager', { displayName: 'Morgan Reyes', ...options });
}

/** Creates a resident of `options.unit`, or of a new unit. */
export async function createResident(
  community: CommunityContext,
  options: MemberOptions = {},
): Promise<TestMember & { unit: Unit }> {
  const unit = options.unit ?? (await createUnit(community));
  return Object.assign(await createMember(community, 'resident', { ...options, unit }), { unit });
}

export function createUnit(
  { api, id }: CommunityContext,
  input: Partial<CreateUnitInput> = {},
): Promise<Unit> {
  const unit = { label: String(nextUnitNumber++), building: 'North', floor: 1, ...input };
  return api.database.runTransaction((transaction) =>
    api.app.get(UnitsService).addUnit(transaction, id, unit),
  );
}

export function createDoor(
  { api, id }: CommunityContext,
  input: Partial<CreateDoorInput> = {},
): Promise<Door> {
  return api.database.runTransaction((transaction) =>
    api.app.get(DoorsService).insertDoor(transaction, id, { name: 'Main entrance', ...input }),
  );
}

export async function createTestCommunity(
  api: TestApi,
  details: Partial<CommunityDetails> = {},
): Promise<TestCommunity> {
  const community = await api.app.get(CommunitiesService).createCommunity(api.database, {
    name: 'Maple Court',
    address: '100 Maple Street, Oakland, CA',
    lat: 37.81,
    lng: -122.26,
    timezone: 'America/Los_Angeles',
    ...details,
  });
  const manager = await createManager({ api, id: community.id });
  return { ...community, api, path: `/communities/${community.id}`, manager };
}
