import { isSameBeacon } from '@foyer/ble-protocol/advertisement';
import pLimit from 'p-limit';
import {
  AppState,
  type AppStateStatus,
  type NativeEventSubscription,
  Platform,
} from 'react-native';
import { create } from 'zustand';
import type { Adapters } from '../../adapters/adapters';
import type { ForegroundServiceType } from '../../adapters/foreground-service';
import { setBackgroundTask } from '../../background-tasks';
import { readEnabledCommunityIds, writeEnabledCommunityIds } from './auto-unlock-storage';
import { AutoUnlocker } from './auto-unlocker';
import type { BeaconReading, BeaconScanner } from './beacon-scanner';
import {
  type BleBlocker,
  findBleBlocker,
  isScanLocationAccess,
  isTransientBlocker,
} from './ble-requirements';
import type { CredentialCache } from './credential-cache';
import type { StoredCredential } from './credential-storage';
import { ProximityTracker } from './proximity-tracker';

const useBlockerStore = create<{ blocker: BleBlocker | null }>(() => ({ blocker: null }));

/** What keeps auto-unlock from running, or kept it from being turned on. */
export function useAutoUnlockBlocker(): BleBlocker | null {
  return useBlockerStore((state) => state.blocker);
}

function getServiceTypes(): ForegroundServiceType[] {
  return isScanLocationAccess() ? ['connectedDevice', 'location'] : ['connectedDevice'];
}

/** Scans for as long as auto-unlock is on in a community and the phone allows it. */
export class AutoUnlockService {
  private readonly tracker: ProximityTracker;
  private readonly unlocker: AutoUnlocker;
  private readonly appStateSubscription: NativeEventSubscription;
  private removeStateListener: (() => void) | undefined;
  /** undefined until the memberships are known. The stored ids apply until then. */
  private communityIds: string[] | undefined;
  private monitoredDoors: StoredCredential[] = [];
  private readonly enqueueUpdate = pLimit(1);
  private isClosed = false;

  constructor(
    private readonly adapters: Adapters,
    private readonly credentialCache: CredentialCache,
    private readonly scanner: BeaconScanner,
  ) {
    const tracker = new ProximityTracker(adapters.crashReporter);
    this.tracker = tracker;
    this.unlocker = new AutoUnlocker({
      central: adapters.bleCentral,
      credentialCache,
      scanner,
      tracker,
    });
    this.appStateSubscription = AppState.addEventListener('change', this.handleAppStateChange);
  }

  setEnabledCommunities(communityIds: string[]): void {
    // Turning auto-unlock off also dismisses its banner.
    if (communityIds.length < (this.communityIds?.length ?? 0)) this.setBlocker(null);
    this.communityIds = communityIds;
    writeEnabledCommunityIds(communityIds).catch(this.adapters.crashReporter.reportError);
    void this.updateMonitoring();
  }

  /** Prompts for missing permissions, and resolves with whether auto-unlock can run. */
  async requestAccess(): Promise<boolean> {
    const blocker = await this.checkRequirements({ shouldPrompt: true });
    void this.updateMonitoring();
    return blocker === null;
  }

  startCooldown(doorId: string): void {
    this.tracker.startCooldown(doorId);
  }

  /** Call after a change of the credentials, the setting, a permission or the radio's state. */
  readonly updateMonitoring = (): Promise<void> =>
    this.enqueueUpdate(async () => this.monitorDoors(await this.listDoorsToMonitor())).catch(
      this.adapters.crashReporter.reportError,
    );

  async closeService(): Promise<void> {
    this.setBlocker(null);
    this.isClosed = true;
    this.appStateSubscription.remove();
    this.removeStateListener?.();
    this.scanner.removeListener(this.handleReading);
    await setBackgroundTask(this.adapters, 'autoUnlock', []);
  }

  private setBlocker(blocker: BleBlocker | null): void {
    if (!this.isClosed) useBlockerStore.setState({ blocker });
  }

  private async checkRequirements(options: { shouldPrompt: boolean }): Promise<BleBlocker | null> {
    const { bleCentral } = this.adapters;
    this.removeStateListener ??= bleCentral.addStateListener(this.updateMonitoring);
    const blocker = await findBleBlocker(bleCentral, { purpose: 'autoUnlock', ...options });
    this.setBlocker(blocker);
    return blocker;
  }

  private async listDoorsToMonitor(): Promise<StoredCredential[]> {
    const communityIds = this.communityIds ?? (await readEnabledCommunityIds());
    // On iOS, the check itself would show the Bluetooth prompt to someone who has not opted in.
    const shouldCheck = communityIds.length > 0 || useBlockerStore.getState().blocker !== null;
    if (this.isClosed || !shouldCheck) return [];

    await this.checkRequirements({ shouldPrompt: false });
    await Promise.all([this.credentialCache.loadCredentials(), this.tracker.restoreCooldowns()]);
    return this.credentialCache.credentials.filter((door) =>
      communityIds.includes(door.communityId),
    );
  }

  private async monitorDoors(doors: StoredCredential[]): Promise<void> {
    if (this.isClosed) return;
    const { blocker } = useBlockerStore.getState();
    const wasMonitoring = this.monitoredDoors.length > 0;
    this.monitoredDoors = blocker ? [] : doors;
    if (this.monitoredDoors.length > 0) {
      this.tracker.recordActiveScan();
      this.scanner.addListener(
        this.handleReading,
        doors.map(({ beacon }) => beacon.beaconUuid),
      );
    } else if (wasMonitoring) {
      this.tracker.recordScanPause();
      this.scanner.removeListener(this.handleReading);
      this.scanner.restartScan();
    }

    // The service outlasts a switched-off radio, since it cannot be started from the background.
    const needsService = doors.length > 0 && (blocker === null || isTransientBlocker(blocker));
    await setBackgroundTask(this.adapters, 'autoUnlock', needsService ? getServiceTypes() : []);
  }

  private readonly handleAppStateChange = (status: AppStateStatus): void => {
    // In the background, iOS does not report a door that the running scan has already reported.
    const isIosBackground = Platform.OS === 'ios' && status === 'background';
    if (isIosBackground && this.monitoredDoors.length > 0) this.scanner.restartScan();
  };

  private readonly handleReading = (reading: BeaconReading): void => {
    const door = this.monitoredDoors.find(({ beacon }) => isSameBeacon(beacon, reading.beacon));
    if (door) void this.unlocker.handleReading(door, reading);
  };
}
