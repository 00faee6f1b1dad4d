import * as z from 'zod';
import { instantSchema } from './common';
import type { CodedMessage } from './messages';

export const DOOR_FAULTS = [
  'relay_unresponsive',
  'relay_refusing',
  'storage_failed',
  'slow_link',
] as const;
export type DoorFault = (typeof DOOR_FAULTS)[number];

/** For staff, in the portal and in alerts. */
export const DOOR_FAULT_TEXTS: Record<DoorFault, { label: string; advice: CodedMessage }> = {
  relay_unresponsive: {
    label: 'Relay not responding',
    advice: /* i18n */ {
      id: 'door_fault.relay_unresponsive',
      message: 'Its relay isn’t responding. Check the relay’s power and network.',
    },
  },
  relay_refusing: {
    label: 'Relay refusing',
    advice: /* i18n */ {
      id: 'door_fault.relay_refusing',
      message: 'Its relay refuses the controller. Ask the installer to run the relay check.',
    },
  },
  storage_failed: {
    label: 'Storage full or failing',
    advice: /* i18n */ {
      id: 'door_fault.storage_failed',
      message:
        'Its controller’s storage is full or failing. Ask the installer to clear or replace it.',
    },
  },
  slow_link: {
    label: 'Connection too slow',
    advice: /* i18n */ {
      id: 'door_fault.slow_link',
      message: 'Its internet connection is too slow to open it in time. Check the network.',
    },
  },
};

export const SENSOR_STATES = ['open', 'closed', 'unknown'] as const;
export type SensorState = (typeof SENSOR_STATES)[number];

export const controllerStatusSchema = z
  .object({
    online: z.boolean(),
    pairedAt: instantSchema,
    lastSeenAt: instantSchema.nullable(),
    version: z.string().nullable().describe('null before its first connection, and up to 0.2.0.'),
    canEnforceRules: z.boolean().describe('false for a controller that must be upgraded first.'),
    hasCurrentRules: z
      .boolean()
      .describe('Whether it has received the latest change to the door’s rules or mode.'),
    fault: z.enum(DOOR_FAULTS).nullable().describe('Why the door does not open although online.'),
    sensorState: z.enum(SENSOR_STATES).nullable().describe('null for a door without a sensor.'),
  })
  .meta({ id: 'ControllerStatus' });
export type ControllerStatus = z.infer<typeof controllerStatusSchema>;
