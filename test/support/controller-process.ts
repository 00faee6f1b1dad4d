import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { MockShelly } from '@foyer/door-controller/test/mock-shelly';
import type { Deployment } from './deployment';
import type { NodeProcess } from './node-process';

interface InstalledController {
  shelly: MockShelly;
  stateDirectory: string;
  /** Resolves once the controller is online. A later call reuses the pairing and the journal. */
  startProcess(): Promise<NodeProcess>;
}

/** Prepares a state directory and a mock relay for the door controller's production build. */
export async function installController(
  deployment: Deployment,
  { apiUrl, pairingCode }: { apiUrl: string; pairingCode: string },
): Promise<InstalledController> {
  const stateDirectory = join(deployment.directory, randomUUID());
  const shelly = await MockShelly.start();
  deployment.cleanup.addCallback(() => shelly.close());

  async function startProcess(): Promise<NodeProcess> {
    const controller = deployment.spawnBuild('apps/door-controller/dist/main.js', [], {
      API_URL: apiUrl,
      STATE_DIRECTORY: stateDirectory,
      RELAY_URL: shelly.url,
      PAIRING_CODE: pairingCode,
      BLE_ENABLED: 'false',
    });
    await controller.waitForOutput(/Controller online/);
    return controller;
  }

  return { shelly, stateDirectory, startProcess };
}
