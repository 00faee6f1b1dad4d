import type { CrashReporter } from '../../adapters/crash-reporter';
import { readCooldowns, writeCooldowns } from './auto-unlock-storage';
import * as rule from './proximity-rule';

const SAVE_INTERVAL_MS = 5000;

/** Holds the state of the proximity rule. Its cooldowns outlast a relaunch beside the door. */
export class ProximityTracker {
  private state = rule.INITIAL_PROXIMITY_STATE;
  private savedCooldowns = this.state.cooldowns;
  private savedAtMs = 0;
  private isRestored = false;
  private scanPausedAtMs: number | null = null;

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
    const isSaveDue = shouldUnlock || Math.abs(atMs - this.savedAtMs) >= SAVE_INTERVAL_MS;
    if (isSaveDue && state.cooldowns !== this.savedCooldowns) {
      this.savedCooldowns = state.cooldowns;
      this.savedAtMs = atMs;
      writeCooldowns(state.cooldowns).catch(this.crashReporter.reportError);
    }
    return shouldUnlock;
  }

  startCooldown(doorId: string): void {
    this.state = rule.startCooldown(this.state, doorId, Date.now());
  }

  recordScanPause(): void {
    this.scanPausedAtMs = Date.now();
  }

  recordScanStart(): void {
    if (this.scanPausedAtMs === null) return;
    this.state = rule.excludeScanPause(this.state, this.scanPausedAtMs, Date.now());
    this.scanPausedAtMs = null;
  }

  resetDoor(doorId: string): void {
    this.state = rule.resetDoor(this.state, doorId);
  }
}
