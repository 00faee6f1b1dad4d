import { hasFieldValues } from '@foyer/api-client/has-field-values';
import { removeSignature } from '@foyer/api-client/signed-path';
import { useCreateTicket } from '@foyer/api-client/tickets';
import type { CreateTicketInput, Ticket } from '@foyer/contracts/tickets';
import { useIdempotentRequest } from '../../api/use-idempotent-request';

function matchesInput(ticket: Ticket, { photoUrls, ...fields }: CreateTicketInput): boolean {
  return (
    hasFieldValues(ticket, fields) &&
    ticket.photoUrls.map(removeSignature).join() === photoUrls.map(removeSignature).join()
  );
}

export function useTicketSubmission(
  communityId: string,
): (input: CreateTicketInput) => Promise<Ticket> {
  const createTicket = useCreateTicket(communityId);
  return useIdempotentRequest({ sendRequest: createTicket.mutateAsync, matchesInput });
}
