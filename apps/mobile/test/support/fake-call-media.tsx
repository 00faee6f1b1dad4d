import { EventEmitter } from 'node:events';
import { act } from '@testing-library/react-native';
import { View } from 'react-native';

/** Connects with a fake video stream as soon as it has an answer. Its SDP lists its media kinds. */
class FakePeerConnection {
  connectionState = 'new';
  signalingState = 'stable';
  localDescription = null;
  remoteDescription = null;
  mediaKinds = ['video'];
  candidates = [];
  emitter = new EventEmitter();

  constructor(onVideo) {
    this.onVideo = onVideo;
  }

  addEventListener(type, listener) {
    this.emitter.on(type, listener);
  }

  async setLocalDescription() {
    this.localDescription = { sdp: this.mediaKinds.join(' ') };
    this.signalingState = 'have-local-offer';
  }

  async setRemoteDescription(description) {
    this.remoteDescription = description;
    this.signalingState = 'stable';
    this.onVideo('fake-stream');
    this.setConnectionState('connected');
  }

  async addIceCandidate({ candidate }) {
    if (!this.remoteDescription) throw new Error('remoteDescription is null');
    this.candidates.push(candidate);
  }

  close() {
    this.connectionState = 'closed';
  }

  setConnectionState(state) {
    this.connectionState = state;
    this.emitter.emit('connectionstatechange');
  }

  simulateFailure() {
    return act(async () => this.setConnectionState('failed'));
  }
}

export function createFakeCallMedia() {
  const callMedia = {
    peerConnections: [],
    isRinging: false,
    createConnection: (_iceServers, onVideo) => {
      const peerConnection = new FakePeerConnection(onVideo);
      callMedia.peerConnections.push(peerConnection);
      return { peerConnection, addAudio: () => peerConnection.mediaKinds.push('audio') };
    },
    RemoteVideo: () => <View testID="remote-video" />,
    startRinging: () => {
      callMedia.isRinging = true;
    },
    stopRinging: () => {
      callMedia.isRinging = false;
    },
    startAudio: jest.fn(async () => {}),
    stopAudio: jest.fn(),
    setMuted: jest.fn(),
    setSpeakerOn: jest.fn(),
  };
  return callMedia;
}
