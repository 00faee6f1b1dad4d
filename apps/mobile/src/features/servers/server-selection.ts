import AsyncStorage from '@react-native-async-storage/async-storage';
import { useSessionStore } from '../auth/session-store';

/** It outlasts a sign-out. */
export const SERVER_ORIGIN_KEY = 'foyer.serverOrigin';

/** Requires that nobody is signed in. With a null `origin`, the app asks for a server again. */
export async function selectServer(origin: string | null): Promise<void> {
  if (useSessionStore.getState().token !== null) {
    throw new Error(`selectServer(${origin}) requires the current session to have ended`);
  }
  useSessionStore.setState({ origin });
  if (origin === null) await AsyncStorage.removeItem(SERVER_ORIGIN_KEY);
  else await AsyncStorage.setItem(SERVER_ORIGIN_KEY, origin);
}
