import { useCreateTicket } from '@foyer/api-client/tickets';
import type { CreateTicketInput, Ticket } from '@foyer/contracts/tickets';
import { useIdempotentRequest } from '../../api/use-idempotent-request';
import { removeSignature } from '../photos/signed-path';

function matchesInput(ticket: Ticket, input: CreateTicketInput): boolean {
  return (
    ticket.category === input.category &&
    ticket.description === input.description &&
    ticket.permissionToEnter === input.permissionToEnter &&
    ticket.photoUrls.map(removeSignature).join() === input.photoUrls.map(removeSignature).join()
  );
}

export function useTicketSubmission(
  communityId: string,
): (input: CreateTicketInput) => Promise<Ticket> {
  const createTicket = useCreateTicket(communityId);
  return useIdempotentRequest({ sendRequest: createTicket.mutateAsync, matchesInput });
}
