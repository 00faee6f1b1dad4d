import { addEventListener, getLinkingURL } from 'expo-linking';
import { setItems } from 'expo-quick-actions';
import { Platform } from 'react-native';

/** Matches the links that plugins/with-shortcut-links.ts builds, with either variant's scheme. */
const SHORTCUT_LINK_PATTERN = /^[\w-]+:\/\/shortcut\?(.*)$/;

/** Any app or web page can send a press with any values. Only `token` authenticates it. */
export interface ShortcutPress {
  id: string | null;
  token: string | null;
  pressedAtMs: number;
}

/** The menu that a long press on the app's icon opens. */
export interface LauncherShortcuts {
  setShortcuts: (shortcuts: { id: string; title: string; token: string }[]) => Promise<void>;
  /** The latest press in this process, which a listener may already have received. */
  getLatestPress: () => ShortcutPress | undefined;
  /** Returns a function that removes `listener`. */
  addPressListener: (listener: (press: ShortcutPress) => void) => () => void;
}

export function parseShortcutLink(url: string): ShortcutPress | undefined {
  const query = SHORTCUT_LINK_PATTERN.exec(url)?.[1];
  if (query === undefined) return undefined;
  const parameters = new URLSearchParams(query);
  return {
    id: parameters.get('id'),
    token: parameters.get('token'),
    pressedAtMs: Number(parameters.get('pressedAtMs')),
  };
}

export const nativeLauncherShortcuts: LauncherShortcuts = {
  setShortcuts: (shortcuts) => {
    const icon = Platform.OS === 'ios' ? 'symbol:lock.open' : 'ic_launcher';
    return setItems(
      shortcuts.map(({ id, title, token }) => ({ id, title, icon, params: { token } })),
    );
  },
  getLatestPress: () => parseShortcutLink(getLinkingURL() ?? ''),
  addPressListener: (listener) => {
    const subscription = addEventListener('url', ({ url }) => {
      const press = parseShortcutLink(url);
      if (press) listener(press);
    });
    return () => subscription.remove();
  },
};
