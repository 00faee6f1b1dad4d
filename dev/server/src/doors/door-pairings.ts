import { doorControllers } from '@foyer/api/access/door-controllers/door-controllers.tables';
import { doors, isDoorInService } from '@foyer/api/access/doors/doors.tables';
import { pairingCodes } from '@foyer/api/access/pairing/pairing.tables';
import type { Executor } from '@foyer/api/platform/database/database';
import type { DevicePresence } from '@foyer/contracts/device-presence';
import { and, eq, gt } from 'drizzle-orm';
import { simulatedControllers } from '../database/dev-schema';

export interface DoorPairing extends DevicePresence {
  doorId: string;
  doorName: string;
  communityId: string;
  hasSensor: boolean;
  controllerId: string | null;
  /** Whether the paired controller is one that the dev server did not start. */
  hasExternalController: boolean;
  hasUnusedPairingCode: boolean;
}

export async function selectDoorPairings({ orm }: Executor): Promise<DoorPairing[]> {
  const rows = await orm
    .select({
      doorId: doors.id,
      doorName: doors.name,
      communityId: doors.communityId,
      hasSensor: doors.hasSensor,
      controllerId: doorControllers.id,
      socketId: doorControllers.socketId,
      lastSeenAt: doorControllers.lastSeenAt,
      simulatedControllerId: simulatedControllers.controllerId,
      pairingCodeHash: pairingCodes.codeHash,
    })
    .from(doors)
    .leftJoin(doorControllers, eq(doorControllers.doorId, doors.id))
    .leftJoin(simulatedControllers, eq(simulatedControllers.controllerId, doorControllers.id))
    .leftJoin(
      pairingCodes,
      and(eq(pairingCodes.targetId, doors.id), gt(pairingCodes.expiresAt, new Date())),
    )
    .where(isDoorInService)
    .orderBy(doors.sortOrder);
  return rows.map(({ simulatedControllerId, pairingCodeHash, ...row }) => ({
    ...row,
    hasExternalController: row.controllerId !== simulatedControllerId,
    hasUnusedPairingCode: pairingCodeHash !== null,
  }));
}

export async function markControllerSimulated(
  { orm }: Executor,
  controllerId: string,
): Promise<void> {
  await orm.insert(simulatedControllers).values({ controllerId }).onConflictDoNothing();
}
