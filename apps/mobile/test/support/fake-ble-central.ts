import { Platform } from 'react-native';

/** A phone's radio and permissions. By default it is on, allowed, and has no door in range. */
export class FakeBleCentral {
  state = 'on';
  isLocationOn = true;
  /** "granted", "denied", or "undetermined", which a request turns into "granted". */
  permissions = { bluetooth: 'granted', location: 'granted' };
  requestedPermissions = [];
  scanStartCount = 0;
  scan = null;
  stateListeners = new Set();
  /** Each has `{ deviceId, rssi, serviceUuids, manufacturerData, openConnection }`. */
  peripherals = [];

  getState = jest.fn(async () =>
    Platform.OS === 'ios' && this.permissions.bluetooth === 'denied' ? 'unauthorized' : this.state,
  );

  addStateListener(listener) {
    this.stateListeners.add(listener);
    return () => this.stateListeners.delete(listener);
  }

  async hasPermission(permission) {
    return this.permissions[permission === 'location' ? 'location' : 'bluetooth'] === 'granted';
  }

  async requestPermission(permission) {
    const key = permission === 'location' ? 'location' : 'bluetooth';
    this.requestedPermissions.push(permission);
    if (this.permissions[key] === 'undetermined') this.permissions[key] = 'granted';
    return this.hasPermission(permission);
  }

  async isLocationEnabled() {
    return this.isLocationOn;
  }

  /** Reports each peripheral once, as iOS does in the background. */
  async startScan(serviceUuids, listener, mode) {
    this.scan = { serviceUuids, listener, mode };
    this.scanStartCount += 1;
    this.simulateAdvertisements();
  }

  async stopScan() {
    this.scan = null;
  }

  async connectDevice(deviceId) {
    const peripheral = this.peripherals.find((candidate) => candidate.deviceId === deviceId);
    const client = await peripheral.openConnection();
    return { ...client, readRssi: async () => peripheral.rssi, disconnect: () => {} };
  }

  simulateAdvertisements() {
    for (const peripheral of this.peripherals) {
      if (this.scan?.serviceUuids.includes(peripheral.serviceUuids[0])) {
        this.scan.listener.onResult(peripheral);
      }
    }
  }

  simulateState(state) {
    this.state = state;
    if (state !== 'on') this.scan = null;
    for (const listener of this.stateListeners) listener();
  }
}
