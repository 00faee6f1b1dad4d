import { createHmac, hkdfSync } from 'node:crypto';
import { Inject, Injectable } from '@nestjs/common';
import { CONFIG, type Config } from '../config/config';

const KEY_BYTE_LENGTH = 32;

@Injectable()
export class SecretsService {
  private readonly keyByPurpose = new Map<string, Buffer>();

  constructor(@Inject(CONFIG) private readonly config: Config) {}

  /** Derives a key from APP_SECRET. Stored data depends on `purpose`, so never rename one. */
  deriveKey(purpose: string): Buffer {
    const key =
      this.keyByPurpose.get(purpose) ??
      Buffer.from(hkdfSync('sha256', this.config.APP_SECRET, 'foyer', purpose, KEY_BYTE_LENGTH));
    this.keyByPurpose.set(purpose, key);
    return key;
  }

  /** A keyed hash, so that a database dump does not allow a search of the code space. */
  hashCode(purpose: string, code: string): string {
    return createHmac('sha256', this.deriveKey(purpose)).update(code).digest('base64url');
  }
}
