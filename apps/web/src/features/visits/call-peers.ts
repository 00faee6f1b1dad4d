import { PeerLink } from '@foyer/api-client/peer-link';
import type { KioskSignal } from '@foyer/contracts/call-signals';
import type { IceServer } from '@foyer/contracts/visits';
import type { KioskMedia } from '../kiosks/kiosk-media';

export type PeerSignal = KioskSignal & { isAnsweringPeer: boolean };

interface Peer {
  connectionId: string;
  connection: RTCPeerConnection;
  link: PeerLink;
  isAnswering: boolean;
}

/** One connection per ringing device. All get video, and only the one that answered gets audio. */
export class CallPeers {
  private readonly peerById = new Map<string, Peer>();
  private readonly speaker = Object.assign(new Audio(), { autoplay: true });

  constructor(
    private readonly media: KioskMedia,
    private readonly sendSignal: (message: KioskSignal) => void,
  ) {}

  get hasRemoteAudio(): boolean {
    return this.speaker.srcObject !== null;
  }

  receiveSignal(message: PeerSignal, iceServers: IceServer[]): void {
    const knownPeer = this.peerById.get(message.peerId);
    const peer =
      knownPeer?.connectionId === message.connectionId
        ? knownPeer
        : this.replacePeer(message, iceServers);
    if (message.isAnsweringPeer && !peer.isAnswering) {
      peer.isAnswering = true;
      const { stream } = this.media;
      for (const track of stream.getAudioTracks()) peer.connection.addTrack(track, stream);
    }
    peer.link.receiveSignal(message.signal);
  }

  removePeers(peerIds: string[]): void {
    for (const peerId of peerIds) {
      this.peerById.get(peerId)?.link.closeConnection();
      this.peerById.delete(peerId);
    }
  }

  keepOnlyPeer(keptPeerId: string | null): void {
    this.removePeers([...this.peerById.keys()].filter((peerId) => peerId !== keptPeerId));
  }

  closeConnections(): void {
    this.removePeers([...this.peerById.keys()]);
    // A playing element keeps its audio output open, and a kiosk creates one for every call.
    this.speaker.srcObject = null;
  }

  private replacePeer(
    { visitId, peerId, connectionId }: KioskSignal,
    iceServers: IceServer[],
  ): Peer {
    this.removePeers([peerId]);
    const connection = new RTCPeerConnection({ iceServers, bundlePolicy: 'max-bundle' });
    const link = new PeerLink(connection, {
      sendSignal: (signal) => this.sendSignal({ visitId, peerId, connectionId, signal }),
      // The phone notices the failed connection and offers a new one.
      onError: (error) => reportError(error),
    });
    const peer: Peer = { connectionId, connection, link, isAnswering: false };

    const { stream } = this.media;
    for (const track of stream.getVideoTracks()) connection.addTrack(track, stream);
    connection.addEventListener('track', ({ track }) => {
      if (track.kind === 'audio' && peer.isAnswering)
        this.speaker.srcObject = new MediaStream([track]);
    });
    this.peerById.set(peerId, peer);
    return peer;
  }
}
