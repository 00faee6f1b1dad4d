import type { CallSignal } from '@foyer/contracts/call-signals';
import type { IceServer } from '@foyer/contracts/visits';
import { type PeerConnection, PeerLink } from './peer-link';

const CONNECTION_CHECK_INTERVAL_MS = 8000;

export interface MediaConnection {
  peerConnection: PeerConnection;
  /** Adds audio to the next offer: two-way if the microphone is open, otherwise receive-only. */
  addAudio(): void;
}

/** A phone's or a browser's WebRTC and call audio. It offers no access to the camera. */
export interface ParticipantMedia {
  /** The connection only receives video until addAudio is called. */
  createConnection(iceServers: IceServer[], onVideo: (streamUrl: string) => void): MediaConnection;
  /** Starts call audio and opens the microphone. Rejects when only the microphone fails. */
  startAudio(): Promise<void>;
  stopAudio(): void;
  setMuted(isMuted: boolean): void;
}

export interface CallMediaState {
  connection: 'connecting' | 'connected' | 'failed';
  /** null until video is negotiated, and when the kiosk has no camera. */
  streamUrl: string | null;
  audio: 'off' | 'starting' | 'on' | 'receive_only';
}

export const INITIAL_MEDIA_STATE: CallMediaState = {
  connection: 'connecting',
  streamUrl: null,
  audio: 'off',
};

interface CallMediaSessionOptions {
  callMedia: ParticipantMedia;
  createUuid: () => string;
  visitId: string;
  iceServers: IceServer[];
  sendSignal: (message: CallSignal) => void;
  onChange: (changes: Partial<CallMediaState>) => void;
  onError: (error: unknown) => void;
}

/** One call's media. It replaces a connection that fails, for as long as the call lasts. */
export class CallMediaSession {
  private currentPeer?: { connectionId: string; connection: MediaConnection; link: PeerLink };
  private checkTimer: ReturnType<typeof setInterval> | undefined;
  private audio: CallMediaState['audio'] = 'off';
  private isClosed = false;

  constructor(private readonly options: CallMediaSessionOptions) {}

  openConnection(): void {
    const { callMedia, visitId, iceServers, sendSignal, onChange, onError } = this.options;
    this.currentPeer?.link.closeConnection();
    onChange({ streamUrl: null });

    const connectionId = this.options.createUuid();
    const connection = callMedia.createConnection(iceServers, (streamUrl) =>
      onChange({ streamUrl }),
    );
    const { peerConnection } = connection;
    peerConnection.addEventListener('connectionstatechange', () => {
      const state = peerConnection.connectionState;
      if (state === 'connected') onChange({ connection: 'connected' });
      // A frozen frame must not pass for live video.
      if (state === 'disconnected' || state === 'failed') onChange({ connection: 'failed' });
    });
    const link = new PeerLink(peerConnection, {
      sendSignal: (signal) => sendSignal({ visitId, connectionId, signal }),
      onError,
    });
    this.currentPeer = { connectionId, connection, link };
    this.sendOffer();
  }

  /** Call it after a socket reconnect, because signals sent in between were lost. */
  restoreConnection(): void {
    if (!this.currentPeer?.link.isEstablished) this.openConnection();
  }

  receiveSignal({ connectionId, signal }: CallSignal): void {
    if (connectionId === this.currentPeer?.connectionId)
      this.currentPeer.link.receiveSignal(signal);
  }

  /** Call it only after Accept has won the call. */
  async startAudio(): Promise<void> {
    if (this.isClosed || this.audio !== 'off') return;
    const { callMedia } = this.options;
    this.setAudio('starting');
    try {
      await callMedia.startAudio();
      this.setAudio('on');
    } catch {
      this.setAudio('receive_only');
    }

    // The call may have ended while the permission prompt was open.
    if (this.isClosed) callMedia.stopAudio();
    else if (this.currentPeer?.link.isEstablished) this.sendOffer();
    else this.openConnection();
  }

  closeSession(): void {
    this.isClosed = true;
    clearInterval(this.checkTimer);
    this.currentPeer?.link.closeConnection();
    if (this.audio !== 'off') this.options.callMedia.stopAudio();
  }

  private setAudio(audio: CallMediaState['audio']): void {
    this.audio = audio;
    this.options.onChange({ audio });
  }

  private sendOffer(): void {
    if (this.audio === 'on' || this.audio === 'receive_only')
      this.currentPeer?.connection.addAudio();
    this.currentPeer?.link.sendOffer();
    clearInterval(this.checkTimer);
    this.checkTimer = setInterval(() => this.checkConnection(), CONNECTION_CHECK_INTERVAL_MS);
  }

  private checkConnection(): void {
    if (this.currentPeer?.link.isEstablished) return;
    this.options.onChange({ connection: 'failed' });
    this.openConnection();
  }
}
