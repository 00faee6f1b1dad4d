import { randomUUID } from 'node:crypto';
import { text } from 'node:stream/consumers';
import { Inject, Injectable } from '@nestjs/common';
import type { Logger } from 'pino';
import * as z from 'zod';
import { Clock } from '../adapters/clock';
import { FileStorage } from '../adapters/file-storage';
import { LOGGER } from '../logging/logger';
import { decryptText, encryptText } from '../secrets/encryption';
import { SecretsService } from '../secrets/secrets.service';
import type { AccessLoss } from './access-losses.tables';

const KEY_PREFIX = 'access-losses';
const FORMAT_VERSION = 1;

const fileSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  losses: z.array(
    z.object({ id: z.string(), kind: z.string(), payload: z.unknown(), at: z.coerce.date() }),
  ),
});

/** Sorts after the key of every file written before `time`, and before that of every later one. */
export function getKeyAtTime(time: Date): string {
  return `${KEY_PREFIX}/${time.toISOString().replace(/\D/g, '')}`;
}

/** The files are encrypted, so that write access to the storage is not enough to forge one. */
@Injectable()
export class AccessLossFilesService {
  private readonly encryptionKey: Buffer;

  constructor(
    @Inject(LOGGER) private readonly logger: Logger,
    private readonly clock: Clock,
    private readonly storage: FileStorage,
    secrets: SecretsService,
  ) {
    this.encryptionKey = secrets.deriveKey('access_losses');
  }

  /** Returns the new file's key. */
  async writeLosses(losses: AccessLoss[]): Promise<string> {
    const fileKey = `${getKeyAtTime(this.clock.getNow())}-${randomUUID()}`;
    const json = JSON.stringify({ formatVersion: FORMAT_VERSION, losses });
    await this.storage.writeFile(fileKey, Buffer.from(encryptText(this.encryptionKey, json)));
    return fileKey;
  }

  /** A damaged file yields no losses, so that it does not hold up those of the other files. */
  async readLosses(fileKey: string): Promise<AccessLoss[]> {
    const file = await this.storage.readFile(fileKey);
    if (!file) return [];
    const encryptedText = await text(file.stream);
    try {
      const json = decryptText(this.encryptionKey, encryptedText);
      if (json === null) throw new Error('The file is damaged, or APP_SECRET has changed');
      return fileSchema.parse(JSON.parse(json)).losses;
    } catch (error) {
      this.logger.error({ error, fileKey }, 'File of access losses is unreadable');
      return [];
    }
  }

  listFileKeys(writtenSince: Date): Promise<string[]> {
    return this.storage.listKeys(KEY_PREFIX, getKeyAtTime(writtenSince));
  }

  async deleteFiles(writtenBefore: Date): Promise<void> {
    const endKey = getKeyAtTime(writtenBefore);
    for (const fileKey of await this.storage.listKeys(KEY_PREFIX)) {
      if (fileKey < endKey) await this.storage.deleteFile(fileKey);
    }
  }
}
