import { setTimeout } from 'node:timers/promises';
import { Database } from '@foyer/api/platform/database/database';
import { unwrapQueryError } from '@foyer/api/platform/errors/database-errors';
import type { RunningApi } from '@foyer/api/start-api';
import { isDeviceOnline } from '@foyer/contracts/device-presence';
import { type DoorPairing, selectDoorPairings } from './door-pairings';
import { type SimulatedController, startSimulatedController } from './simulated-controller';

const POLL_INTERVAL_MS = 500;

export interface DoorStatus {
  doorId: string;
  doorName: string;
  state: 'locked' | 'open' | 'offline' | 'external';
  lastOpenedAt: Date | undefined;
  hasSensor: boolean;
  isPropped: boolean;
}

function getDoorState(door: DoorPairing, controller?: SimulatedController): DoorStatus['state'] {
  if (!controller) return 'external';
  if (controller.relay.isOpen) return 'open';
  return isDeviceOnline(door, new Date()) ? 'locked' : 'offline';
}

/** Keeps a simulated controller running for each door that has no external one. */
export class DoorSimulator {
  private readonly controllerByDoorId = new Map<string, SimulatedController>();
  private isStopping = false;
  private pollingLoop: Promise<void> | undefined;

  constructor(
    private readonly api: RunningApi,
    private readonly controllersDirectory: string,
  ) {}

  /** Resolves once the existing doors can be opened. */
  async start(): Promise<void> {
    await this.reconcileControllers();
    for (const { handle } of this.controllerByDoorId.values()) await handle.waitUntilOnline();
    this.pollingLoop = this.pollDoors();
  }

  async stop(): Promise<void> {
    this.isStopping = true;
    await this.pollingLoop;
    for (const { handle } of this.controllerByDoorId.values()) await handle.stop();
  }

  async listDoorStatuses(): Promise<DoorStatus[]> {
    const doors = await selectDoorPairings(this.api.app.get(Database));
    return doors.map((door) => {
      const controller = this.controllerByDoorId.get(door.doorId);
      return {
        doorId: door.doorId,
        doorName: door.doorName,
        state: getDoorState(door, controller),
        lastOpenedAt: controller?.relay.pulses.at(-1)?.at,
        hasSensor: door.hasSensor,
        isPropped: controller?.relay.isInputClosed === false,
      };
    });
  }

  /** Moves the simulated door contact. Returns false for a door that is not simulated. */
  setDoorPropped(doorId: string, isPropped: boolean): boolean {
    const controller = this.controllerByDoorId.get(doorId);
    if (controller) controller.relay.isInputClosed = !isPropped;
    return controller !== undefined;
  }

  private async pollDoors(): Promise<void> {
    while (!this.isStopping) {
      await this.reconcileControllers().catch((error: unknown) =>
        console.error(`Simulated doors were not updated: ${unwrapQueryError(error)}`),
      );
      await setTimeout(POLL_INTERVAL_MS);
    }
  }

  private async reconcileControllers(): Promise<void> {
    const doors = await selectDoorPairings(this.api.app.get(Database));
    const pairedControllerIds = new Set(doors.map((door) => door.controllerId));
    for (const [doorId, { handle }] of this.controllerByDoorId) {
      if (pairedControllerIds.has(handle.controllerId)) continue;
      await handle.stop();
      this.controllerByDoorId.delete(doorId);
    }
    for (const door of doors) {
      if (this.controllerByDoorId.has(door.doorId)) continue;
      const controller = await startSimulatedController(this.api, door, this.controllersDirectory);
      if (controller) this.controllerByDoorId.set(door.doorId, controller);
    }
  }
}
