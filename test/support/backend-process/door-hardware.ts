import type { ControllerConfig } from '@foyer/door-controller/config';
import { type ControllerHandle, startController } from '@foyer/door-controller/start-controller';
import { FakeRelay } from '@foyer/door-controller/test/fake-relay';
import { InMemoryPeripheral } from '@foyer/door-controller/test/in-memory-peripheral';

/** A real controller with a fake relay and radio. They and the state directory outlast a restart. */
export class DoorHardware {
  readonly relay = new FakeRelay();
  readonly blePeripheral = new InMemoryPeripheral();
  private controller: ControllerHandle | undefined;

  constructor(private readonly config: ControllerConfig) {}

  get isRunning(): boolean {
    return this.controller !== undefined;
  }

  /** Restarts the controller if it is running. */
  async startController(pairingCode?: string): Promise<void> {
    await this.stopController();
    const config = { ...this.config, pairingCode };
    const adapters = { relay: this.relay, openBlePeripheral: async () => this.blePeripheral };
    this.controller = await startController({ config, adapters });
  }

  async waitUntilOnline(): Promise<void> {
    if (!this.controller) throw new Error('The controller is stopped; call startController first');
    await this.controller.waitUntilOnline();
  }

  async stopController(): Promise<void> {
    await this.controller?.stop();
    this.controller = undefined;
  }
}
