import type { EventEmitter } from 'node:events';

/** Tells the connection to the API, if there is one, that it has something to send. */
export type DoorEvents = EventEmitter<{
  /** A field of the heartbeat has changed. */
  statusChange: [];
  /** A journaled BLE attempt, hold event or door movement is ready to report. */
  pendingEntry: [];
}>;
