import type { MovementReport } from '@foyer/contracts/door-controllers';
import { STAFF_ROLES } from '@foyer/contracts/users';
import { and, eq, inArray } from 'drizzle-orm';
import {
  isCommunityMember,
  memberships,
  needsAuthenticator,
} from '#identity/memberships/memberships.tables';
import type { Executor } from '#platform/database/database';
import { getOnlyRow } from '#platform/database/get-only-row';
import { type PlaceholderFactory, prepareQuery } from '#platform/database/prepare-query';
import { createPresenceRepository } from '#platform/realtime/presence-repository';
import { accessEvents } from '../access-events/access-events.tables';
import { doors, isDoorInService } from '../doors/doors.tables';
import type { ControllerPrincipal } from './controller-sockets';
import type { ControllerState } from './controller-status';
import { doorControllers, doorMovements } from './door-controllers.tables';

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

export async function updateController(
  { orm }: Executor,
  controllerId: string,
  changes: Partial<ControllerState>,
): Promise<void> {
  await orm.update(doorControllers).set(changes).where(eq(doorControllers.id, controllerId));
}

export const selectStaff = prepareQuery(
  'controller_staff',
  (orm, getPlaceholder: PlaceholderFactory<{ communityId: string }>) =>
    orm
      .select({ id: memberships.id, role: memberships.role, needsAuthenticator })
      .from(memberships)
      .where(
        and(
          isCommunityMember(getPlaceholder('communityId')),
          inArray(memberships.role, STAFF_ROLES),
        ),
      )
      .orderBy(memberships.id),
);

/** Ignores a report on an event that is not this door's. */
export async function insertMovement(
  { orm }: Executor,
  doorId: string,
  { releaseEventId: eventId, movement }: MovementReport,
): Promise<void> {
  const isDoorEvent = and(eq(accessEvents.id, eventId), eq(accessEvents.doorId, doorId));
  if ((await orm.$count(accessEvents, isDoorEvent)) === 0) return;
  await orm.insert(doorMovements).values({ eventId, movement }).onConflictDoNothing();
}
