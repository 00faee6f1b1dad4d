import { EventEmitter, once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import { getBackoffDelayMs } from '@foyer/contracts/backoff';
import { API_BACKOFF } from './api-backoff';
import { ApiConnection, type ApiConnectionOptions } from './api-connection';
import { TokenRejectedError } from './api-socket';

/** Keeps one ApiConnection open, and replaces it with backoff whenever it ends. */
export class ApiClient {
  private readonly abortController = new AbortController();
  private readonly events = new EventEmitter<{ online: [] }>();
  private onlineConnection: ApiConnection | null = null;
  private retryCount = 0;

  constructor(private readonly options: ApiConnectionOptions) {}

  /** Resolves after close(). Rejects with a TokenRejectedError. */
  async maintainConnection(): Promise<void> {
    const { signal } = this.abortController;
    try {
      while (!signal.aborted) {
        await this.runConnection(signal);
        await setTimeout(getBackoffDelayMs(API_BACKOFF, this.retryCount), undefined, { signal });
        this.retryCount += 1;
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
      this.retryCount = 0;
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
