import type { Adapters } from './adapters/adapters';
import { clearBleData } from './features/ble/ble-runtime';
import { clearDoorActivity } from './features/doors/door-activity-store';
import { resetSelection } from './features/memberships/selection-store';
import { clearNotifications } from './features/notifications/clear-notifications';
import { resetRingPhoneChoice } from './features/ringing/ring-phone-store';
import { clearDoorShortcuts } from './features/shortcuts/door-usage-store';
import { markOriginsStale } from './features/smart-home/origin-store';
import { clearCalls } from './features/visits/call-store';

type SignOutTask = (adapters: Adapters) => void | Promise<void>;

/**
 * Sign-out empties the query cache and AsyncStorage by itself. A feature that keeps user data
 * anywhere else (a zustand store, secure storage, files) adds the task that clears it.
 */
export const SIGN_OUT_TASKS: SignOutTask[] = [
  resetSelection,
  resetRingPhoneChoice,
  clearDoorActivity,
  clearDoorShortcuts,
  clearNotifications,
  clearBleData,
  clearCalls,
  markOriginsStale,
  ({ cookieStore }) => cookieStore.clearCookies(),
  ({ fileSharer }) => fileSharer.deleteSharedFiles(),
  ({ mediaPicker }) => mediaPicker.deletePickedFiles(),
];
