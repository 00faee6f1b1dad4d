import { i18n } from '@foyer/contracts/i18n';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { getLinkingURL } from 'expo-linking';
import { router } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { AppState, DeviceEventEmitter, Linking } from 'react-native';
import { AppRoot } from '../../src/app-root';
import { writeSession } from '../../src/features/auth/session-storage';
import { useSessionStore } from '../../src/features/auth/session-store';
import { setPendingInvite } from '../../src/features/invites/pending-invite';
import { useWebOriginStore } from '../../src/features/smart-home/origin-store';
import { clearCalls } from '../../src/features/visits/call-store';
import { startRuntime } from '../../src/runtime';
import { SIGN_OUT_TASKS } from '../../src/sign-out-tasks';
import { createFakeDeviceAdapters } from './fake-adapters';

let stopRuntime: (() => void) | undefined;

/** expo-router reads the link from expo-linking on iOS, and from Linking on Android. */
function setLaunchLink(url) {
  getLinkingURL.mockReturnValue(url);
  Linking.getInitialURL.mockResolvedValue(url);
}

/** Resets module-level stores, as the end of a process would, and keeps what was stored. */
async function terminateApp() {
  // A process that ends hangs up nothing, unlike an unmount.
  await act(async () => clearCalls());
  if (!screen.isDetached) await screen.unmountAsync();
  stopRuntime?.();
  stopRuntime = undefined;
  setLaunchLink(null);
  setPendingInvite(null);
  const storedEntries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  await Promise.all(SIGN_OUT_TASKS.map((runTask) => runTask(createFakeDeviceAdapters())));
  useSessionStore.setState(useSessionStore.getInitialState());
  useWebOriginStore.setState(useWebOriginStore.getInitialState());
  await AsyncStorage.multiSet(storedEntries);
}

afterEach(async () => {
  jest.useRealTimers();
  await terminateApp();
  await AsyncStorage.clear();
});

/** Mounts the components and resolves when the splash screen has been hidden. */
export async function mountApp(adapters) {
  hideSplashScreen.mockClear();
  render(<AppRoot adapters={adapters} />);
  await waitFor(() => expect(hideSplashScreen).toHaveBeenCalled());
}

/** Does what the entry point does. */
export async function launchApp(adapters, token) {
  if (token) await writeSession(adapters, { origin: adapters.apiTransport.fixedOrigin, token });
  stopRuntime = startRuntime(adapters);
  await mountApp(adapters);
}

/** Ends the process, and starts it as the foreground service does: no component is mounted. */
export async function relaunchInBackground(adapters) {
  await terminateApp();
  AppState.currentState = 'background';
  stopRuntime = startRuntime(adapters);
  await waitFor(() => expect(useSessionStore.getState().storageStatus).toBe('loaded'));
}

/** A cold start with whatever the previous launch stored. */
export async function relaunchApp(adapters) {
  await terminateApp();
  await launchApp(adapters);
}

/** A cold start by a link, which stays readable until the process ends. */
export async function relaunchAppWithLink(adapters, url) {
  await terminateApp();
  setLaunchLink(url);
  await launchApp(adapters);
}

/** A link from outside that reaches the running app. */
export async function simulateLink(url) {
  await act(async () => DeviceEventEmitter.emit('url', { url }));
}

export async function waitForTabs() {
  // Every test waits here, and a role query costs many times as much.
  await screen.findByLabelText(i18n.t('Home'), { includeHiddenElements: true });
}

export async function openRoute(path) {
  await act(async () => router.navigate(path));
}
