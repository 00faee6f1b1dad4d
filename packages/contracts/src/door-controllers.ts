import * as z from 'zod';
import { RELAY_STATUSES } from './access-events';
import type { BleAttempt, BleSyncReply, BleSyncRequest } from './ble';
import { idSchema, instantSchema } from './common';
import type { Acknowledge } from './sockets';

export const DOOR_CONTROLLER_NAMESPACE = '/door-controllers';

export const controllerPairingSchema = z
  .object({ controllerId: idSchema, doorId: idSchema, token: z.string() })
  .meta({ id: 'ControllerPairing' });
export type ControllerPairing = z.infer<typeof controllerPairingSchema>;

export const unlockCommandSchema = z.object({ eventId: idSchema, expiresAt: instantSchema });
export type UnlockCommand = z.infer<typeof unlockCommandSchema>;

/** relayStatus "unconfirmed" means that the controller cannot tell whether the relay switched. */
export const relayReportSchema = z.object({
  eventId: idSchema,
  relayStatus: z.enum(RELAY_STATUSES),
});
export type RelayReport = z.infer<typeof relayReportSchema>;

export const controllerHeartbeatSchema = z.object({
  /**
   * A server time. Every command that expires at or before it has either an acknowledged report or
   * will never be executed. null while the journal holds an unacknowledged command.
   */
  reportedThrough: instantSchema.nullable(),
});
export type ControllerHeartbeat = z.infer<typeof controllerHeartbeatSchema>;

export interface HeartbeatReply {
  serverTime: string;
}

export interface ServerToControllerEvents {
  'door:unlock': (command: UnlockCommand) => void;
  /** The door's BLE configuration changed. The controller answers with ble:sync. */
  'ble:changed': () => void;
}

export interface ControllerToServerEvents {
  'controller:heartbeat': (
    heartbeat: ControllerHeartbeat,
    acknowledge: Acknowledge<HeartbeatReply>,
  ) => void;
  'relay:report': (report: RelayReport, acknowledge: Acknowledge) => void;
  'ble:sync': (request: BleSyncRequest, acknowledge: Acknowledge<BleSyncReply>) => void;
  'ble:attempt': (attempt: BleAttempt, acknowledge: Acknowledge) => void;
}
