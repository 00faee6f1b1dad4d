import type { RingChannelName } from '@foyer/contracts/ring-settings';
import { and, eq, sql } from 'drizzle-orm';
import { isActiveMembership, memberships } from '#identity/memberships/memberships.tables';
import { unitSortKey, units } from '#identity/units/units.tables';
import type { Executor } from '#platform/database/database';
import { buildMemberCondition } from './destinations.repository';
import type { MemberFilter } from './ring-channel';
import { disabledRingChannels } from './ring-settings.tables';

interface DisabledChannel {
  membershipId: string;
  channel: RingChannelName;
}

interface UnitMembers {
  id: string;
  label: string;
  building: string;
  membershipIds: string[];
}

export function selectDisabledChannels(
  { orm }: Executor,
  filter: MemberFilter,
): Promise<DisabledChannel[]> {
  return orm
    .select({ membershipId: memberships.id, channel: disabledRingChannels.channel })
    .from(memberships)
    .innerJoin(disabledRingChannels, eq(disabledRingChannels.membershipId, memberships.id))
    .where(buildMemberCondition(filter));
}

export async function disableChannel({ orm }: Executor, row: DisabledChannel): Promise<void> {
  await orm.insert(disabledRingChannels).values(row).onConflictDoNothing();
}

export async function enableChannel(
  { orm }: Executor,
  { membershipId, channel }: DisabledChannel,
): Promise<void> {
  await orm
    .delete(disabledRingChannels)
    .where(
      and(
        eq(disabledRingChannels.membershipId, membershipId),
        eq(disabledRingChannels.channel, channel),
      ),
    );
}

export function selectUnitMembers(
  { orm }: Executor,
  communityId: string,
  now: Date,
): Promise<UnitMembers[]> {
  return orm
    .select({
      id: units.id,
      label: units.label,
      building: units.building,
      membershipIds: sql<string[]>`array_remove(array_agg(${memberships.id}), null)`,
    })
    .from(units)
    .leftJoin(memberships, and(eq(memberships.unitId, units.id), isActiveMembership(now)))
    .where(eq(units.communityId, communityId))
    .groupBy(units.id)
    .orderBy(unitSortKey);
}
