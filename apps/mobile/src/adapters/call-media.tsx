import type { MediaConnection, ParticipantMedia } from '@foyer/api-client/call-media-session';
import { RING_TIMEOUT_MS } from '@foyer/contracts/call-timing';
import type { IceServer } from '@foyer/contracts/visits';
import type { ComponentType, ReactElement } from 'react';
import { PermissionsAndroid, Platform, StyleSheet } from 'react-native';
import InCallManager from 'react-native-incall-manager';
import { type MediaStream, mediaDevices, RTCPeerConnection, RTCView } from 'react-native-webrtc';
import { ANDROID_12_API_LEVEL } from './ble-central';

export interface CallMedia extends ParticipantMedia {
  /** Fits the whole frame of the stream that onVideo reported into its parent. */
  RemoteVideo: ComponentType<{ streamUrl: string }>;
  startRinging(): void;
  stopRinging(): void;
  setSpeakerOn(isSpeakerOn: boolean): void;
}

const RING_SECONDS = RING_TIMEOUT_MS / 1000;
// The library does not repeat a pattern on iOS, so this one spans the whole ring.
const VIBRATION_PATTERN_MS = [0, ...Array.from({ length: RING_SECONDS }, () => 1000)];

let microphoneStream: MediaStream | undefined;

function createConnection(
  iceServers: IceServer[],
  onVideo: (streamUrl: string) => void,
): MediaConnection {
  const peerConnection = new RTCPeerConnection({ iceServers, bundlePolicy: 'max-bundle' });
  // Even a receive-only audio transceiver would turn on the iOS microphone.
  peerConnection.addTransceiver('video', { direction: 'recvonly' });
  peerConnection.addEventListener('track', ({ track, streams: [stream] }) => {
    if (track?.kind === 'video' && stream) onVideo(stream.toURL());
  });
  return {
    peerConnection,
    addAudio: () => {
      const track = microphoneStream?.getAudioTracks()[0];
      if (microphoneStream && track) peerConnection.addTrack(track, microphoneStream);
      else peerConnection.addTransceiver('audio', { direction: 'recvonly' });
    },
  };
}

/** Without it, InCallManager.start ignores a Bluetooth headset. */
async function requestHeadsetPermission(): Promise<void> {
  if (Platform.OS !== 'android' || Platform.Version < ANDROID_12_API_LEVEL) return;
  await PermissionsAndroid.request('android.permission.BLUETOOTH_CONNECT');
}

function RemoteVideo({ streamUrl }: { streamUrl: string }): ReactElement {
  return <RTCView streamURL={streamUrl} objectFit="contain" style={StyleSheet.absoluteFill} />;
}

export const nativeCallMedia: CallMedia = {
  createConnection,
  RemoteVideo,
  startRinging: () =>
    InCallManager.startRingtone('_DEFAULT_', VIBRATION_PATTERN_MS, 'default', RING_SECONDS),
  stopRinging: () => InCallManager.stopRingtone(),
  startAudio: async () => {
    await requestHeadsetPermission();
    // "video" routes to the speaker, since the resident is looking at the screen.
    InCallManager.start({ media: 'video' });
    microphoneStream = await mediaDevices.getUserMedia({ audio: true });
  },
  stopAudio: () => {
    microphoneStream?.release();
    microphoneStream = undefined;
    InCallManager.stop();
  },
  setMuted: (isMuted) => {
    for (const track of microphoneStream?.getAudioTracks() ?? []) track.enabled = !isMuted;
  },
  setSpeakerOn: (isSpeakerOn) => InCallManager.setForceSpeakerphoneOn(isSpeakerOn),
};
