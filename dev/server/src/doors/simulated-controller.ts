import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { DoorControllersService } from '@foyer/api/access/door-controllers/door-controllers.service';
import { Database } from '@foyer/api/platform/database/database';
import type { RunningApi } from '@foyer/api/start-api';
import { type ControllerHandle, startController } from '@foyer/door-controller/start-controller';
import { readPairing } from '@foyer/door-controller/state/pairing-file';
import { FakeRelay } from '@foyer/door-controller/test/fake-relay';
import { type DoorPairing, markControllerSimulated } from './door-pairings';

export interface SimulatedController {
  handle: ControllerHandle;
  relay: FakeRelay;
}

/** Starts the real controller with a fake relay, unless an external controller has the door. */
export async function startSimulatedController(
  { app, url: apiUrl }: RunningApi,
  door: DoorPairing,
  controllersDirectory: string,
): Promise<SimulatedController | undefined> {
  const stateDirectory = join(controllersDirectory, door.doorId);
  const savedPairing = await readPairing(stateDirectory);
  let pairingCode: string | undefined;
  if (savedPairing?.controllerId !== door.controllerId) {
    // A new pairing code would void the one that someone is about to enter in a controller.
    if (door.hasExternalController || door.hasUnusedPairingCode) return undefined;
    // The controller prefers a saved pairing to a code, even when the API no longer knows it.
    await rm(stateDirectory, { recursive: true, force: true });
    const controllers = app.get(DoorControllersService);
    const operator = { communityId: door.communityId, isOperator: true } as const;
    pairingCode = (await controllers.createPairingCode(operator, door.doorId)).pairingCode;
  }

  const relay = new FakeRelay();
  relay.on('release', () => console.log(`Door ${JSON.stringify(door.doorName)} opened`));
  const handle = await startController({
    config: { apiUrl, stateDirectory, pairingCode },
    adapters: { relay },
  });
  await markControllerSimulated(app.get(Database), handle.controllerId);
  return { handle, relay };
}
