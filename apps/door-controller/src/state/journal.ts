import { randomUUID } from 'node:crypto';
import { copyFile, type FileHandle, open, readdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { RelayStatus } from '@foyer/contracts/access-events';
import type { BleAttempt } from '@foyer/contracts/ble';
import type { HoldEvent, MovementReport, UnlockCommand } from '@foyer/contracts/door-controllers';
import pLimit from 'p-limit';
import type { Logger } from 'pino';
import { SetupError } from '../setup-error';
import {
  JOURNAL_FORMAT_VERSION,
  type JournalEntry,
  parseJournal,
  serializeEntry,
  serializeJournal,
} from './journal-format';
import { readStateFile, replaceStateFile } from './state-files';

const FILE_NAME = 'journal.jsonl';
const BACKUP_PREFIX = `${FILE_NAME}.corrupt-`;
const APPENDS_PER_COMPACTION = 1000;
/** One file system block, which a full disk cannot allocate. */
const PROBE_BYTE_LENGTH = 4096;

/** An entry outlives its command's expiry by this long, in case the API's clock steps back. */
const RETENTION_MS = 60_000;

/**
 * The durable record of commands, BLE attempts, holds and door movements. Each record method changes
 * the in-memory entry synchronously, and rejects if the change could not be written.
 */
export class Journal {
  private readonly entriesByEventId: Map<string, JournalEntry>;
  private file: FileHandle | null = null;
  private readonly enqueueFileOperation = pLimit(1);
  private appendCount = 0;
  private hasFailedWrite = false;
  private isClosed = false;

  private constructor(
    private readonly path: string,
    entries: JournalEntry[],
    /** True for as long as the state directory holds the backup of a corrupt journal. */
    readonly isDamaged: boolean,
  ) {
    this.entriesByEventId = new Map(entries.map((entry) => [entry.eventId, entry]));
  }

  static async open(stateDirectory: string, logger: Logger): Promise<Journal> {
    const path = join(stateDirectory, FILE_NAME);
    const content = (await readStateFile(path)) ?? serializeJournal([]);
    const { formatVersion, entries, corruptLineCount } = parseJournal(content);
    if (formatVersion !== JOURNAL_FORMAT_VERSION) {
      throw new SetupError(
        `formatVersion of ${path} must be ${JOURNAL_FORMAT_VERSION}, got ${formatVersion}. ` +
          'Run the release that wrote it, or move it out of STATE_DIRECTORY.',
      );
    }
    if (corruptLineCount > 0) {
      const backupPath = join(stateDirectory, `${BACKUP_PREFIX}${Date.now()}`);
      await copyFile(path, backupPath);
      logger.error({ corruptLineCount, backupPath }, 'Corrupt journal lines skipped');
    }

    const fileNames = await readdir(stateDirectory);
    const isDamaged = fileNames.some((name) => name.startsWith(BACKUP_PREFIX));
    const journal = new Journal(path, entries, isDamaged);
    await journal.compactFile();
    return journal;
  }

  hasEntry(eventId: string): boolean {
    return this.entriesByEventId.has(eventId);
  }

  getUnacknowledgedEntries(): JournalEntry[] {
    return [...this.entriesByEventId.values()].filter((entry) => !entry.isAcknowledged);
  }

  /** The entry starts as "unconfirmed", which is what a crash before the relay's answer leaves. */
  recordCommand({ eventId, expiresAt }: UnlockCommand): Promise<void> {
    return this.saveEntry({
      type: 'command',
      eventId,
      expiresAt,
      relayStatus: 'unconfirmed',
      isAcknowledged: false,
    });
  }

  recordBleAttempt(attempt: BleAttempt): Promise<void> {
    return this.saveEntry({ type: 'ble', ...attempt, isAcknowledged: false });
  }

  recordHoldEvent(doorId: string, event: HoldEvent): Promise<void> {
    return this.saveEntry({ type: 'hold', doorId, ...event, isAcknowledged: false });
  }

  recordMovement(report: MovementReport): Promise<void> {
    const eventId = randomUUID();
    return this.saveEntry({ type: 'movement', eventId, ...report, isAcknowledged: false });
  }

  async recordRelayStatus(eventId: string, relayStatus: RelayStatus): Promise<void> {
    const entry = this.entriesByEventId.get(eventId);
    if (entry && entry.type !== 'movement') await this.saveEntry({ ...entry, relayStatus });
  }

  async recordAcknowledgement(eventId: string): Promise<void> {
    const entry = this.entriesByEventId.get(eventId);
    if (entry) await this.saveEntry({ ...entry, isAcknowledged: true });
  }

  /** Removes acknowledged entries past their retention. The file shrinks at its next compaction. */
  pruneEntries(serverTime: string): void {
    const cutoffMs = Date.parse(serverTime) - RETENTION_MS;
    for (const entry of this.entriesByEventId.values()) {
      const isPastRetention = entry.type !== 'command' || Date.parse(entry.expiresAt) < cutoffMs;
      if (entry.isAcknowledged && isPastRetention) this.entriesByEventId.delete(entry.eventId);
    }
  }

  /** Rejects if the next entry could not be written. It also saves the entries of a failed write. */
  async probeStorage(): Promise<void> {
    if (this.hasFailedWrite) await this.enqueueFileOperation(() => this.compactFile());
    const probePath = `${this.path}.probe`;
    await writeFile(probePath, Buffer.alloc(PROBE_BYTE_LENGTH), { mode: 0o600, flush: true });
    await rm(probePath);
  }

  async close(): Promise<void> {
    this.isClosed = true;
    await this.enqueueFileOperation(() => this.closeFile());
  }

  private async saveEntry(entry: JournalEntry): Promise<void> {
    if (this.isClosed) throw new Error(`Journal ${this.path} is closed`);
    this.entriesByEventId.set(entry.eventId, entry);
    await this.enqueueFileOperation(async () => {
      try {
        await this.writeEntry(entry);
      } catch (error) {
        this.hasFailedWrite = true;
        throw error;
      }
    });
  }

  private async writeEntry(entry: JournalEntry): Promise<void> {
    // A failed write can leave a partial line, which would corrupt the line appended after it.
    if (this.hasFailedWrite || this.appendCount >= APPENDS_PER_COMPACTION) {
      await this.compactFile();
      return;
    }
    this.file ??= await open(this.path, 'a');
    await this.file.appendFile(serializeEntry(entry));
    this.appendCount += 1;
    // Losing an acknowledgement only repeats a report, so it is not worth an fsync.
    if (!entry.isAcknowledged) await this.file.datasync();
  }

  private async compactFile(): Promise<void> {
    await this.closeFile();
    await replaceStateFile(this.path, serializeJournal([...this.entriesByEventId.values()]));
    this.appendCount = 0;
    this.hasFailedWrite = false;
  }

  private async closeFile(): Promise<void> {
    const { file } = this;
    this.file = null;
    await file?.close();
  }
}
