import type { MediaConnection, ParticipantMedia } from '@foyer/api-client/call-media-session';
import type { IceServer } from '@foyer/contracts/visits';

/** One call's WebRTC and audio in a browser. */
export class BrowserMedia implements ParticipantMedia {
  /** The stream whose id was last passed to onVideo. */
  videoStream: MediaStream | null = null;
  private microphoneTrack: MediaStreamTrack | undefined;
  private readonly speaker = Object.assign(new Audio(), { autoplay: true });

  createConnection(iceServers: IceServer[], onVideo: (streamId: string) => void): MediaConnection {
    const peerConnection = new RTCPeerConnection({ iceServers, bundlePolicy: 'max-bundle' });
    peerConnection.addTransceiver('video', { direction: 'recvonly' });
    peerConnection.addEventListener('track', ({ track }) => {
      const stream = new MediaStream([track]);
      if (track.kind === 'audio') {
        this.speaker.srcObject = stream;
      } else {
        this.videoStream = stream;
        onVideo(stream.id);
      }
    });
    return {
      peerConnection,
      addAudio: () => {
        if (this.microphoneTrack) peerConnection.addTrack(this.microphoneTrack);
        else peerConnection.addTransceiver('audio', { direction: 'recvonly' });
      },
    };
  }

  async startAudio(): Promise<void> {
    const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
    [this.microphoneTrack] = stream.getAudioTracks();
  }

  stopAudio(): void {
    this.microphoneTrack?.stop();
    this.microphoneTrack = undefined;
    this.speaker.srcObject = null;
  }

  setMuted(isMuted: boolean): void {
    if (this.microphoneTrack) this.microphoneTrack.enabled = !isMuted;
  }
}
