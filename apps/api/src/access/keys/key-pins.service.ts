import { PIN_LENGTH } from '@foyer/contracts/key-pin';
import { Injectable } from '@nestjs/common';
import { Database } from '#platform/database/database';
import { decryptText, encryptText } from '#platform/secrets/encryption';
import { SecretsService } from '#platform/secrets/secrets.service';
import { createNumericCode } from '#platform/secrets/tokens';
import { findHolderByPin, type KeyHolderPrincipal } from './key-holder.repository';
import type { KeyRow } from './keys.tables';

const HASH_PURPOSE = 'shared-key-pin-hash';
const ENCRYPTION_PURPOSE = 'shared-key-pin';

type StoredPin = Pick<KeyRow, 'pinHash' | 'encryptedPin'>;

@Injectable()
export class KeyPinsService {
  constructor(
    private readonly database: Database,
    private readonly secrets: SecretsService,
  ) {}

  createStoredPin(communityId: string): StoredPin {
    const pin = createNumericCode(PIN_LENGTH);
    return {
      pinHash: this.hashPin(communityId, pin),
      encryptedPin: encryptText(this.secrets.deriveKey(ENCRYPTION_PURPOSE), pin),
    };
  }

  getPin({ encryptedPin }: StoredPin): string | null {
    return encryptedPin && decryptText(this.secrets.deriveKey(ENCRYPTION_PURPOSE), encryptedPin);
  }

  /** An ended key resolves too, so that its denied attempts reach the access log. */
  findHolder(communityId: string, pin: string): Promise<KeyHolderPrincipal | undefined> {
    return findHolderByPin(this.database, this.hashPin(communityId, pin));
  }

  private hashPin(communityId: string, pin: string): string {
    return this.secrets.hashCode(HASH_PURPOSE, `${communityId}:${pin}`);
  }
}
