import {
  CallMediaSession,
  type CallMediaState,
  INITIAL_MEDIA_STATE,
} from '@foyer/api-client/call-media-session';
import type { CallSignal } from '@foyer/contracts/call-signals';
import type { IncomingCall } from '@foyer/contracts/visits';
import { useEffect, useRef, useState } from 'react';
import { v4 as createUuid } from 'uuid';
import { BrowserMedia } from './browser-media';
import type { CallSocket } from './use-active-calls';

export interface CallMediaControls extends Pick<CallMediaState, 'audio' | 'connection'> {
  /** null unless the kiosk's video is live. */
  videoStream: MediaStream | null;
  isMuted: boolean;
  startAudio: () => void;
  toggleMute: () => void;
}

/** Receives the kiosk's video while mounted, for one call. Audio stays off until `startAudio`. */
export function useCallMedia(call: IncomingCall, socket: CallSocket): CallMediaControls {
  const [browserMedia] = useState(() => new BrowserMedia());
  // Each refetch of the call brings a new array, which must not replace the connection.
  const [iceServers] = useState(call.iceServers);
  const [{ audio, connection, streamUrl }, setState] = useState(INITIAL_MEDIA_STATE);
  const [isMuted, setMuted] = useState(false);
  const sessionRef = useRef<CallMediaSession>(null);
  const visitId = call.visit.id;

  useEffect(() => {
    const session = new CallMediaSession({
      callMedia: browserMedia,
      createUuid,
      visitId,
      iceServers,
      sendSignal: (message) => {
        // A buffered signal would arrive after its connection was replaced.
        if (socket.connected) socket.emit('call:signal', message);
      },
      onChange: (changes) => setState((state) => ({ ...state, ...changes })),
      onError: (error) => reportError(error),
    });
    const handleSignal = (message: CallSignal): void => session.receiveSignal(message);
    const handleConnect = (): void => session.restoreConnection();
    sessionRef.current = session;
    socket.on('call:signal', handleSignal).on('connect', handleConnect);
    if (socket.connected) session.openConnection();
    return () => {
      socket.off('call:signal', handleSignal).off('connect', handleConnect);
      session.closeSession();
    };
  }, [browserMedia, socket, visitId, iceServers]);

  return {
    audio,
    connection,
    videoStream: connection === 'connected' && streamUrl ? browserMedia.videoStream : null,
    isMuted,
    startAudio: () => void sessionRef.current?.startAudio(),
    toggleMute: () => {
      browserMedia.setMuted(!isMuted);
      setMuted(!isMuted);
    },
  };
}
