import { and, eq, sql } from 'drizzle-orm';
import type { Executor } from '#platform/database/database';
import { getOnlyRow } from '#platform/database/get-only-row';
import { createValuePlaceholder } from '#platform/database/untyped-placeholders';
import { prepareQuery } from '#platform/database/untyped-prepare-query';
import { createPresenceRepository } from '#platform/realtime/presence-repository';
import { doors, isDoorInService } from '../doors/doors.tables';
import type { ControllerPrincipal } from './controller-sockets';
import { doorControllers } from './door-controllers.tables';

const controllerByTokenQuery = prepareQuery('controller_by_token', (orm) =>
  orm
    .select({ controllerId: doorControllers.id, doorId: doors.id, communityId: doors.communityId })
    .from(doorControllers)
    .innerJoin(doors, and(eq(doors.id, doorControllers.doorId), isDoorInService))
    .where(eq(doorControllers.tokenHash, sql.placeholder('tokenHash'))),
);

export async function findControllerByToken(
  executor: Executor,
  tokenHash: string,
): Promise<ControllerPrincipal | undefined> {
  const [controller] = await controllerByTokenQuery(executor).execute({ tokenHash });
  return controller;
}

const insertControllerQuery = prepareQuery('insert_controller', (orm) =>
  orm
    .insert(doorControllers)
    .values({
      doorId: createValuePlaceholder('doorId'),
      tokenHash: createValuePlaceholder('tokenHash'),
      pairedAt: createValuePlaceholder('pairedAt'),
    })
    .returning({ id: doorControllers.id }),
);

/** Returns the new controller's id. */
export async function insertController(
  executor: Executor,
  values: { doorId: string; tokenHash: string; pairedAt: Date },
): Promise<string> {
  return getOnlyRow(await insertControllerQuery(executor).execute(values)).id;
}

const deleteControllerQuery = prepareQuery('delete_controller', (orm) =>
  orm
    .delete(doorControllers)
    .where(eq(doorControllers.doorId, sql.placeholder('doorId')))
    .returning({ id: doorControllers.id }),
);

/** Returns the deleted controller's id, or undefined when the door had none. */
export async function deleteController(
  executor: Executor,
  doorId: string,
): Promise<string | undefined> {
  const [row] = await deleteControllerQuery(executor).execute({ doorId });
  return row?.id;
}

export const { updatePresence, clearPresence } = createPresenceRepository(doorControllers);
