import { EventEmitter } from 'node:events';
import { join } from 'node:path';
import {
  type BleConfiguration,
  type BleSyncReply,
  bleConfigurationSchema,
} from '@foyer/contracts/ble';
import { instantSchema } from '@foyer/contracts/common';
import * as z from 'zod';
import { parseJson } from '../parse-json';
import { readStateFile, replaceStateFile } from '../state/state-files';
import type { ServerClock } from '../unlock/server-clock';

const FILE_NAME = 'ble.json';
const FORMAT_VERSION = 1;

/** Saving the server time at every heartbeat would wear out an SD card. */
const SAVE_INTERVAL_MS = 60_000;

const stateFileSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  controllerId: z.string(),
  serverTime: instantSchema,
  configuration: bleConfigurationSchema,
});
type StateFile = z.infer<typeof stateFileSchema>;

/** The API's last configuration and time, kept across restarts. Emits "change" for the former. */
export class BleState extends EventEmitter<{ change: [] }> {
  /** null until the first sync of this pairing. */
  configuration: BleConfiguration | null;
  /** null until the first heartbeat of this process. It stays in use after a disconnect. */
  private serverClock: ServerClock | null = null;

  private constructor(
    private readonly path: string,
    private readonly controllerId: string,
    private savedFile: StateFile | null,
  ) {
    super();
    this.configuration = savedFile?.configuration ?? null;
  }

  /** Ignores a file that is unreadable or of another pairing: the next sync replaces it. */
  static async open(stateDirectory: string, controllerId: string): Promise<BleState> {
    const path = join(stateDirectory, FILE_NAME);
    const file = parseJson((await readStateFile(path)) ?? '', stateFileSchema);
    return new BleState(path, controllerId, file?.controllerId === controllerId ? file : null);
  }

  get hasServerTime(): boolean {
    return this.serverClock !== null;
  }

  setServerClock(serverClock: ServerClock): void {
    this.serverClock = serverClock;
  }

  /** Converts a performance.now() value. Returns null before the first heartbeat of this process. */
  getServerTimeMs(monotonicMs: number): number | null {
    return this.serverClock?.getServerTimeMs(monotonicMs) ?? null;
  }

  /** Uses the board's date only between a restart and the next heartbeat. */
  readClock(): { nowMs: number; isBehind: boolean } {
    const serverTimeMs = this.getServerTimeMs(performance.now());
    if (serverTimeMs !== null) return { nowMs: serverTimeMs, isBehind: false };
    const boardTimeMs = Date.now();
    const savedTimeMs = this.getSavedTimeMs();
    return { nowMs: Math.max(boardTimeMs, savedTimeMs), isBehind: boardTimeMs < savedTimeMs };
  }

  /** Takes effect in memory at once, and rejects if it could not be saved. */
  async applySyncReply(reply: BleSyncReply): Promise<void> {
    const { serverTime } = reply;
    if (reply.configuration) {
      this.configuration = reply.configuration;
      this.emit('change');
    }

    const { configuration, controllerId } = this;
    if (!configuration) return;
    const isFileCurrent =
      this.savedFile?.configuration.digest === configuration.digest &&
      Math.abs(Date.parse(serverTime) - this.getSavedTimeMs()) < SAVE_INTERVAL_MS;
    if (isFileCurrent) return;
    const file: StateFile = {
      formatVersion: FORMAT_VERSION,
      controllerId,
      serverTime,
      configuration,
    };
    await replaceStateFile(this.path, `${JSON.stringify(file)}\n`);
    this.savedFile = file;
  }

  private getSavedTimeMs(): number {
    return this.savedFile ? Date.parse(this.savedFile.serverTime) : 0;
  }
}
