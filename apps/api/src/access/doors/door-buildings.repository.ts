import { and, eq, not } from 'drizzle-orm';
import type { Executor } from '#platform/database/database';
import { doors, isDoorInService } from './doors.tables';

export async function selectDoorBuildingNames(
  { orm }: Executor,
  communityId: string,
): Promise<string[]> {
  const rows = await orm
    .select({ building: doors.building })
    .from(doors)
    .where(and(eq(doors.communityId, communityId), isDoorInService));
  return rows.flatMap((row) => row.building ?? []);
}

/** Nobody can open a retired door, so its audience only has to be one that names no building. */
export async function detachRetiredDoors(
  { orm }: Executor,
  building: { communityId: string; name: string },
): Promise<void> {
  await orm
    .update(doors)
    .set({ audience: 'managers', building: null })
    .where(
      and(
        eq(doors.communityId, building.communityId),
        eq(doors.building, building.name),
        not(isDoorInService),
      ),
    );
}
