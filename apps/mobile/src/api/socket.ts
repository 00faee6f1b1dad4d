import type { ServerToUserEvents } from '@foyer/contracts/user-socket';
import { createContext, use, useEffect, useEffectEvent } from 'react';
import type { UserSocketConnection } from '../adapters/api-transport';

type UserSocket = UserSocketConnection['socket'];
type SocketEvents = ServerToUserEvents & { connect: () => void };

/** Socket.IO's listener type does not resolve for a generic event name. */
interface SocketEmitter {
  on(event: keyof SocketEvents, listener: (...payload: never) => void): void;
  off(event: keyof SocketEvents, listener: (...payload: never) => void): void;
}

export const SocketContext = createContext<UserSocket | null>(null);

/** The session's socket. It buffers emits while disconnected, so check `connected` first. */
export function useSocket(): UserSocket {
  const socket = use(SocketContext);
  if (!socket) throw new Error('useSocket requires an ApiProvider ancestor');
  return socket;
}

/** Subscribes while the component is mounted. `listener` needs no memoization. */
export function useSocketEvent<Event extends keyof SocketEvents>(
  event: Event,
  listener: SocketEvents[Event],
): void {
  const socket: SocketEmitter = useSocket();
  const handleEvent = useEffectEvent(listener);

  useEffect(() => {
    socket.on(event, handleEvent);
    return () => {
      socket.off(event, handleEvent);
    };
  }, [socket, event]);
}
