import { ApiError, hasErrorCode } from '@foyer/api-client/api-error';
import { requestBleCredentials } from '@foyer/api-client/ble';
import { createApiClient } from '@foyer/api-client/client';
import { decodeBase64, encodeBase64 } from '@foyer/ble-protocol/bytes';
import { CREDENTIAL_LIFETIME_MS } from '@foyer/ble-protocol/credential';
import { derivePublicKey, KEY_BYTE_LENGTH } from '@foyer/ble-protocol/signatures';
import type { BleCredential } from '@foyer/contracts/ble';
import { UNAUTHENTICATED_CODE } from '@foyer/contracts/sockets';
import { getRandomValues } from 'expo-crypto';
import pLimit from 'p-limit';
import type { Adapters } from '../../adapters/adapters';
import type { Session } from '../auth/session-store';
import {
  readCredentials,
  readKeyPair,
  type StoredCredential,
  type StoredKeyPair,
  writeCredentials,
} from './credential-storage';

const FRESH_DURATION_MS = 60 * 60 * 1000;
const TOKEN_SUFFIX_LENGTH = 8;

export interface UnlockCredential {
  credential: Uint8Array;
  secretKey: Uint8Array;
}

function isFresh(requestedAtMs: number): boolean {
  return Math.abs(Date.now() - requestedAtMs) < FRESH_DURATION_MS;
}

/** One session's key pair and credentials, for all of its communities. */
export class CredentialCache {
  credentials: StoredCredential[] = [];
  private keyPair: StoredKeyPair | undefined;
  /** Also covers a community in which the member has no door. */
  private readonly requestTimesByCommunityId = new Map<string, number>();
  private storageRead: Promise<void> | undefined;
  private storageWrite: Promise<void> = Promise.resolve();
  private readonly enqueueUpdate = pLimit(1);
  private isClosed = false;

  constructor(
    private readonly adapters: Adapters,
    private readonly session: Session,
    private readonly onChange: () => void,
  ) {}

  /** Reads secure storage once. A failed read is repeated by the next call. */
  loadCredentials(): Promise<void> {
    this.storageRead ??= this.readStorage().catch((error: unknown) => {
      this.storageRead = undefined;
      throw error;
    });
    return this.storageRead;
  }

  getUnlockCredential(doorId: string): UnlockCredential | 'no_credential' | 'expired' {
    const storedCredential = this.credentials.find((candidate) => candidate.doorId === doorId);
    if (!storedCredential || !this.keyPair) return 'no_credential';
    if (Date.now() - storedCredential.requestedAtMs >= CREDENTIAL_LIFETIME_MS) return 'expired';
    return {
      credential: decodeBase64(storedCredential.credential),
      secretKey: decodeBase64(this.keyPair.secretKey),
    };
  }

  /** Sends no request while the credentials are fresh and, if given, for exactly `doorIds`. */
  refreshIfStale(communityId: string, doorIds?: string[]): Promise<void> {
    return this.scheduleUpdate(async () => {
      const isCurrent =
        isFresh(this.requestTimesByCommunityId.get(communityId) ?? 0) &&
        (!doorIds || this.hasExactDoors(communityId, doorIds));
      if (!isCurrent) await this.replaceCredentials(communityId);
    });
  }

  forceRefresh(communityId: string): Promise<void> {
    // If the request fails, the credentials stay stale until one succeeds.
    this.requestTimesByCommunityId.delete(communityId);
    return this.refreshIfStale(communityId);
  }

  retainCommunities(communityIds: string[]): Promise<void> {
    return this.scheduleUpdate(async () => {
      const retainedCredentials = this.credentials.filter(({ communityId }) =>
        communityIds.includes(communityId),
      );
      if (retainedCredentials.length < this.credentials.length)
        await this.saveCredentials(retainedCredentials);
    });
  }

  /** Resolves once nothing more will be written to secure storage. */
  async closeCache(): Promise<void> {
    this.isClosed = true;
    this.credentials = [];
    await Promise.allSettled([this.storageWrite]);
  }

  /** Never rejects. After an ApiError, such as being offline, the stored credentials stay in use. */
  private scheduleUpdate(applyUpdate: () => Promise<void>): Promise<void> {
    return this.enqueueUpdate(async () => {
      try {
        await this.loadCredentials();
        if (!this.isClosed) await applyUpdate();
      } catch (error) {
        if (!(error instanceof ApiError)) this.adapters.crashReporter.reportError(error);
      }
    });
  }

  private async readStorage(): Promise<void> {
    const { secureStorage } = this.adapters;
    const keyPair = await readKeyPair(secureStorage);
    // The iOS keychain survives a reinstall, so it can hold another session's credentials.
    if (!keyPair || !this.session.token.endsWith(keyPair.tokenSuffix)) return;
    this.credentials = await readCredentials(secureStorage);
    this.keyPair = keyPair;
    for (const { communityId, requestedAtMs } of this.credentials) {
      const otherTimeMs = this.requestTimesByCommunityId.get(communityId) ?? requestedAtMs;
      this.requestTimesByCommunityId.set(communityId, Math.min(requestedAtMs, otherTimeMs));
    }
  }

  private hasExactDoors(communityId: string, doorIds: string[]): boolean {
    const communityCredentials = this.credentials.filter(
      (credential) => credential.communityId === communityId,
    );
    return (
      communityCredentials.length === doorIds.length &&
      communityCredentials.every(({ doorId }) => doorIds.includes(doorId))
    );
  }

  private getOrCreateKeyPair(): StoredKeyPair {
    if (this.keyPair) return this.keyPair;
    // getRandomBytes falls back to Math.random in a development build.
    const secretKey = getRandomValues(new Uint8Array(KEY_BYTE_LENGTH));
    this.keyPair = {
      tokenSuffix: this.session.token.slice(-TOKEN_SUFFIX_LENGTH),
      secretKey: encodeBase64(secretKey),
      publicKey: encodeBase64(derivePublicKey(secretKey)),
    };
    return this.keyPair;
  }

  private async requestCredentials(communityId: string): Promise<BleCredential[]> {
    const api = createApiClient({ ...this.session, fetch: this.adapters.apiTransport.fetch });
    try {
      return await requestBleCredentials(api, communityId, this.getOrCreateKeyPair().publicKey);
    } catch (error) {
      // The session or the membership has ended.
      if (hasErrorCode(error, UNAUTHENTICATED_CODE) || hasErrorCode(error, 'not_found')) return [];
      throw error;
    }
  }

  private async replaceCredentials(communityId: string): Promise<void> {
    const requestedAtMs = Date.now();
    const issuedCredentials = await this.requestCredentials(communityId);
    await this.saveCredentials([
      ...this.credentials.filter((credential) => credential.communityId !== communityId),
      ...issuedCredentials.map((credential) => ({ ...credential, communityId, requestedAtMs })),
    ]);
    this.requestTimesByCommunityId.set(communityId, requestedAtMs);
  }

  private async saveCredentials(credentials: StoredCredential[]): Promise<void> {
    if (this.isClosed) return;
    this.credentials = credentials;
    this.onChange();
    const { secureStorage } = this.adapters;
    this.storageWrite = writeCredentials(secureStorage, this.getOrCreateKeyPair(), credentials);
    await this.storageWrite;
  }
}
