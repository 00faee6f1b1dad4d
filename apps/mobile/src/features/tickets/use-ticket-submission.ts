import { useCreateTicket } from '@foyer/api-client/tickets';
import type { CreateTicketInput, Ticket } from '@foyer/contracts/tickets';
import { hasFieldValues } from '../../api/has-field-values';
import { useIdempotentRequest } from '../../api/use-idempotent-request';
import { removeSignature } from '../photos/signed-path';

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
