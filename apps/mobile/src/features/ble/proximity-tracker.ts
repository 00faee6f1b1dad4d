import type { CrashReporter } from '../../adapters/crash-reporter';
import { readCooldowns, writeCooldowns } from './auto-unlock-storage';
import * as rule from './proximity-rule';

/** Holds the state of the proximity rule. Its cooldowns outlast a relaunch beside the door. */
export class ProximityTracker {
  private state = rule.INITIAL_PROXIMITY_STATE;
  private savedDoorIds: string | undefined;
  private isRestored = false;
  /** Starts at 0, so that no time before this process's first scan counts as out of range. */
  private scanPausedAtMs: number | null = 0;

  constructor(private readonly crashReporter: CrashReporter) {}

  async restoreCooldowns(): Promise<void> {
    if (this.isRestored) return;
    const storedCooldowns = await readCooldowns();
    this.isRestored = true;
    this.state = { ...this.state, cooldowns: { ...storedCooldowns, ...this.state.cooldowns } };
  }

  isDoorArmed(doorId: string): boolean {
    return rule.isDoorArmed(this.state, doorId, Date.now());
  }

  /** Returns whether the door should be unlocked. */
  recordSample(doorId: string, rssi: number): boolean {
    const atMs = Date.now();
    const { state, shouldUnlock } = rule.applySample(this.state, { doorId, rssi, atMs });
    this.state = state;
    this.saveCooldowns();
    return shouldUnlock;
  }

  startCooldown(doorId: string): void {
    this.state = rule.startCooldown(this.state, doorId, Date.now());
    this.saveCooldowns();
  }

  recordScanPause(): void {
    this.saveCooldowns();
    this.scanPausedAtMs = Date.now();
  }

  /** Call it also at each wake while the scan runs, which saves that the phone has left a door. */
  recordActiveScan(): void {
    if (this.scanPausedAtMs !== null) {
      this.state = rule.excludeScanPause(this.state, this.scanPausedAtMs, Date.now());
      this.scanPausedAtMs = null;
    }
    this.saveCooldowns();
  }

  resetDoor(doorId: string): void {
    this.state = rule.resetDoor(this.state, doorId);
  }

  /** Stores the cooldowns of the doors that are not armed, which is known only during a scan. */
  private saveCooldowns(): void {
    if (this.scanPausedAtMs !== null) return;
    const cooldowns = Object.fromEntries(
      Object.entries(this.state.cooldowns).filter(([doorId]) => !this.isDoorArmed(doorId)),
    );
    const doorIds = Object.keys(cooldowns).join();
    if (doorIds === this.savedDoorIds) return;
    this.savedDoorIds = doorIds;
    writeCooldowns(cooldowns).catch(this.crashReporter.reportError);
  }
}
