import { Banner } from '@foyer/mobile-ui';
import { useLingui } from '@lingui/react';
import type { ReactElement } from 'react';
import { Linking, Platform } from 'react-native';
import { useAdapters } from '../../adapters/adapters';
import { useCurrentMembership } from '../memberships/current-membership';
import { useAutoUnlockBlocker } from './auto-unlock-service';
import type { BleBlocker } from './ble-requirements';
import { getBleRuntime } from './ble-runtime';

const BANNER_TEXTS: Record<BleBlocker, { title: string; message: string }> = {
  bluetooth_permission: {
    title: /* i18n */ 'Auto-unlock needs Bluetooth permission',
    message:
      Platform.OS === 'android'
        ? /* i18n */ 'Foyer uses Bluetooth to reach the door as you walk up. Allow Nearby devices for Foyer in your phone’s settings.'
        : /* i18n */ 'Foyer uses Bluetooth to reach the door as you walk up. Allow Bluetooth for Foyer in your phone’s settings.',
  },
  location_permission: {
    title: /* i18n */ 'Auto-unlock needs location permission',
    message:
      /* i18n */ 'It lets your phone notice a nearby door. Foyer never reads your position. Allow Location for Foyer in your phone’s settings.',
  },
  bluetooth_off: {
    title: /* i18n */ 'Bluetooth is off',
    message: /* i18n */ 'Auto-unlock can’t find your doors until you turn Bluetooth on.',
  },
  location_off: {
    title: /* i18n */ 'Location is off',
    message:
      /* i18n */ 'On this version of Android, auto-unlock finds doors only while Location is on.',
  },
  unsupported: {
    title: /* i18n */ 'Auto-unlock isn’t available on this phone',
    message: /* i18n */ 'It doesn’t have Bluetooth Low Energy. You can still open doors from Home.',
  },
};

/** iOS lets an app link only to its own settings page. */
const ANDROID_SETTINGS_ACTIONS: Partial<Record<BleBlocker, string>> = {
  bluetooth_off: 'android.settings.BLUETOOTH_SETTINGS',
  location_off: 'android.settings.LOCATION_SOURCE_SETTINGS',
};

function openSystemSettings(blocker: BleBlocker): Promise<void> {
  const action = ANDROID_SETTINGS_ACTIONS[blocker];
  return Platform.OS === 'android' && action ? Linking.sendIntent(action) : Linking.openSettings();
}

export function BlockerBanner({ blocker }: { blocker: BleBlocker }): ReactElement {
  const { i18n } = useLingui();
  const adapters = useAdapters();
  const { title, message } = BANNER_TEXTS[blocker];

  // A second phone inherits the setting, and iOS lists no permission that was never requested.
  async function resolveBlocker(): Promise<void> {
    const hasAccess = await getBleRuntime(adapters)?.autoUnlock.requestAccess();
    if (!hasAccess) await openSystemSettings(blocker);
  }

  const action = {
    label: i18n.t('Open phone settings'),
    onPress: () => resolveBlocker().catch(adapters.crashReporter.reportError),
  };
  return (
    <Banner
      title={i18n.t(title)}
      message={i18n.t(message)}
      tone="warning"
      action={blocker === 'unsupported' ? undefined : action}
    />
  );
}

/** Tells a member who relies on auto-unlock that it has stopped working. */
export function AutoUnlockBanner(): ReactElement | null {
  const blocker = useAutoUnlockBlocker();
  const { bleAutoUnlock } = useCurrentMembership();
  return blocker && bleAutoUnlock ? <BlockerBanner blocker={blocker} /> : null;
}
