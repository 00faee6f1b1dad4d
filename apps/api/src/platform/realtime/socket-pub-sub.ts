import { EventEmitter } from 'node:events';
import {
  Inject,
  Injectable,
  type OnApplicationBootstrap,
  type OnApplicationShutdown,
} from '@nestjs/common';
import type { Pool, PoolClient } from 'pg';
import type { Logger } from 'pino';
import { type ClusterMessage, MessageType } from 'socket.io-adapter';
import { CONFIG, type Config } from '../config/config';
import { createPool } from '../database/create-pool';
import { LOGGER } from '../logging/logger';
import { PgNotifyCodec } from './pg-notify-codec';

const CONNECTION_CHECK_INTERVAL_MS = 1000;

const LISTEN_STATEMENT = 'listen socket_io';
const NOTIFY_STATEMENT = {
  name: 'publish_socket_messages',
  text: "select pg_notify('socket_io', payload) from unnest($1::text[]) as payload",
};

interface Subscription {
  client: PoolClient;
  codec: PgNotifyCodec;
}

/** Only revocations outlive a connection failure. An event, such as an unlock, would be stale. */
function isRevocation(message: ClusterMessage): boolean {
  return message.type === MessageType.DISCONNECT_SOCKETS;
}

/**
 * Carries Socket.IO messages between API processes, in order, over PostgreSQL's LISTEN and NOTIFY.
 * Unlike @socket.io/postgres-adapter, it detects a stalled connection and reports the interruption.
 */
@Injectable()
export class SocketPubSub
  extends EventEmitter<{ message: [ClusterMessage]; interruption: [] }>
  implements OnApplicationBootstrap, OnApplicationShutdown
{
  private readonly pool: Pool;
  private subscription: Subscription | undefined;
  private queuedMessages: ClusterMessage[] = [];
  private pendingFlush: Promise<void> | undefined;
  private checkTimer: NodeJS.Timeout | undefined;
  private pendingCheck: Promise<void> | undefined;

  constructor(
    @Inject(CONFIG) config: Config,
    @Inject(LOGGER) private readonly logger: Logger,
  ) {
    super();
    this.pool = createPool({ databaseUrl: config.DATABASE_URL, maxConnections: 1, logger });
  }

  get isSubscribed(): boolean {
    return this.subscription !== undefined;
  }

  async onApplicationBootstrap(): Promise<void> {
    await this.openSubscription();
    this.checkTimer = setInterval(() => {
      this.pendingCheck ??= this.checkConnection().finally(() => {
        this.pendingCheck = undefined;
      });
    }, CONNECTION_CHECK_INTERVAL_MS);
  }

  async onApplicationShutdown(): Promise<void> {
    clearInterval(this.checkTimer);
    await this.pendingCheck;
    while (this.pendingFlush) await this.pendingFlush;
    this.subscription?.client.release();
    this.subscription = undefined;
    await this.pool.end();
  }

  /** Messages that arrive while a statement is in progress share the next one. */
  publishMessage(message: ClusterMessage): void {
    if (this.isSubscribed || isRevocation(message)) this.queuedMessages.push(message);
    this.flushMessages();
  }

  private flushMessages(): void {
    if (this.pendingFlush || !this.subscription) return;
    const messages = this.queuedMessages.splice(0);
    this.pendingFlush = this.sendBatch(this.subscription, messages).finally(() => {
      this.pendingFlush = undefined;
      if (this.queuedMessages.length > 0) this.flushMessages();
    });
  }

  private async sendBatch(
    { client, codec }: Subscription,
    messages: ClusterMessage[],
  ): Promise<void> {
    try {
      await client.query({ ...NOTIFY_STATEMENT, values: [codec.encodeBatch(messages)] });
    } catch (error) {
      this.logger.warn({ error }, 'Socket.IO messages were not published');
      this.queuedMessages = [...messages.filter(isRevocation), ...this.queuedMessages];
      this.abortSubscription(client);
    }
  }

  private async openSubscription(): Promise<void> {
    const client = await this.pool.connect();
    const codec = new PgNotifyCodec();
    client.on('notification', ({ payload = '' }) => this.receivePayload(codec, payload));
    client.on('error', () => this.abortSubscription(client));
    try {
      await client.query(LISTEN_STATEMENT);
    } catch (error) {
      client.release(true);
      throw error;
    }
    this.subscription = { client, codec };
    this.flushMessages();
  }

  private abortSubscription(client: PoolClient): void {
    if (this.subscription?.client !== client) return;
    this.subscription = undefined;
    this.queuedMessages = this.queuedMessages.filter(isRevocation);
    client.release(true);
    this.emit('interruption');
  }

  private async checkConnection(): Promise<void> {
    // Even an empty batch is a statement, whose timeout reveals a stalled connection.
    if (this.subscription) return this.flushMessages();
    try {
      await this.openSubscription();
    } catch (error) {
      this.logger.warn({ error }, 'Socket.IO subscription failed; sockets are refused meanwhile');
    }
  }

  private receivePayload(codec: PgNotifyCodec, payload: string): void {
    try {
      for (const message of codec.decodePayload(payload)) this.emit('message', message);
    } catch (error) {
      this.logger.error({ error }, 'Socket.IO messages were not delivered');
    }
  }
}
