import type { RingChannelName } from '@foyer/contracts/ring-settings';
import { and, eq, inArray, sql } from 'drizzle-orm';
import { isActiveMembership, memberships } from '#identity/memberships/memberships.tables';
import { unitSortKey, units } from '#identity/units/units.tables';
import type { Executor } from '#platform/database/database';
import { hasSignedInDevice } from './destinations.repository';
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
  membershipIds: string[],
): Promise<DisabledChannel[]> {
  return orm
    .select()
    .from(disabledRingChannels)
    .where(inArray(disabledRingChannels.membershipId, membershipIds));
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

const isRungInApp = sql`${hasSignedInDevice} and not exists (select from ${disabledRingChannels}
  where ${eq(disabledRingChannels.membershipId, memberships.id)}
    and ${eq(disabledRingChannels.channel, 'app')})`;

/** The units in which the app rings for nobody, vacant ones included. */
export function selectUnitsWithoutApp(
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
    .leftJoin(
      memberships,
      and(
        eq(memberships.communityId, communityId),
        eq(memberships.unitId, units.id),
        isActiveMembership(now),
      ),
    )
    .where(eq(units.communityId, communityId))
    .groupBy(units.id)
    .having(sql`not bool_or(${isRungInApp})`)
    .orderBy(unitSortKey);
}
