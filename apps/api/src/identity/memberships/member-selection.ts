import { eq, sql } from 'drizzle-orm';
import { units } from '../units/units.tables';
import { accessGroupMembers, accessGroups } from './access-groups.tables';
import { memberships, needsAuthenticator } from './memberships.tables';

/**
 * A member's ids and MemberAccess, for any query that joins `memberships`. Sessions, key issuers and
 * BLE grants all load it, so a new input of the door decision is added only here.
 */
export const memberSelection = {
  membershipId: memberships.id,
  communityId: memberships.communityId,
  role: memberships.role,
  needsAuthenticator,
  groupDoorIds: sql<string[]>`array(
    select unnest(${accessGroups.doorIds}) from ${accessGroupMembers}
    join ${accessGroups} on ${eq(accessGroups.id, accessGroupMembers.groupId)}
    where ${eq(accessGroupMembers.membershipId, memberships.id)})`,
  unitId: memberships.unitId,
  building: sql<string | null>`(
    select ${units.building} from ${units} where ${eq(units.id, memberships.unitId)})`,
  startsAt: memberships.startsAt,
  endsAt: memberships.endsAt,
  residencyEndsAt: memberships.residencyEndsAt,
  endedAt: memberships.endedAt,
};
