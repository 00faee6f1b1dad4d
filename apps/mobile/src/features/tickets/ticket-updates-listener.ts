import { invalidateTicket } from '@foyer/api-client/tickets';
import { useQueryClient } from '@tanstack/react-query';
import { useSocketEvent } from '../../api/socket';

export function TicketUpdatesListener(): null {
  const queryClient = useQueryClient();
  useSocketEvent('ticket:update', (update) => void invalidateTicket(queryClient, update));
  return null;
}
