import type { Action } from 'expo-quick-actions';
import { Platform } from 'react-native';

export interface ShortcutPress {
  id: string;
  /** The shortcut's token. Another Android app can send a press with any value. */
  token: unknown;
}

/** The menu that a long press on the app's icon opens. */
export interface LauncherShortcuts {
  setShortcuts: (shortcuts: { id: string; title: string; token: string }[]) => Promise<void>;
  /** The press that started the app. Android repeats it when it restores the app from Recents. */
  getLaunchPress: () => Promise<ShortcutPress | undefined>;
  /** Returns a function that removes `listener`. */
  addPressListener: (listener: (press: ShortcutPress) => void) => () => void;
}

/** The library reads the launch press once, at import. A start by the service has none yet. */
function importLibrary(): Promise<typeof import('expo-quick-actions')> {
  return import('expo-quick-actions');
}

function toShortcutPress({ id, params }: Action): ShortcutPress {
  return { id, token: params?.token };
}

export const nativeLauncherShortcuts: LauncherShortcuts = {
  setShortcuts: async (shortcuts) => {
    const icon = Platform.OS === 'ios' ? 'symbol:lock.open' : 'ic_launcher';
    const { setItems } = await importLibrary();
    await setItems(
      shortcuts.map(({ id, title, token }) => ({ id, title, icon, params: { token } })),
    );
  },
  getLaunchPress: async () => {
    const { initial } = await importLibrary();
    return initial ? toShortcutPress(initial) : undefined;
  },
  addPressListener: (listener) => {
    const pendingSubscription = importLibrary().then(({ addListener }) =>
      addListener((action) => listener(toShortcutPress(action))),
    );
    return () => void pendingSubscription.then((subscription) => subscription.remove());
  },
};
