import { createHmac, timingSafeEqual } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { Clock } from '../adapters/clock';
import { isStorageKey } from '../adapters/file-storage';
import { createForbiddenError, createNotFoundError } from '../errors/api-error';
import { API_PREFIX } from '../openapi/openapi-document';
import { SecretsService } from '../secrets/secrets.service';

/** `<expiry in Unix seconds>.<count of signed key segments>.<HMAC-SHA256>` */
const GRANT_PATTERN = /^(\d{1,12})\.(\d{1,2})\.([\w-]{43})$/;

@Injectable()
export class SignedUrlsService {
  constructor(
    private readonly clock: Clock,
    private readonly secrets: SecretsService,
  ) {}

  /**
   * Returns a path that serves the file `keyOrPrefix`, and any file below it when `/<rest of the
   * key>` is appended. The grant is a path segment, so relative URIs in a playlist inherit it.
   *
   * The expiry is rounded up to a multiple of `minLifetimeSeconds`. The path therefore stays the
   * same for that long, which lets caches hit, and is valid for less than twice that long.
   */
  signPath(keyOrPrefix: string, minLifetimeSeconds: number): string {
    const expirySeconds =
      (Math.ceil(this.getNowSeconds() / minLifetimeSeconds) + 1) * minLifetimeSeconds;
    const segmentCount = keyOrPrefix.split('/').length;
    const signature = this.computeSignature(keyOrPrefix, expirySeconds);
    return `${API_PREFIX}/files/${expirySeconds}.${segmentCount}.${signature}/${keyOrPrefix}`;
  }

  /** Throws unless `grant` covers `key` now. Returns its remaining lifetime in seconds. */
  verifyGrant(grant: string, key: string): number {
    const [, expiry, segmentCount, signature] = GRANT_PATTERN.exec(grant) ?? [];
    if (!signature || !isStorageKey(key)) throw createNotFoundError('file');

    const signedPrefix = key.split('/').slice(0, Number(segmentCount)).join('/');
    const expectedSignature = this.computeSignature(signedPrefix, Number(expiry));
    if (!timingSafeEqual(Buffer.from(signature), Buffer.from(expectedSignature))) {
      throw createNotFoundError('file');
    }

    const remainingSeconds = Number(expiry) - this.getNowSeconds();
    if (remainingSeconds <= 0) {
      throw createForbiddenError(
        'link_expired',
        /* i18n */ 'This link has expired. Reload and try again.',
      );
    }
    return remainingSeconds;
  }

  private computeSignature(keyOrPrefix: string, expirySeconds: number): string {
    return createHmac('sha256', this.secrets.deriveKey('signed_url'))
      .update(`${expirySeconds}:${keyOrPrefix}`)
      .digest('base64url');
  }

  private getNowSeconds(): number {
    return Math.floor(this.clock.getNow().getTime() / 1000);
  }
}
