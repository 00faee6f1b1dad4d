import pLimit from 'p-limit';
import type { Logger } from 'pino';
import type { BleState } from '../ble/ble-state';
import { type ApiSocket, unwrapAcknowledgement } from './api-socket';

/**
 * Fetches the BLE configuration on one connection. A failure is logged and left to the next
 * heartbeat, so that it never takes the door offline.
 */
export class BleSync {
  // Requests are queued, so that an older reply never replaces a newer one.
  private readonly enqueueSync = pLimit(1);

  constructor(
    private readonly socket: ApiSocket,
    private readonly state: BleState,
    private readonly logger: Logger,
  ) {
    socket.on('ble:changed', this.syncConfiguration);
  }

  readonly syncConfiguration = async (): Promise<void> => {
    // A request that has not been sent yet covers this change too.
    if (this.enqueueSync.pendingCount > 0) return;
    await this.enqueueSync(() => this.requestConfiguration()).catch((error: unknown) =>
      this.logger.warn({ err: error }, 'BLE sync failed'),
    );
  };

  /** Call after the socket has disconnected. Resolves once no state file is being written. */
  async close(): Promise<void> {
    // An empty task completes after every task that was enqueued before it.
    await this.enqueueSync(() => undefined);
  }

  private async requestConfiguration(): Promise<void> {
    if (!this.socket.connected) return;
    const digest = this.state.configuration?.digest ?? null;
    const reply = unwrapAcknowledgement(await this.socket.emitWithAck('ble:sync', { digest }));
    await this.state.applySyncReply(reply);
  }
}
