import { and, eq } from 'drizzle-orm';
import type { Executor } from '#platform/database/database';
import { getOnlyRow } from '#platform/database/get-only-row';
import { createPresenceRepository } from '#platform/realtime/presence-repository';
import { doors, isDoorInService } from '../doors/doors.tables';
import type { ControllerPrincipal } from './controller-sockets';
import { doorControllers } from './door-controllers.tables';

export async function findControllerByToken(
  { orm }: Executor,
  tokenHash: string,
): Promise<ControllerPrincipal | undefined> {
  const [controller] = await orm
    .select({ controllerId: doorControllers.id, doorId: doors.id, communityId: doors.communityId })
    .from(doorControllers)
    .innerJoin(doors, and(eq(doors.id, doorControllers.doorId), isDoorInService))
    .where(eq(doorControllers.tokenHash, tokenHash));
  return controller;
}

/** Returns the new controller's id. */
export async function insertController(
  { orm }: Executor,
  newController: typeof doorControllers.$inferInsert,
): Promise<string> {
  const rows = await orm
    .insert(doorControllers)
    .values(newController)
    .returning({ id: doorControllers.id });
  return getOnlyRow(rows).id;
}

/** Returns the deleted controller's id, or undefined when the door had none. */
export async function deleteController(
  { orm }: Executor,
  doorId: string,
): Promise<string | undefined> {
  const [row] = await orm
    .delete(doorControllers)
    .where(eq(doorControllers.doorId, doorId))
    .returning({ id: doorControllers.id });
  return row?.id;
}

export const { updatePresence, clearPresence } = createPresenceRepository(doorControllers);
