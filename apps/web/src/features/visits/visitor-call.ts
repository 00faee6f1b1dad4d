import { hasErrorCode } from '@foyer/api-client/api-error';
import type { ApiClient } from '@foyer/api-client/client';
import type { CallReply } from '@foyer/contracts/call-replies';
import type { KioskSignal } from '@foyer/contracts/call-signals';
import { MAX_CALL_DURATION_MS, RING_TIMEOUT_MS } from '@foyer/contracts/call-timing';
import type { DirectoryUnit } from '@foyer/contracts/kiosks';
import type { KioskCall, PlacedCall } from '@foyer/contracts/visits';
import type { KioskMedia } from '../kiosks/kiosk-media';
import { CallPeers, type PeerSignal } from './call-peers';
import { requestCall, requestHangUp } from './call-requests';

const RESULT_DURATION_MS = 8000;
const NOTICE_DURATION_MS = 12_000;

export type CallPhase = KioskCall['status'] | 'door_open' | 'rate_limited' | 'failed';

export type Callee = DirectoryUnit | 'office';

type CallNotice = CallReply | 'door_failed';

export interface CallView {
  callee: Callee;
  phase: CallPhase;
  /** The callee's latest reply or failed Open door. It stays on screen after the call has ended. */
  notice: CallNotice | null;
}

/** The server ends `calling` and `connected` sooner. Their durations cover a lost event. */
const PHASE_DURATIONS_MS: Record<Exclude<CallPhase, 'door_open'>, number> = {
  calling: 2 * RING_TIMEOUT_MS,
  connected: MAX_CALL_DURATION_MS,
  ended: RESULT_DURATION_MS / 2,
  unavailable: RESULT_DURATION_MS,
  no_answer: RESULT_DURATION_MS,
  rate_limited: RESULT_DURATION_MS,
  failed: RESULT_DURATION_MS,
};

interface VisitorCallOptions {
  callee: Callee;
  api: ApiClient;
  media: KioskMedia;
  sendSignal: (message: KioskSignal) => void;
  /** null returns the kiosk to its start screen. */
  onChange: (view: CallView | null) => void;
}

/** One call at the kiosk, from the visitor's tap until the start screen returns. */
export class VisitorCall {
  private readonly placement: Promise<PlacedCall | null>;
  private readonly peers: CallPeers;
  private phase: CallPhase | null = null;
  private notice: CallNotice | null = null;
  private openDurationMs = 0;
  private phaseTimer: ReturnType<typeof setTimeout> | undefined;
  private isEnded = false;

  constructor(private readonly options: VisitorCallOptions) {
    this.peers = new CallPeers(options.media, options.sendSignal);
    options.media.isInUse = true;
    this.setPhase('calling');
    this.placement = this.placeCall();
  }

  async applyUpdate({ visitId, status, answeringPeerId }: KioskCall): Promise<void> {
    if (status === 'calling' || !(await this.findOpenCall(visitId))) return;
    if (status === 'connected') this.peers.keepOnlyPeer(answeringPeerId);
    else this.endMedia();
    // A resident often hangs up right after opening, while the door is still unlocked.
    if (this.phase !== 'door_open') this.setPhase(status);
  }

  async receiveSignal(message: PeerSignal): Promise<void> {
    const call = await this.findOpenCall(message.visitId);
    if (call) this.peers.receiveSignal(message, call.iceServers);
  }

  async removePeers({ visitId, peerIds }: { visitId: string; peerIds: string[] }): Promise<void> {
    if (await this.findOpenCall(visitId)) this.peers.removePeers(peerIds);
  }

  async showOpenDoor(visitId: string, openDurationMs: number): Promise<void> {
    if ((await this.placement)?.visitId !== visitId || this.phase === null) return;
    this.notice = null;
    this.openDurationMs = openDurationMs;
    this.setPhase('door_open');
  }

  async showNotice(visitId: string, notice: CallNotice): Promise<void> {
    if ((await this.placement)?.visitId !== visitId || this.phase === null) return;
    this.notice = notice;
    this.setPhase(this.phase);
  }

  /** Returns to the start screen, and hangs up if the call is still open. */
  closeCall(): void {
    if (!this.isEnded) {
      void this.placement.then((call) => call && requestHangUp(this.options.api, call.visitId));
      this.endMedia();
    }
    this.setPhase(null);
  }

  private async placeCall(): Promise<PlacedCall | null> {
    const { api, media, callee } = this.options;
    try {
      return await requestCall(api, callee === 'office' ? null : callee.id, media.takePhoto());
    } catch (error) {
      if (this.isEnded) return null;
      this.endMedia();
      this.setPhase(hasErrorCode(error, 'rate_limited') ? 'rate_limited' : 'failed');
      return null;
    }
  }

  /** A socket event can arrive before the response that names its visit, so each one waits here. */
  private async findOpenCall(visitId: string): Promise<PlacedCall | null> {
    const call = await this.placement;
    return call?.visitId === visitId && !this.isEnded ? call : null;
  }

  private endMedia(): void {
    this.isEnded = true;
    this.peers.closeConnections();
    this.options.media.isInUse = false;
  }

  private setPhase(phase: CallPhase | null): void {
    this.phase = phase;
    this.options.onChange(phase && { callee: this.options.callee, phase, notice: this.notice });
    clearTimeout(this.phaseTimer);
    if (phase) this.phaseTimer = setTimeout(() => this.finishPhase(), this.getDurationMs(phase));
  }

  private getDurationMs(phase: CallPhase): number {
    if (phase === 'door_open') return this.openDurationMs;
    return phase === 'ended' && this.notice ? NOTICE_DURATION_MS : PHASE_DURATIONS_MS[phase];
  }

  private finishPhase(): void {
    const shouldResumeCall =
      this.phase === 'door_open' && (this.peers.hasRemoteAudio || this.notice);
    if (shouldResumeCall) this.setPhase(this.isEnded ? 'ended' : 'connected');
    else this.closeCall();
  }
}
