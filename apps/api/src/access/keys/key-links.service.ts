import { Inject, Injectable } from '@nestjs/common';
import { CONFIG, type Config } from '#platform/config/config';
import { decryptText, encryptText } from '#platform/secrets/encryption';
import { SecretsService } from '#platform/secrets/secrets.service';
import { createToken, hashToken } from '#platform/secrets/tokens';
import type { KeyRow } from './keys.tables';

const ENCRYPTION_PURPOSE = 'shared-key-token';

type StoredToken = Pick<KeyRow, 'tokenHash' | 'encryptedToken'>;

@Injectable()
export class KeyLinksService {
  constructor(
    @Inject(CONFIG) private readonly config: Config,
    private readonly secrets: SecretsService,
  ) {}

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
}
