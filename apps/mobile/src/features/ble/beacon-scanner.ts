import { type Beacon, decodeBeacon } from '@foyer/ble-protocol/advertisement';
import pLimit from 'p-limit';
import { Platform } from 'react-native';
import type { BleCentral, BleScanMode, ScanResult } from '../../adapters/ble-central';

/** Android lowers the duty cycle of a scan that has run for long. */
const RESTART_INTERVAL_MS = 4 * 60_000;
/** Android refuses a sixth scan start within 30 s, which these delays stay clear of. */
const LOW_LATENCY_DURATION_MS = 20_000;
const STOP_DELAY_MS = 10_000;
const RETRY_DELAY_MS = 10_000;

export interface BeaconReading {
  beacon: Beacon;
  deviceId: string;
  rssi: number;
}

type ReadingListener = (reading: BeaconReading) => void;

/** Shares the phone's one scan between auto-unlock and taps. */
export class BeaconScanner {
  private readonly serviceUuidsByListener = new Map<ReadingListener, string[]>();
  private scannedServiceUuids: string[] = [];
  private readonly enqueueScanChange = pLimit(1);
  private timer: ReturnType<typeof setTimeout> | undefined;
  private scanMode: BleScanMode = 'lowPower';
  private lowLatencyEndsAtMs = 0;

  constructor(private readonly central: BleCentral) {}

  /** Adding a listener again replaces its `serviceUuids`. */
  addListener(listener: ReadingListener, serviceUuids: string[]): void {
    this.serviceUuidsByListener.set(listener, serviceUuids);
    const hasNewUuid = serviceUuids.some((uuid) => !this.scannedServiceUuids.includes(uuid));
    if (hasNewUuid || this.scanMode !== this.getRequiredMode()) this.restartScan();
  }

  /** Scans without pauses for a while. A low-power scan pauses for longer than a tap or a dwell. */
  requestLowLatency(): void {
    if (Platform.OS !== 'android') return;
    this.lowLatencyEndsAtMs = Date.now() + LOW_LATENCY_DURATION_MS;
    if (this.scannedServiceUuids.length === 0) return;
    if (this.scanMode === 'lowPower') this.restartScan();
    else this.scheduleRestart(LOW_LATENCY_DURATION_MS);
  }

  removeListener(listener: ReadingListener): void {
    const wasRemoved = this.serviceUuidsByListener.delete(listener);
    if (wasRemoved && this.serviceUuidsByListener.size === 0) this.scheduleRestart(STOP_DELAY_MS);
  }

  /** Without listeners, it only stops the scan. */
  restartScan(): void {
    const serviceUuids = [...new Set([...this.serviceUuidsByListener.values()].flat())];
    this.scannedServiceUuids = serviceUuids;
    this.scanMode = this.getRequiredMode();
    clearTimeout(this.timer);
    const delayMs = this.scanMode === 'lowPower' ? RESTART_INTERVAL_MS : LOW_LATENCY_DURATION_MS;
    if (serviceUuids.length > 0) this.scheduleRestart(delayMs);
    void this.enqueueScanChange(() => this.replaceScan(serviceUuids).catch(this.handleScanFailure));
  }

  closeScanner(): void {
    this.serviceUuidsByListener.clear();
    clearTimeout(this.timer);
    if (this.scannedServiceUuids.length > 0) this.restartScan();
  }

  private getRequiredMode(): BleScanMode {
    return Date.now() < this.lowLatencyEndsAtMs ? 'lowLatency' : 'lowPower';
  }

  private async replaceScan(serviceUuids: string[]): Promise<void> {
    await this.central.stopScan();
    if (serviceUuids.length === 0) return;
    const listener = { onResult: this.handleScanResult, onError: this.handleScanFailure };
    await this.central.startScan(serviceUuids, listener, this.scanMode);
  }

  private scheduleRestart(delayMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => this.restartScan(), delayMs);
  }

  private readonly handleScanResult = (result: ScanResult): void => {
    const beacon = decodeBeacon(result);
    if (!beacon) return;
    const reading = { beacon, deviceId: result.deviceId, rssi: result.rssi };
    for (const listener of this.serviceUuidsByListener.keys()) listener(reading);
  };

  private readonly handleScanFailure = (): void => {
    this.scannedServiceUuids = [];
    if (this.serviceUuidsByListener.size > 0) this.scheduleRestart(RETRY_DELAY_MS);
  };
}
