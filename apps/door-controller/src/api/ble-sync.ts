import pLimit from 'p-limit';
import type { Logger } from 'pino';
import type { BleHandle } from '../ble/start-ble';
import { type ApiSocket, unwrapAcknowledgement } from './api-socket';

/**
 * The BLE messages of one connection. A failure is logged and left to the next heartbeat, so that
 * it never takes the door offline.
 */
export class BleSync {
  // Each kind of request is queued, so that an older reply never replaces a newer one and a
  // backlog is never sent twice at once.
  private readonly enqueueConfigurationSync = pLimit(1);
  private readonly enqueueAttemptReport = pLimit(1);

  constructor(
    private readonly socket: ApiSocket,
    private readonly ble: BleHandle,
    private readonly logger: Logger,
  ) {
    socket.on('ble:changed', this.syncConfiguration);
    ble.executor.on('attempt', this.reportAttempts);
  }

  async syncAll(): Promise<void> {
    await this.syncConfiguration();
    await this.reportAttempts();
  }

  readonly syncConfiguration = (): Promise<void> =>
    this.enqueueConfigurationSync(() => this.requestConfiguration()).catch((error: unknown) =>
      this.logger.warn({ err: error }, 'BLE sync failed'),
    );

  readonly reportAttempts = (): Promise<void> =>
    this.enqueueAttemptReport(() => this.sendPendingAttempts());

  /** Call after the socket has disconnected. Resolves once no state file is being written. */
  async close(): Promise<void> {
    this.ble.executor.off('attempt', this.reportAttempts);
    // An empty task completes after every task that was enqueued before it.
    await this.enqueueConfigurationSync(() => undefined);
  }

  private async requestConfiguration(): Promise<void> {
    if (!this.socket.connected) return;
    const { state } = this.ble;
    const digest = state.configuration?.digest ?? null;
    const reply = unwrapAcknowledgement(await this.socket.emitWithAck('ble:sync', { digest }));
    await state.applySyncReply(reply);
  }

  private async sendPendingAttempts(): Promise<void> {
    const { executor, state } = this.ble;
    // Attempts that the board's clock dated are corrected once the server time is known.
    if (!state.hasServerTime) return;
    for (const attempt of executor.getPendingAttempts()) {
      if (!this.socket.connected) return;
      const { eventId } = attempt;
      try {
        unwrapAcknowledgement(await this.socket.emitWithAck('ble:attempt', attempt));
        await executor.acknowledgeAttempt(eventId);
      } catch (error) {
        this.logger.warn({ err: error, eventId }, 'Report failed; it will be repeated');
      }
    }
  }
}
