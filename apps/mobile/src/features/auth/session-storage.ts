import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Adapters } from '../../adapters/adapters';
import type { Session } from './session-store';

const TOKEN_KEY = 'foyer.sessionToken';
const ORIGIN_KEY = 'foyer.sessionOrigin';
const UNREVOKED_SESSIONS_KEY = 'foyer.unrevokedTokens';
// The iOS keychain survives a reinstall and AsyncStorage does not, so a token counts only
// while this marker exists.
const SIGNED_IN_MARKER_KEY = 'foyer.isSignedIn';

/** Keeps the stored list under 2 KB when a server never comes back. */
const MAX_UNREVOKED_SESSION_COUNT = 10;

interface StoredSession {
  token: string;
  /** undefined when the token's issuer is unknown. */
  origin: string | undefined;
  isFromThisInstallation: boolean;
}

/** Up to release 0.2.0, every build had a fixed origin and stored its tokens without one. */
export async function readSession({
  secureStorage,
  apiTransport,
}: Adapters): Promise<StoredSession | null> {
  const [token, storedOrigin, marker] = await Promise.all([
    secureStorage.getItem(TOKEN_KEY),
    secureStorage.getItem(ORIGIN_KEY),
    AsyncStorage.getItem(SIGNED_IN_MARKER_KEY),
  ]);
  if (token === null) return null;
  const origin = storedOrigin ?? apiTransport.fixedOrigin;
  if (origin && !storedOrigin) await secureStorage.setItem(ORIGIN_KEY, origin);
  return { token, origin, isFromThisInstallation: marker !== null };
}

export async function writeSession({ secureStorage }: Adapters, session: Session): Promise<void> {
  // An interrupted write must not leave an earlier token beside the new origin.
  await secureStorage.removeItem(TOKEN_KEY);
  await secureStorage.setItem(ORIGIN_KEY, session.origin);
  await secureStorage.setItem(TOKEN_KEY, session.token);
  await AsyncStorage.setItem(SIGNED_IN_MARKER_KEY, 'true');
}

/** Sessions that ended on this phone and that their server has not revoked yet. */
export async function readUnrevokedSessions({
  secureStorage,
  apiTransport: { fixedOrigin },
}: Adapters): Promise<Session[]> {
  const entries: (Session | string)[] = JSON.parse(
    (await secureStorage.getItem(UNREVOKED_SESSIONS_KEY)) ?? '[]',
  );
  return entries.flatMap((entry) => {
    if (typeof entry !== 'string') return entry;
    return fixedOrigin ? { origin: fixedOrigin, token: entry } : [];
  });
}

function writeUnrevokedSessions({ secureStorage }: Adapters, sessions: Session[]): Promise<void> {
  if (sessions.length === 0) return secureStorage.removeItem(UNREVOKED_SESSIONS_KEY);
  const latestSessions = sessions.slice(-MAX_UNREVOKED_SESSION_COUNT);
  return secureStorage.setItem(UNREVOKED_SESSIONS_KEY, JSON.stringify(latestSessions));
}

/** Moves the stored session to the unrevoked ones. A token of an unknown issuer is only deleted. */
export async function queueSessionRevocation(adapters: Adapters): Promise<void> {
  const { origin, token } = (await readSession(adapters)) ?? {};
  if (origin && token) {
    const sessions = await readUnrevokedSessions(adapters);
    await writeUnrevokedSessions(adapters, [...sessions, { origin, token }]);
  }
  await adapters.secureStorage.removeItem(TOKEN_KEY);
  await adapters.secureStorage.removeItem(ORIGIN_KEY);
}

export async function removeUnrevokedSession(adapters: Adapters, session: Session): Promise<void> {
  const sessions = await readUnrevokedSessions(adapters);
  await writeUnrevokedSessions(
    adapters,
    sessions.filter(({ token }) => token !== session.token),
  );
}
