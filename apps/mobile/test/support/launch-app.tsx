import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { getLinkingURL } from 'expo-linking';
import { router } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { Linking } from 'react-native';
import { AppRoot } from '../../src/app-root';
import { writeSessionToken } from '../../src/features/auth/session-storage';
import { useSessionStore } from '../../src/features/auth/session-store';
import { SIGN_OUT_TASKS } from '../../src/sign-out-tasks';
import { createFakeDeviceAdapters } from './fake-adapters';

/** Resets module-level stores, as the end of a process would, and keeps what was stored. */
async function terminateApp() {
  if (!screen.isDetached) await screen.unmountAsync();
  const storedEntries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  await Promise.all(SIGN_OUT_TASKS.map((runTask) => runTask(createFakeDeviceAdapters())));
  useSessionStore.setState(useSessionStore.getInitialState());
  await AsyncStorage.multiSet(storedEntries);
}

afterEach(async () => {
  jest.useRealTimers();
  await terminateApp();
  await AsyncStorage.clear();
});

/** Mounts the whole app and resolves when the splash screen has been hidden. */
export async function launchApp(adapters, token) {
  if (token) await writeSessionToken(adapters.secureStorage, token);
  hideSplashScreen.mockClear();
  render(<AppRoot adapters={adapters} />);
  await waitFor(() => expect(hideSplashScreen).toHaveBeenCalled());
}

/** A cold start with whatever the previous launch stored. */
export async function relaunchApp(adapters) {
  await terminateApp();
  await launchApp(adapters);
}

/** A cold start by a link. expo-router reads it from expo-linking on iOS and from Linking on Android. */
export async function relaunchAppWithLink(adapters, url) {
  getLinkingURL.mockReturnValue(url);
  Linking.getInitialURL.mockResolvedValue(url);
  try {
    await relaunchApp(adapters);
  } finally {
    getLinkingURL.mockReturnValue(null);
    Linking.getInitialURL.mockResolvedValue(null);
  }
}

export async function waitForTabs() {
  // Every test waits here, and a role query costs many times as much.
  await screen.findByLabelText('Home', { includeHiddenElements: true });
}

export async function openRoute(path) {
  await act(async () => router.navigate(path));
}
