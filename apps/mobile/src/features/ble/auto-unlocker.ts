import { i18n } from '@foyer/contracts/i18n';
import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { AppState, Platform } from 'react-native';
import type { BleCentral, BleConnection } from '../../adapters/ble-central';
import { markDoorFailed, markDoorOpen, markDoorUnlocking } from '../doors/door-activity-store';
import type { BeaconReading, BeaconScanner } from './beacon-scanner';
import type { CredentialCache } from './credential-cache';
import type { StoredCredential } from './credential-storage';
import { BLE_FAILURE_REASONS } from './failure-reasons';
import { RANGE_THRESHOLD_DBM } from './proximity-rule';
import type { ProximityTracker } from './proximity-tracker';
import { presentCredential } from './unlock-exchange';

const REFRESH_CHECK_INTERVAL_MS = 30_000;

/** Leaves time for the exchange in the 10 s of an iOS background wake. */
const POLL_DURATION_MS = 6000;
const POLL_INTERVAL_MS = 250;
const RESCAN_DELAY_MS = 2000;

type Door = Pick<StoredCredential, 'doorId' | 'communityId'>;

interface AutoUnlockerOptions {
  central: BleCentral;
  credentialCache: CredentialCache;
  scanner: BeaconScanner;
  tracker: ProximityTracker;
}

function waitForDuration(durationMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}

/**
 * Turns readings into unlocks. It opens a door only by the BLE exchange, also while online: an HTTP
 * unlock would let a cloned beacon open the real door from anywhere.
 */
export class AutoUnlocker {
  private readonly refreshCheckTimesByCommunityId = new Map<string, number>();
  private readonly backgroundDoorIds = new Set<string>();

  constructor(private readonly options: AutoUnlockerOptions) {}

  async handleReading(door: Door, { beacon, deviceId, rssi }: BeaconReading): Promise<void> {
    const { central, scanner, tracker } = this.options;
    const openConnection = (): Promise<BleConnection> =>
      central.connectDevice(deviceId, beacon.beaconUuid);
    this.refreshCredentials(door.communityId);
    if (this.backgroundDoorIds.has(door.doorId)) return;

    if (this.isDwellPossible(door, rssi)) scanner.requestLowLatency();
    if (tracker.recordSample(door.doorId, rssi)) await this.unlockDoor(door, openConnection);
    if (Platform.OS === 'ios' && AppState.currentState === 'background') {
      await this.handleBackgroundWake(door, rssi, openConnection);
    }
  }

  private isDwellPossible(door: Door, rssi: number): boolean {
    return rssi > RANGE_THRESHOLD_DBM && this.options.tracker.isDoorArmed(door.doorId);
  }

  private refreshCredentials(communityId: string): void {
    const checkedAtMs = this.refreshCheckTimesByCommunityId.get(communityId) ?? 0;
    if (Math.abs(Date.now() - checkedAtMs) < REFRESH_CHECK_INTERVAL_MS) return;
    this.refreshCheckTimesByCommunityId.set(communityId, Date.now());
    void this.options.credentialCache.refreshIfStale(communityId);
  }

  /**
   * In the background, iOS reports a peripheral once per scan. The dwell is therefore measured on a
   * connection, and a new scan wakes the app again for as long as the door is in range.
   */
  private async handleBackgroundWake(
    door: Door,
    rssi: number,
    openConnection: () => Promise<BleConnection>,
  ): Promise<void> {
    this.backgroundDoorIds.add(door.doorId);
    const shouldPoll = this.isDwellPossible(door, rssi);
    // A connection that fails is left to the next wake.
    await Promise.allSettled([
      waitForDuration(RESCAN_DELAY_MS),
      shouldPoll && this.pollRssi(door, openConnection),
    ]);
    this.backgroundDoorIds.delete(door.doorId);
    this.options.scanner.restartScan();
  }

  private async pollRssi(door: Door, openConnection: () => Promise<BleConnection>): Promise<void> {
    const deadlineMs = Date.now() + POLL_DURATION_MS;
    const connection = await openConnection();
    try {
      while (Date.now() < deadlineMs) {
        if (this.options.tracker.recordSample(door.doorId, await connection.readRssi())) {
          await this.unlockDoor(door, async () => connection);
          return;
        }
        await waitForDuration(POLL_INTERVAL_MS);
      }
    } finally {
      connection.disconnect();
    }
  }

  private async unlockDoor(
    door: Door,
    openConnection: () => Promise<BleConnection>,
  ): Promise<void> {
    const { credentialCache, tracker } = this.options;
    const { doorId } = door;
    markDoorUnlocking(doorId);
    const isAwaitingRefresh = credentialCache.getUnlockCredential(doorId) === 'expired';
    const outcome = await presentCredential(credentialCache, door, openConnection);
    if (outcome === 'pulsed') {
      markDoorOpen(doorId);
      void notificationAsync(NotificationFeedbackType.Success);
      return;
    }
    markDoorFailed(doorId, i18n.t(BLE_FAILURE_REASONS[outcome]));
    // The door received no proof, so a phone that is still there may complete another dwell.
    if (outcome === 'connection_failed' || isAwaitingRefresh) tracker.resetDoor(doorId);
  }
}
