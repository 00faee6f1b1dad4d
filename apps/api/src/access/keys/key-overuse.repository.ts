import { and, count, eq, gt, gte } from 'drizzle-orm';
import type { Executor } from '#platform/database/database';
import { accessEvents } from '../access-events/access-events.tables';
import { doors } from '../doors/doors.tables';
import { type KeyRow, sharedKeys } from './keys.tables';

export interface KeyOveruse {
  key: KeyRow;
  door: { id: string; name: string };
}

export function selectOveruses(
  { orm }: Executor,
  { after, minOpeningCount }: { after: Date; minOpeningCount: number },
): Promise<KeyOveruse[]> {
  const frequentKeys = orm
    .select({ keyId: accessEvents.keyId })
    .from(accessEvents)
    .where(
      and(
        eq(accessEvents.communityId, doors.communityId),
        eq(accessEvents.doorId, doors.id),
        gt(accessEvents.at, after),
        eq(accessEvents.relayStatus, 'pulsed'),
      ),
    )
    .groupBy(accessEvents.keyId)
    .having(gte(count(), minOpeningCount))
    .as('frequent_keys');
  return orm
    .select({ key: sharedKeys, door: { id: doors.id, name: doors.name } })
    .from(doors)
    .crossJoinLateral(frequentKeys)
    .innerJoin(sharedKeys, eq(sharedKeys.id, frequentKeys.keyId));
}
