import { and, eq, isNotNull, ne, or } from 'drizzle-orm';
import type { Executor } from '#platform/database/database';
import { type ControllerState, controllerSelection } from '../door-controllers/controller-status';
import { doorControllers } from '../door-controllers/door-controllers.tables';
import { type DoorRow, doors, isDoorInService } from '../doors/doors.tables';
import { doorAlerts } from './device-alerts.tables';

export interface ControlledDoor {
  door: DoorRow;
  controller: ControllerState;
}

export function selectFaultyOrProppedDoors({ orm }: Executor): Promise<ControlledDoor[]> {
  return orm
    .select({ door: doors, controller: controllerSelection })
    .from(doorControllers)
    .innerJoin(doors, and(eq(doors.id, doorControllers.doorId), isDoorInService))
    .where(or(isNotNull(doorControllers.faultSince), isNotNull(doorControllers.proppedSince)));
}

/** Returns false when the alert has already been recorded. */
export async function recordAlert(
  { orm }: Executor,
  alert: typeof doorAlerts.$inferInsert,
): Promise<boolean> {
  const { rowCount } = await orm
    .insert(doorAlerts)
    .values(alert)
    .onConflictDoUpdate({
      target: [doorAlerts.doorId, doorAlerts.kind],
      set: { startedAt: alert.startedAt },
      setWhere: ne(doorAlerts.startedAt, alert.startedAt),
    });
  return rowCount === 1;
}
