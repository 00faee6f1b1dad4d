import type { Signal } from '@foyer/contracts/call-signals';
import pLimit from 'p-limit';

interface IceCandidate {
  candidate: string;
  sdpMid?: string | null;
  sdpMLineIndex?: number | null;
}

/** The part of RTCPeerConnection that browsers and react-native-webrtc have in common. */
export interface PeerConnection {
  readonly connectionState: string;
  readonly signalingState: string;
  readonly localDescription: { sdp: string } | null;
  readonly remoteDescription: object | null;
  setLocalDescription(): Promise<void>;
  setRemoteDescription(description: { type: 'offer' | 'answer'; sdp: string }): Promise<void>;
  addIceCandidate(candidate: IceCandidate): Promise<void>;
  addEventListener(
    type: 'icecandidate',
    listener: (event: { candidate: IceCandidate | null }) => void,
  ): void;
  addEventListener(type: 'connectionstatechange', listener: () => void): void;
  close(): void;
}

interface PeerLinkHandlers {
  sendSignal: (signal: Signal) => void;
  onError: (error: unknown) => void;
}

/**
 * Negotiates one peer connection, on the kiosk or the phone. Only the phone sends offers, so two
 * offers never collide.
 */
export class PeerLink {
  private readonly pendingCandidates: IceCandidate[] = [];
  private readonly enqueueOperation = pLimit(1);
  private isClosed = false;

  constructor(
    private readonly connection: PeerConnection,
    private readonly handlers: PeerLinkHandlers,
  ) {
    connection.addEventListener('icecandidate', (event) => {
      if (!event.candidate?.candidate) return;
      const { candidate, sdpMid = null, sdpMLineIndex = null } = event.candidate;
      this.sendSignal({ type: 'candidate', candidate, sdpMid, sdpMLineIndex });
    });
  }

  /** Whether media can flow and no offer is waiting for its answer. */
  get isEstablished(): boolean {
    const { connectionState, signalingState } = this.connection;
    return connectionState === 'connected' && signalingState === 'stable';
  }

  sendOffer(): void {
    this.scheduleOperation(() => this.sendDescription('offer'));
  }

  receiveSignal(signal: Signal): void {
    this.scheduleOperation(() => this.applySignal(signal));
  }

  closeConnection(): void {
    this.isClosed = true;
    this.connection.close();
  }

  private async applySignal(signal: Signal): Promise<void> {
    if (signal.type === 'candidate') this.pendingCandidates.push(signal);
    else await this.connection.setRemoteDescription(signal);
    if (signal.type === 'offer') await this.sendDescription('answer');

    // A candidate can overtake its description, and cannot be added before it.
    if (!this.connection.remoteDescription) return;
    for (const candidate of this.pendingCandidates.splice(0)) {
      // One unusable candidate must not discard the others.
      await this.connection.addIceCandidate(candidate).catch((error) => this.reportError(error));
    }
  }

  private async sendDescription(type: 'offer' | 'answer'): Promise<void> {
    await this.connection.setLocalDescription();
    const description = this.connection.localDescription;
    if (description) this.sendSignal({ type, sdp: description.sdp });
  }

  private sendSignal(signal: Signal): void {
    if (!this.isClosed) this.handlers.sendSignal(signal);
  }

  private reportError(error: unknown): void {
    if (!this.isClosed) this.handlers.onError(error);
  }

  private scheduleOperation(operation: () => Promise<void>): void {
    this.enqueueOperation(() => (this.isClosed ? undefined : operation())).catch((error) =>
      this.reportError(error),
    );
  }
}
