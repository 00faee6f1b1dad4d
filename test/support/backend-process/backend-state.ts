import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { migrateDatabase } from '@foyer/api/migrate-database';
import { JobsService } from '@foyer/api/platform/jobs/jobs.service';
import { createLogger } from '@foyer/api/platform/logging/logger';
import { createTestDatabase, type TestDatabase } from '@foyer/api/test/databases';
import { startTestApi, type TestApi } from '@foyer/api/test/test-api';
import { findFreePort, getLoopbackUrl } from '../loopback';
import { DoorHardware } from './door-hardware';

const logger = createLogger('error', process.stderr);

/** What the backend process runs. Each command receives it as its first argument. */
export class BackendState {
  readonly apiUrl: string;
  /** An offset instead of a frozen time, because controllers extrapolate the API's clock. */
  clockOffsetMs = 0;
  readonly hardwareByDoorId = new Map<string, DoorHardware>();
  private runningApi: TestApi | undefined;

  private constructor(
    private readonly database: TestDatabase,
    private readonly directory: string,
    private readonly port: number,
    private readonly environment: NodeJS.ProcessEnv,
  ) {
    this.apiUrl = getLoopbackUrl(port);
  }

  static async create(environment: NodeJS.ProcessEnv): Promise<BackendState> {
    const directory = await mkdtemp(join(tmpdir(), 'foyer-backend-'));
    const database = await createTestDatabase();
    return new BackendState(database, directory, await findFreePort(), environment);
  }

  get api(): TestApi {
    if (!this.runningApi) throw new Error('The API is stopped; call startApi first');
    return this.runningApi;
  }

  async startApi(): Promise<void> {
    if (this.runningApi) return;
    await migrateDatabase(this.database.url, logger);
    this.runningApi = await startTestApi(this.database.url, {
      environment: {
        PORT: String(this.port),
        PUBLIC_URL: this.apiUrl,
        STORAGE_DIRECTORY: join(this.directory, 'storage'),
        // Up to two backends share PostgreSQL's 100 connections with another suite.
        DATABASE_POOL_SIZE: '4',
        DATABASE_ENTRY_POOL_SIZE: '4',
        ...this.environment,
      },
      adapters: { logger, clock: { getNow: () => new Date(Date.now() + this.clockOffsetMs) } },
    });
    await this.runningApi.app.get(JobsService).startWorker();
  }

  async stopApi(): Promise<void> {
    await this.runningApi?.stop();
    this.runningApi = undefined;
  }

  getOrCreateHardware(doorId: string): DoorHardware {
    const hardware =
      this.hardwareByDoorId.get(doorId) ??
      new DoorHardware({ apiUrl: this.apiUrl, stateDirectory: join(this.directory, doorId) });
    this.hardwareByDoorId.set(doorId, hardware);
    return hardware;
  }

  async removeAllHardware(): Promise<void> {
    for (const hardware of this.hardwareByDoorId.values()) await hardware.stopController();
    this.hardwareByDoorId.clear();
  }

  async close(): Promise<void> {
    await this.removeAllHardware();
    await this.stopApi();
    await this.database.drop();
    await rm(this.directory, { recursive: true, force: true });
  }
}
