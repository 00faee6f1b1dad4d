import { Injectable, type OnModuleInit } from '@nestjs/common';
import * as z from 'zod';
import {
  AccessLossesService,
  type AccessLossKind,
} from '#platform/access-losses/access-losses.service';
import { Database, type Transaction } from '#platform/database/database';
import { decryptText, encryptText } from '#platform/secrets/encryption';
import { SecretsService } from '#platform/secrets/secrets.service';
import { PinsService } from '../pins/pins.service';
import { removeKeyPin, updateKey } from './keys.repository';
import type { KeyRow } from './keys.tables';

const ENCRYPTION_PURPOSE = 'shared-key-pin';

const KEY_PIN_REPLACED: AccessLossKind<{ pinHash: string }> = {
  name: 'key_pin_replaced',
  payloadSchema: z.object({ pinHash: z.string() }),
};

type StoredPin = Pick<KeyRow, 'pinHash' | 'encryptedPin'>;

@Injectable()
export class KeyPinsService implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly accessLosses: AccessLossesService,
    private readonly pins: PinsService,
    private readonly secrets: SecretsService,
  ) {}

  onModuleInit(): void {
    this.accessLosses.registerHandler(KEY_PIN_REPLACED, ({ pinHash }) =>
      removeKeyPin(this.database, pinHash),
    );
  }

  async createStoredPin(transaction: Transaction, communityId: string): Promise<StoredPin> {
    const { pin, pinHash } = await this.pins.issuePin(transaction, communityId);
    return { pinHash, encryptedPin: encryptText(this.secrets.deriveKey(ENCRYPTION_PURPOSE), pin) };
  }

  getPin({ encryptedPin }: StoredPin): string | null {
    return encryptedPin && decryptText(this.secrets.deriveKey(ENCRYPTION_PURPOSE), encryptedPin);
  }

  async replacePin(transaction: Transaction, lockedKey: KeyRow): Promise<void> {
    const { id, communityId, pinHash } = lockedKey;
    if (pinHash) await this.accessLosses.recordLoss(transaction, KEY_PIN_REPLACED, { pinHash });
    await updateKey(transaction, id, await this.createStoredPin(transaction, communityId));
  }
}
