import { MEMBERSHIPS_QUERY_KEY } from '@foyer/api-client/memberships';
import { createSocketConnection } from '@foyer/api-client/socket';
import type { ServerToUserEvents } from '@foyer/contracts/user-socket';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

/** Applies a change of role, a removal or a sign-out to the open page at once. */
export function usePortalSocket(): void {
  const queryClient = useQueryClient();
  useEffect(() => {
    // If the session has ended, this request's 401 shows the sign-in screen.
    function refetchMemberships(): void {
      void queryClient.invalidateQueries({ queryKey: MEMBERSHIPS_QUERY_KEY });
    }

    const { socket, connect, disconnect } = createSocketConnection<ServerToUserEvents, object>({
      origin: '',
      onUnauthenticated: refetchMemberships,
    });
    socket.on('memberships:update', refetchMemberships);
    // The API closes a removed member's sockets, which then connect again.
    socket.on('connect', refetchMemberships);
    connect();
    return disconnect;
  }, [queryClient]);
}
