import type { ControllerStatus } from '@foyer/contracts/controller-status';
import { isDeviceOnline } from '@foyer/contracts/device-presence';
import type { ControllerHeartbeat } from '@foyer/contracts/door-controllers';
import type { DoorRow } from '../doors/doors.tables';
import { type DoorControllerRow, doorControllers } from './door-controllers.tables';

export const controllerSelection = {
  id: doorControllers.id,
  socketId: doorControllers.socketId,
  pairedAt: doorControllers.pairedAt,
  lastSeenAt: doorControllers.lastSeenAt,
  version: doorControllers.version,
  rulesVersion: doorControllers.rulesVersion,
  fault: doorControllers.fault,
  faultSince: doorControllers.faultSince,
  sensorState: doorControllers.sensorState,
  proppedSince: doorControllers.proppedSince,
};
export type ControllerState = Pick<DoorControllerRow, keyof typeof controllerSelection>;

/** Every release that reports a version applies rules. One that has never connected is presumed to. */
export function canEnforceRules({ version, lastSeenAt }: ControllerState): boolean {
  return version !== null || lastSeenAt === null;
}

export function toControllerStatus(
  controller: ControllerState,
  door: DoorRow,
  now: Date,
): ControllerStatus {
  const online = isDeviceOnline(controller, now);
  const sensorState = online ? controller.sensorState : 'unknown';
  return {
    online,
    pairedAt: controller.pairedAt.toISOString(),
    lastSeenAt: controller.lastSeenAt?.toISOString() ?? null,
    version: controller.version,
    canEnforceRules: canEnforceRules(controller),
    // An older controller receives a lockdown as revocations, and does not acknowledge them.
    hasCurrentRules: canEnforceRules(controller)
      ? controller.rulesVersion === door.rulesVersion
      : online,
    fault: online ? controller.fault : null,
    sensorState: door.hasSensor ? sensorState : null,
  };
}

function getProppedSince(
  { proppedSince }: ControllerState,
  { sensorState, isHeldOpen }: ControllerHeartbeat,
  now: Date,
): Date | null {
  if (isHeldOpen || sensorState === 'closed') return null;
  return sensorState === 'open' ? (proppedSince ?? now) : proppedSince;
}

export function getReportedColumns(
  controller: ControllerState,
  heartbeat: ControllerHeartbeat,
  now: Date,
): Partial<ControllerState> {
  return {
    version: heartbeat.version ?? null,
    rulesVersion: heartbeat.rulesVersion ?? null,
    fault: heartbeat.fault ?? null,
    faultSince: heartbeat.fault ? (controller.faultSince ?? now) : null,
    sensorState: heartbeat.sensorState ?? 'unknown',
    proppedSince: getProppedSince(controller, heartbeat, now),
  };
}
