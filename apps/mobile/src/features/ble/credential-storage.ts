import { bleCredentialSchema } from '@foyer/contracts/ble';
import * as z from 'zod';
import type { SecureStorage } from '../../adapters/secure-storage';

// A secure storage value holds 2 KB and keys cannot be listed, so each door has a numbered item.
const KEY_PAIR_KEY = 'foyer.ble.keyPair';
const CREDENTIAL_COUNT_KEY = 'foyer.ble.credentialCount';

const keyPairSchema = z.object({
  /** Identifies the session that the key pair and the credentials belong to. */
  tokenSuffix: z.string(),
  secretKey: z.string(),
  publicKey: z.string(),
});
export type StoredKeyPair = z.infer<typeof keyPairSchema>;

const storedCredentialSchema = bleCredentialSchema.extend({
  communityId: z.string(),
  /** On the phone's clock, so that a wrong date does not change the credential's apparent age. */
  requestedAtMs: z.number(),
});
export type StoredCredential = z.infer<typeof storedCredentialSchema>;

function getCredentialKey(index: number): string {
  return `foyer.ble.credential.${index}`;
}

async function listCredentialKeys(storage: SecureStorage): Promise<string[]> {
  const length = Number(await storage.getItem(CREDENTIAL_COUNT_KEY));
  return Array.from({ length }, (_value, index) => getCredentialKey(index));
}

/** An item in another format counts as missing, and the next refresh replaces it. */
async function readItem<Value>(
  storage: SecureStorage,
  key: string,
  schema: z.ZodType<Value>,
): Promise<Value | undefined> {
  return schema.safeParse(JSON.parse((await storage.getItem(key)) ?? 'null')).data;
}

export function readKeyPair(storage: SecureStorage): Promise<StoredKeyPair | undefined> {
  return readItem(storage, KEY_PAIR_KEY, keyPairSchema);
}

export async function readCredentials(storage: SecureStorage): Promise<StoredCredential[]> {
  const keys = await listCredentialKeys(storage);
  const items = await Promise.all(
    keys.map((key) => readItem(storage, key, storedCredentialSchema)),
  );
  return items.filter((item) => item !== undefined);
}

export async function writeCredentials(
  storage: SecureStorage,
  keyPair: StoredKeyPair,
  credentials: StoredCredential[],
): Promise<void> {
  // In this order, an interrupted write leaves no item beyond the count, and none of an earlier
  // session under the new key pair.
  const surplusKeys = (await listCredentialKeys(storage)).slice(credentials.length);
  for (const key of surplusKeys) await storage.removeItem(key);
  await storage.setItem(CREDENTIAL_COUNT_KEY, String(credentials.length));
  for (const [index, credential] of credentials.entries()) {
    await storage.setItem(getCredentialKey(index), JSON.stringify(credential));
  }
  await storage.setItem(KEY_PAIR_KEY, JSON.stringify(keyPair));
}

export async function deleteCredentials(storage: SecureStorage): Promise<void> {
  await storage.removeItem(KEY_PAIR_KEY);
  for (const key of await listCredentialKeys(storage)) await storage.removeItem(key);
  await storage.removeItem(CREDENTIAL_COUNT_KEY);
}
