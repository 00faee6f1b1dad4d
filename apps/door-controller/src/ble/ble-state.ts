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
import { mergeRevocations, type RetainedRevocation, retainedRevocationSchema } from './revocations';

const FILE_NAME = 'ble.json';
const FORMAT_VERSION = 1;

/** Saving the server time at every heartbeat would wear out an SD card. */
const SAVE_INTERVAL_MS = 60_000;

const stateFileSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  controllerId: z.string(),
  serverTime: instantSchema,
  configuration: bleConfigurationSchema,
  /** Missing from the files of releases up to 0.2.0. */
  revocations: z.array(retainedRevocationSchema).default([]),
});
type StateFile = z.infer<typeof stateFileSchema>;

/** The API's last configuration and time, kept across restarts. Emits "change" for the former. */
export class BleState extends EventEmitter<{ change: [] }> {
  /** null until the first sync of this pairing. */
  configuration: BleConfiguration | null;
  /** Those of the configuration, and the unexpired ones of earlier configurations. */
  revocations: RetainedRevocation[];
  private savedFile: StateFile | null;

  private constructor(
    private readonly path: string,
    private readonly controllerId: string,
    file: StateFile | null,
  ) {
    super();
    this.savedFile = file?.controllerId === controllerId ? file : null;
    this.configuration = this.savedFile?.configuration ?? null;
    this.revocations = file
      ? mergeRevocations(
          file.revocations,
          file.configuration.revocations,
          Date.parse(file.serverTime),
        )
      : [];
  }

  /** Takes only the revocations from the file of another pairing. The next sync replaces the rest. */
  static async open(stateDirectory: string, controllerId: string): Promise<BleState> {
    const path = join(stateDirectory, FILE_NAME);
    const file = parseJson((await readStateFile(path)) ?? '', stateFileSchema);
    return new BleState(path, controllerId, file);
  }

  /** Uses the board's date only between a restart and the next heartbeat. */
  readClock(serverClock: ServerClock | null): { nowMs: number; isBehind: boolean } {
    if (serverClock) {
      return { nowMs: serverClock.getServerTimeMs(performance.now()), isBehind: false };
    }
    const boardTimeMs = Date.now();
    const savedTimeMs = this.getSavedTimeMs();
    return { nowMs: Math.max(boardTimeMs, savedTimeMs), isBehind: boardTimeMs < savedTimeMs };
  }

  /** Takes effect in memory at once, and rejects if it could not be saved. */
  async applySyncReply(reply: BleSyncReply): Promise<void> {
    const { serverTime } = reply;
    if (reply.configuration) {
      this.configuration = reply.configuration;
      this.revocations = mergeRevocations(
        this.revocations,
        reply.configuration.revocations,
        Date.parse(serverTime),
      );
      this.emit('change');
    }

    const { configuration, controllerId, revocations } = this;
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
      revocations,
    };
    await replaceStateFile(this.path, `${JSON.stringify(file)}\n`);
    this.savedFile = file;
  }

  private getSavedTimeMs(): number {
    return this.savedFile ? Date.parse(this.savedFile.serverTime) : 0;
  }
}
