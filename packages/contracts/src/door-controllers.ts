import * as z from 'zod';
import { DOOR_MOVEMENTS, HOLD_METHODS, RELAY_STATUSES } from './access-events';
import type { BleAttempt, BleSyncReply, BleSyncRequest } from './ble';
import { createVerbatimTextSchema, idSchema, instantSchema } from './common';
import type { ControllerRules } from './controller-rules';
import { DOOR_FAULTS, SENSOR_STATES } from './controller-status';
import type { Acknowledge } from './sockets';

export const DOOR_CONTROLLER_NAMESPACE = '/door-controllers';

export const controllerPairingSchema = z
  .object({ controllerId: idSchema, doorId: idSchema, token: z.string() })
  .meta({ id: 'ControllerPairing' });
export type ControllerPairing = z.infer<typeof controllerPairingSchema>;

export const unlockCommandSchema = z.object({
  eventId: idSchema,
  expiresAt: instantSchema,
  /** Lets the controller notice that the sender's clock is ahead of the one that it sampled. */
  sentAt: instantSchema.optional(),
  pulseDurationMs: z.int().positive().optional(),
});
export type UnlockCommand = z.infer<typeof unlockCommandSchema>;

/** relayStatus "unconfirmed" means that the controller cannot tell whether the relay switched. */
export const relayReportSchema = z.object({
  eventId: idSchema,
  relayStatus: z.enum(RELAY_STATUSES),
});
export type RelayReport = z.infer<typeof relayReportSchema>;

export const holdEventSchema = z.object({
  eventId: idSchema,
  method: z.enum(HOLD_METHODS),
  relayStatus: z.enum(RELAY_STATUSES),
  at: instantSchema,
});
export type HoldEvent = z.infer<typeof holdEventSchema>;

export const movementReportSchema = z.object({
  releaseEventId: idSchema,
  movement: z.enum(DOOR_MOVEMENTS),
});
export type MovementReport = z.infer<typeof movementReportSchema>;

/** Controllers up to version 0.2.0 send only reportedThrough. */
export const controllerHeartbeatSchema = z.object({
  /**
   * A server time. Every command that expires at or before it has either an acknowledged report or
   * will never be executed. null while the journal holds an unacknowledged command.
   */
  reportedThrough: instantSchema.nullable(),
  /** The journal has lost lines, so a command without a report may have been executed after all. */
  isJournalDamaged: z.boolean().optional(),
  version: createVerbatimTextSchema(40).optional(),
  fault: z.enum(DOOR_FAULTS).nullish(),
  sensorState: z.enum(SENSOR_STATES).optional(),
  isHeldOpen: z.boolean().optional(),
  /** Of the rules that the controller has received since it started. */
  rulesDigest: createVerbatimTextSchema(100).optional(),
  /** Of the rules that it has saved, and would apply after a restart. */
  rulesVersion: z.int32().optional(),
});
export type ControllerHeartbeat = z.infer<typeof controllerHeartbeatSchema>;

export interface HeartbeatReply {
  serverTime: string;
  /** null when the heartbeat's rulesDigest is current. */
  rules: ControllerRules | null;
}

export interface ServerToControllerEvents {
  'door:unlock': (command: UnlockCommand) => void;
  /** The door's BLE configuration changed. The controller answers with ble:sync. */
  'ble:changed': () => void;
  /** The door's rules changed. The controller answers with a heartbeat. */
  'rules:changed': () => void;
}

export interface ControllerToServerEvents {
  'controller:heartbeat': (
    heartbeat: ControllerHeartbeat,
    acknowledge: Acknowledge<HeartbeatReply>,
  ) => void;
  'relay:report': (report: RelayReport, acknowledge: Acknowledge) => void;
  'door:hold': (event: HoldEvent, acknowledge: Acknowledge) => void;
  'door:movement': (report: MovementReport, acknowledge: Acknowledge) => void;
  'ble:sync': (request: BleSyncRequest, acknowledge: Acknowledge<BleSyncReply>) => void;
  'ble:attempt': (attempt: BleAttempt, acknowledge: Acknowledge) => void;
}
