import { randomUUID } from 'node:crypto';
import { MembershipsService } from '@foyer/api/identity/memberships/memberships.service';
import { parseIdentifier } from '@foyer/api/identity/users/identifier';
import { UsersService } from '@foyer/api/identity/users/users.service';
import { Database } from '@foyer/api/platform/database/database';
import type { MemberPrincipal } from '@foyer/api/platform/principals/principals';
import type { Unit } from '@foyer/contracts/units';
import type { Role } from '@foyer/contracts/users';
import type { ApiApp, SeededMembers, SeededResident } from './seed-context';
import { TEST_LOGINS, type TestLogin } from './test-logins';
import { getUnit } from './units';

type ResidentLogin = TestLogin & { unitName: string };

const NEIGHBORS: ResidentLogin[] = [
  { displayName: 'Grace Okafor', identifier: 'grace@example.com', unitName: 'Alder 101' },
  { displayName: 'Daniel Kim', identifier: 'daniel@example.com', unitName: 'Alder 203' },
  { displayName: 'Lucía Herrera', identifier: 'lucia@example.com', unitName: 'Alder 305' },
  { displayName: 'Sam Whitfield', identifier: 'sam@example.com', unitName: 'Alder 402' },
  { displayName: 'Noor Haddad', identifier: 'noor@example.com', unitName: 'Birch 104' },
  { displayName: 'Ethan Brooks', identifier: 'ethan@example.com', unitName: 'Birch 201' },
  { displayName: 'Mei Tanaka', identifier: 'mei@example.com', unitName: 'Birch 303' },
  { displayName: 'Walter O’Neill', identifier: 'walter@example.com', unitName: 'Birch 405' },
];

type MemberScope = Pick<MemberPrincipal, 'communityId' | 'role' | 'unitId' | 'building'>;

async function createMember(
  app: ApiApp,
  login: TestLogin,
  { building, ...grant }: MemberScope,
): Promise<MemberPrincipal> {
  const identifier = parseIdentifier(login.identifier, 'US');
  if (!identifier) throw new RangeError(`login.identifier is invalid: "${login.identifier}"`);
  const database = app.get(Database);
  const { id: userId } = await app.get(UsersService).getOrCreateUser(database, identifier);
  await app.get(UsersService).updateUser(userId, { displayName: login.displayName });
  const membership = await database.runTransaction((transaction) =>
    app.get(MembershipsService).grantMembership(transaction, { ...grant, userId }),
  );
  // sessionId matches no row: a stored session would appear in the member's list of devices.
  return {
    ...grant,
    building,
    groupDoorIds: [],
    userId,
    membershipId: membership.id,
    sessionId: randomUUID(),
    startsAt: null,
    endsAt: null,
    endedAt: null,
  };
}

export async function seedMembers(
  app: ApiApp,
  communityId: string,
  units: Unit[],
): Promise<SeededMembers> {
  async function createResident(login: ResidentLogin): Promise<SeededResident> {
    const { id: unitId, building } = getUnit(units, login.unitName);
    const scope: MemberScope = { communityId, role: 'resident', unitId, building };
    return { ...(await createMember(app, login, scope)), unitId };
  }

  function createStaffMember(login: TestLogin & { staffRole: Role }): Promise<MemberPrincipal> {
    return createMember(app, login, {
      communityId,
      role: login.staffRole,
      unitId: null,
      building: null,
    });
  }

  return {
    manager: await createStaffMember(TEST_LOGINS.manager),
    concierge: await createStaffMember(TEST_LOGINS.concierge),
    technician: await createStaffMember(TEST_LOGINS.technician),
    ana: await createResident(TEST_LOGINS.ana),
    marco: await createResident(TEST_LOGINS.marco),
    priya: await createResident(TEST_LOGINS.priya),
    neighbors: await Promise.all(NEIGHBORS.map(createResident)),
  };
}
