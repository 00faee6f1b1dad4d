import { MEMBERSHIPS_QUERY_KEY, useRefetchOnAccessChange } from '@foyer/api-client/memberships';
import { getNoticeKeyPrefix } from '@foyer/api-client/notices';
import { createSocketConnection } from '@foyer/api-client/socket';
import { getTicketQueryKeys } from '@foyer/api-client/tickets';
import { getVideosQueryKey } from '@foyer/api-client/videos';
import type { UserToServerCallEvents } from '@foyer/contracts/call-sockets';
import type { ServerToUserEvents } from '@foyer/contracts/user-socket';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import type { CallSocket } from '../calls/use-active-calls';
import { showPinAlertToast } from '../entry-photos/pin-alert-toast';

/** Applies a change of role, a removal or a sign-out to the open page at once. */
export function usePortalSocket(): CallSocket | undefined {
  const queryClient = useQueryClient();
  const [currentSocket, setCurrentSocket] = useState<CallSocket>();
  useRefetchOnAccessChange();
  useEffect(() => {
    // If the session has ended, this request's 401 shows the sign-in screen.
    function refetchMemberships(): void {
      void queryClient.invalidateQueries({ queryKey: MEMBERSHIPS_QUERY_KEY });
    }

    const { socket, connect, disconnect } = createSocketConnection<
      ServerToUserEvents,
      UserToServerCallEvents
    >({
      origin: '',
      onUnauthenticated: refetchMemberships,
    });
    socket.on('memberships:update', refetchMemberships);
    socket.on('pins:alert', showPinAlertToast);
    // The API closes a removed member's sockets, which then connect again.
    socket.on('connect', refetchMemberships);
    socket.on('notices:update', ({ communityId }) =>
      queryClient.invalidateQueries({ queryKey: getNoticeKeyPrefix(communityId) }),
    );
    socket.on('videos:update', ({ communityId }) =>
      queryClient.invalidateQueries({ queryKey: getVideosQueryKey(communityId) }),
    );
    socket.on('ticket:update', ({ communityId, ticketId }) => {
      for (const queryKey of getTicketQueryKeys(communityId, ticketId)) {
        void queryClient.invalidateQueries({ queryKey });
      }
    });
    setCurrentSocket(socket);
    connect();
    return disconnect;
  }, [queryClient]);
  return currentSocket;
}
