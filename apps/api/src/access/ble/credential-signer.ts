import { createPrivateKey, type KeyObject, sign } from 'node:crypto';
import { promisify } from 'node:util';
import { type CredentialClaims, createCredential } from '@foyer/ble-protocol/credential';
import { derivePublicKey } from '@foyer/ble-protocol/signatures';
import { Injectable } from '@nestjs/common';
import { SecretsService } from '#platform/secrets/secrets.service';

// With a callback, node:crypto signs on the thread pool instead of the event loop.
const signInThreadPool = promisify(sign);

/** Holds the issuer's Ed25519 key, which every API process derives from APP_SECRET. */
@Injectable()
export class CredentialSigner {
  /** In base64. */
  readonly publicKey: string;
  private readonly privateKey: KeyObject;

  constructor(secrets: SecretsService) {
    const secretKey = secrets.deriveKey('ble-credential');
    const publicKey = Buffer.from(derivePublicKey(secretKey));
    this.publicKey = publicKey.toString('base64');
    this.privateKey = createPrivateKey({
      format: 'jwk',
      key: {
        kty: 'OKP',
        crv: 'Ed25519',
        d: secretKey.toString('base64url'),
        x: publicKey.toString('base64url'),
      },
    });
  }

  /** Resolves with the credential in base64. */
  async signCredential(claims: CredentialClaims): Promise<string> {
    const credential = await createCredential(claims, (message) =>
      signInThreadPool(null, message, this.privateKey),
    );
    return Buffer.from(credential).toString('base64');
  }
}
