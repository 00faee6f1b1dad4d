import type { BleCentral, BlePermission } from '@foyer/mobile/src/adapters/ble-central';

function getPermissionKey(permission: BlePermission): string {
  return `foyer.permission.${permission}`;
}

/** A radio that is on and hears no door. A browser dialog stands in for each permission prompt. */
export const browserBleCentral: BleCentral = {
  getState: async () => 'on',
  addStateListener: () => () => {},
  hasPermission: async (permission) =>
    sessionStorage.getItem(getPermissionKey(permission)) !== null,
  requestPermission: async (permission) => {
    const isGranted = window.confirm(`Give Foyer the ${permission} permission?`);
    if (isGranted) sessionStorage.setItem(getPermissionKey(permission), 'granted');
    return isGranted;
  },
  isLocationEnabled: async () => true,
  startScan: async () => {},
  stopScan: async () => {},
  connectDevice: async (deviceId) => {
    throw new Error(`The preview has no radio, so it cannot connect to deviceId ${deviceId}`);
  },
};
