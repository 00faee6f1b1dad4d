import { Platform } from 'react-native';
import type { BleCentral, BlePermission } from '../../adapters/ble-central';
import { ANDROID_12_API_LEVEL } from '../../adapters/ble-central';

export type BleBlocker =
  'bluetooth_permission' | 'location_permission' | 'bluetooth_off' | 'location_off' | 'unsupported';

interface RequirementOptions {
  purpose: 'tap' | 'autoUnlock';
  /** Whether to ask for a permission that is missing. */
  shouldPrompt: boolean;
}

/** A switch of the phone only pauses auto-unlock, whereas a missing permission turns it off. */
export function isTransientBlocker(blocker: BleBlocker): boolean {
  return blocker === 'bluetooth_off' || blocker === 'location_off';
}

/** Before Android 12, a scan returns results only to an app that has access to the location. */
export function isScanLocationAccess(): boolean {
  return Platform.OS === 'android' && Platform.Version < ANDROID_12_API_LEVEL;
}

/** Returns the first unmet requirement, or null if BLE can be used for `purpose`. */
export async function findBleBlocker(
  central: BleCentral,
  { purpose, shouldPrompt }: RequirementOptions,
): Promise<BleBlocker | null> {
  async function isDenied(permission: BlePermission): Promise<boolean> {
    if (await central.hasPermission(permission)) return false;
    return !(shouldPrompt && (await central.requestPermission(permission)));
  }

  const needsNearbyDevices = Platform.OS === 'android' && !isScanLocationAccess();
  if (needsNearbyDevices && (await isDenied('nearbyDevices'))) return 'bluetooth_permission';

  const state = await central.getState();
  if (state === 'unauthorized') return 'bluetooth_permission';
  if (state === 'unsupported') return 'unsupported';

  const needsLocation = purpose === 'autoUnlock' || isScanLocationAccess();
  if (needsLocation && (await isDenied('location'))) return 'location_permission';
  if (state === 'off') return 'bluetooth_off';
  if (isScanLocationAccess() && !(await central.isLocationEnabled())) return 'location_off';
  return null;
}
