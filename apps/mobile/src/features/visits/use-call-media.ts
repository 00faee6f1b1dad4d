import {
  CallMediaSession,
  type CallMediaState,
  INITIAL_MEDIA_STATE,
} from '@foyer/api-client/call-media-session';
import type { IncomingCall } from '@foyer/contracts/visits';
import { randomUUID } from 'expo-crypto';
import { useEffect, useRef, useState } from 'react';
import { useAdapters } from '../../adapters/adapters';
import { useSocket, useSocketEvent } from '../../api/socket';
import { setBackgroundTask } from '../../background-tasks';

/** Receives the kiosk's video while mounted. Audio stays off until `startAudio`. */
export function useCallMedia({ visit, iceServers }: IncomingCall): {
  media: CallMediaState;
  startAudio: () => void;
} {
  const adapters = useAdapters();
  const { callMedia, crashReporter } = adapters;
  const socket = useSocket();
  const [media, setMedia] = useState(INITIAL_MEDIA_STATE);
  const sessionRef = useRef<CallMediaSession>(null);

  useEffect(() => {
    const session = new CallMediaSession({
      callMedia,
      createUuid: randomUUID,
      visitId: visit.id,
      iceServers,
      sendSignal: (message) => {
        // A buffered signal would arrive after its connection was replaced.
        if (socket.connected) socket.emit('call:signal', message);
      },
      onChange: (changes) => setMedia((state) => ({ ...state, ...changes })),
      onError: (cause) =>
        crashReporter.reportError(new Error('WebRTC negotiation failed', { cause })),
    });
    sessionRef.current = session;
    session.openConnection();
    return () => session.closeSession();
  }, [callMedia, crashReporter, socket, visit.id, iceServers]);

  useEffect(() => {
    if (media.audio !== 'on') return;
    void setBackgroundTask(adapters, 'call', ['microphone']);
    return () => void setBackgroundTask(adapters, 'call', []);
  }, [adapters, media.audio]);

  useSocketEvent('call:signal', (message) => sessionRef.current?.receiveSignal(message));
  useSocketEvent('connect', () => sessionRef.current?.restoreConnection());

  return { media, startAudio: () => void sessionRef.current?.startAudio() };
}
