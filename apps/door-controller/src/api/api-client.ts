import { EventEmitter, once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import { ApiConnection, type ApiConnectionOptions } from './api-connection';
import { TokenRejectedError } from './api-socket';
import { getRetryDelayMs } from './retry-delay';

/** Keeps one ApiConnection open, and replaces it with backoff whenever it ends. */
export class ApiClient {
  private readonly abortController = new AbortController();
  private readonly events = new EventEmitter<{ online: [] }>();
  private onlineConnection: ApiConnection | null = null;
  private failureCount = 0;

  constructor(private readonly options: ApiConnectionOptions) {}

  /** Resolves after close(). Rejects with a TokenRejectedError. */
  async maintainConnection(): Promise<void> {
    const { signal } = this.abortController;
    try {
      while (!signal.aborted) {
        await this.runConnection(signal);
        await setTimeout(getRetryDelayMs(this.failureCount), undefined, { signal });
        this.failureCount += 1;
      }
    } catch (error) {
      if (signal.aborted) return;
      this.abortController.abort(error);
      throw error;
    }
  }

  async waitUntilOnline(): Promise<void> {
    if (this.onlineConnection) return;
    await once(this.events, 'online', { signal: this.abortController.signal });
  }

  async close(): Promise<void> {
    await this.onlineConnection?.flushReports();
    this.abortController.abort();
  }

  private async runConnection(signal: AbortSignal): Promise<void> {
    const { apiUrl, logger } = this.options;
    const connection = new ApiConnection(this.options);
    const closeConnection = (): Promise<void> => connection.close();
    signal.addEventListener('abort', closeConnection);
    try {
      await connection.open();
      this.onlineConnection = connection;
      this.failureCount = 0;
      this.events.emit('online');
      logger.info({ apiUrl }, 'Controller online');
      await connection.runHeartbeatLoop();
    } catch (error) {
      if (signal.aborted || error instanceof TokenRejectedError) throw error;
      logger.warn({ err: error, apiUrl }, 'API connection failed; reconnecting');
    } finally {
      this.onlineConnection = null;
      signal.removeEventListener('abort', closeConnection);
      await connection.close();
    }
  }
}
