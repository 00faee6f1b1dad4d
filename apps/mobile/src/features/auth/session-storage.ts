import AsyncStorage from '@react-native-async-storage/async-storage';
import type { SecureStorage } from '../../adapters/secure-storage';

const TOKEN_KEY = 'foyer.sessionToken';
const UNREVOKED_TOKENS_KEY = 'foyer.unrevokedTokens';
// The iOS keychain survives a reinstall and AsyncStorage does not, so a token counts only
// while this marker exists.
const SIGNED_IN_MARKER_KEY = 'foyer.isSignedIn';

export async function readSessionToken(secureStorage: SecureStorage): Promise<string | null> {
  const [token, marker] = await Promise.all([
    secureStorage.getItem(TOKEN_KEY),
    AsyncStorage.getItem(SIGNED_IN_MARKER_KEY),
  ]);
  if (marker) return token;
  if (token) await queueTokenRevocation(secureStorage, token);
  return null;
}

export async function writeSessionToken(
  secureStorage: SecureStorage,
  token: string,
): Promise<void> {
  await secureStorage.setItem(TOKEN_KEY, token);
  await AsyncStorage.setItem(SIGNED_IN_MARKER_KEY, 'true');
}

/** Tokens of sessions that ended on this phone and that the API has not revoked yet. */
export async function readUnrevokedTokens(secureStorage: SecureStorage): Promise<string[]> {
  return JSON.parse((await secureStorage.getItem(UNREVOKED_TOKENS_KEY)) ?? '[]');
}

/** Moves the session's token to the unrevoked tokens. */
export async function queueTokenRevocation(
  secureStorage: SecureStorage,
  token: string,
): Promise<void> {
  const tokens = await readUnrevokedTokens(secureStorage);
  await secureStorage.setItem(UNREVOKED_TOKENS_KEY, JSON.stringify([...tokens, token]));
  await secureStorage.removeItem(TOKEN_KEY);
}

export async function removeUnrevokedToken(
  secureStorage: SecureStorage,
  token: string,
): Promise<void> {
  const tokens = (await readUnrevokedTokens(secureStorage)).filter(
    (storedToken) => storedToken !== token,
  );
  if (tokens.length === 0) await secureStorage.removeItem(UNREVOKED_TOKENS_KEY);
  else await secureStorage.setItem(UNREVOKED_TOKENS_KEY, JSON.stringify(tokens));
}
