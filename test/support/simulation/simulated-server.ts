import assert from 'node:assert/strict';
import { migrateDatabase } from '@foyer/api/migrate-database';
import { RestoreRecoveryService } from '@foyer/api/platform/access-losses/restore-recovery.service';
import { createLogger } from '@foyer/api/platform/logging/logger';
import { createTestDatabase, type TestDatabase } from '@foyer/api/test/databases';
import { startTestApi, type TestApi } from '@foyer/api/test/test-api';
import type { CleanupStack } from '../cleanup-stack';
import { findFreePort } from '../loopback';
import type { SimulatedClock } from './simulated-clock';

const logger = createLogger('error', process.stderr);

/** The real API in this process. Its URL and file storage outlast a restart and a restore. */
export class SimulatedServer {
  private runningApi: TestApi | null = null;
  private backup: { database: TestDatabase; createdAtMs: number } | null = null;

  private constructor(
    private database: TestDatabase,
    private readonly clock: SimulatedClock,
    private readonly environment: NodeJS.ProcessEnv,
  ) {}

  static async start(
    clock: SimulatedClock,
    storageDirectory: string,
    cleanup: CleanupStack,
  ): Promise<SimulatedServer> {
    const environment = { PORT: String(await findFreePort()), STORAGE_DIRECTORY: storageDirectory };
    const server = new SimulatedServer(await createTestDatabase(), clock, environment);
    cleanup.addCallback(() => server.close());
    await migrateDatabase(server.database.url, logger);
    await server.startApi();
    return server;
  }

  get isRunning(): boolean {
    return this.runningApi !== null;
  }

  get api(): TestApi {
    assert(this.runningApi, 'The API is stopped');
    return this.runningApi;
  }

  async stopApi(): Promise<void> {
    await this.runningApi?.stop();
    this.runningApi = null;
  }

  async createBackup(): Promise<void> {
    // PostgreSQL copies only a database that has no connections.
    await this.stopApi();
    const database = await createTestDatabase(this.database.name);
    this.backup = { database, createdAtMs: this.clock.nowMs };
    await this.startApi();
  }

  /** Starts the stopped API on the backup. */
  async restoreBackup(): Promise<{ backupTimeMs: number }> {
    const { backup } = this;
    assert(backup, 'There is no backup; call createBackup first');
    await this.database.drop();
    this.database = backup.database;
    this.backup = null;
    await this.startApi();
    return { backupTimeMs: backup.createdAtMs };
  }

  private async startApi(): Promise<void> {
    this.runningApi = await startTestApi(this.database.url, {
      environment: this.environment,
      adapters: { clock: this.clock, logger },
    });
    await this.runningApi.app.get(RestoreRecoveryService).reapplyLosses();
  }

  private async close(): Promise<void> {
    await this.stopApi();
    await this.database.drop();
    await this.backup?.database.drop();
  }
}
