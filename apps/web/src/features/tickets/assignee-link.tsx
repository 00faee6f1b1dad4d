import type { Ticket } from '@foyer/contracts/tickets';
import type { ReactNode } from 'react';
import { PersonLink } from '../portal/portal-link';

export function AssigneeLink({ ticket }: { ticket: Ticket }): ReactNode {
  const { assigneeMembershipId: id, assigneeName: name } = ticket;
  return id && name && <PersonLink id={id} name={name} />;
}
