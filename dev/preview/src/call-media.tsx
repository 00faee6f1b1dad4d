import type { CallMedia } from '@foyer/mobile/src/adapters/call-media';
import { type CSSProperties, type ReactElement, useEffect, useRef } from 'react';

const RING_INTERVAL_MS = 2000;
const VIDEO_STYLE: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'contain',
};

const remoteAudio = new Audio();
remoteAudio.autoplay = true;
let remoteVideoStream: MediaStream | null = null;
let microphoneStream: MediaStream | undefined;
let ringTimer: ReturnType<typeof setInterval> | undefined;
let audioContext: AudioContext | undefined;

function playRingTone(): void {
  audioContext ??= new AudioContext();
  const oscillator = new OscillatorNode(audioContext, { frequency: 660 });
  oscillator.connect(new GainNode(audioContext, { gain: 0.05 })).connect(audioContext.destination);
  oscillator.start();
  oscillator.stop(audioContext.currentTime + 0.4);
}

function RemoteVideo({ streamUrl }: { streamUrl: string }): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null);
  useEffect(() => {
    if (videoRef.current && remoteVideoStream?.id === streamUrl)
      videoRef.current.srcObject = remoteVideoStream;
  }, [streamUrl]);
  return <video ref={videoRef} autoPlay muted playsInline style={VIDEO_STYLE} />;
}

/** The browser's own WebRTC, so that the preview is the far end of a real call. */
export const browserCallMedia: CallMedia = {
  createConnection: (iceServers, onVideo) => {
    const peerConnection = new RTCPeerConnection({ iceServers, bundlePolicy: 'max-bundle' });
    peerConnection.addTransceiver('video', { direction: 'recvonly' });
    peerConnection.addEventListener('track', ({ track }) => {
      const stream = new MediaStream([track]);
      if (track.kind === 'audio') {
        remoteAudio.srcObject = stream;
      } else {
        remoteVideoStream = stream;
        onVideo(stream.id);
      }
    });
    return {
      peerConnection,
      addAudio: () => {
        const track = microphoneStream?.getAudioTracks()[0];
        if (track) peerConnection.addTrack(track);
        else peerConnection.addTransceiver('audio', { direction: 'recvonly' });
      },
    };
  },
  RemoteVideo,
  startRinging: () => {
    playRingTone();
    ringTimer = setInterval(playRingTone, RING_INTERVAL_MS);
  },
  stopRinging: () => clearInterval(ringTimer),
  startAudio: async () => {
    microphoneStream = await navigator.mediaDevices.getUserMedia({ audio: true });
  },
  stopAudio: () => {
    for (const track of microphoneStream?.getTracks() ?? []) track.stop();
    microphoneStream = undefined;
    remoteAudio.srcObject = null;
    remoteAudio.volume = 1;
  },
  setMuted: (isMuted) => {
    for (const track of microphoneStream?.getTracks() ?? []) track.enabled = !isMuted;
  },
  // A browser has no earpiece.
  setSpeakerOn: (isSpeakerOn) => {
    remoteAudio.volume = isSpeakerOn ? 1 : 0.3;
  },
};
