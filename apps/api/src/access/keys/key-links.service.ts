import { Inject, Injectable, type OnModuleInit } from '@nestjs/common';
import * as z from 'zod';
import {
  AccessLossesService,
  type AccessLossKind,
} from '#platform/access-losses/access-losses.service';
import { CONFIG, type Config } from '#platform/config/config';
import { Database, type Transaction } from '#platform/database/database';
import { decryptText, encryptText } from '#platform/secrets/encryption';
import { SecretsService } from '#platform/secrets/secrets.service';
import { createToken, hashToken } from '#platform/secrets/tokens';
import { replaceKeyToken } from './keys.repository';
import type { KeyRow } from './keys.tables';

const ENCRYPTION_PURPOSE = 'shared-key-token';

const KEY_LINK_REPLACED: AccessLossKind<{ tokenHash: string }> = {
  name: 'key_link_replaced',
  payloadSchema: z.object({ tokenHash: z.string() }),
};

type StoredToken = Pick<KeyRow, 'tokenHash' | 'encryptedToken'>;

@Injectable()
export class KeyLinksService implements OnModuleInit {
  constructor(
    @Inject(CONFIG) private readonly config: Config,
    private readonly database: Database,
    private readonly accessLosses: AccessLossesService,
    private readonly secrets: SecretsService,
  ) {}

  onModuleInit(): void {
    this.accessLosses.registerHandler(KEY_LINK_REPLACED, ({ tokenHash }) =>
      replaceKeyToken(this.database, tokenHash, this.createStoredToken()),
    );
  }

  createStoredToken(): StoredToken {
    const token = createToken();
    return {
      tokenHash: hashToken(token),
      encryptedToken: encryptText(this.secrets.deriveKey(ENCRYPTION_PURPOSE), token),
    };
  }

  /** The token is the URL's fragment, which browsers send neither in requests nor as a referrer. */
  getKeyUrl({ encryptedToken }: StoredToken): string | null {
    const token = decryptText(this.secrets.deriveKey(ENCRYPTION_PURPOSE), encryptedToken);
    return token && `${this.config.PUBLIC_URL}/key#${token}`;
  }

  async replaceLink(transaction: Transaction, { tokenHash }: StoredToken): Promise<void> {
    await this.accessLosses.recordLoss(transaction, KEY_LINK_REPLACED, { tokenHash });
    await replaceKeyToken(transaction, tokenHash, this.createStoredToken());
  }
}
