import type { CodedMessage } from '@foyer/contracts/messages';
import { formatCommonAreaName } from '@foyer/contracts/ticket-labels';
import type { TicketState } from '@foyer/contracts/ticket-states';
import { createUnitNameMessage } from '@foyer/contracts/unit-name';
import type { TicketViewRow } from './tickets.repository';

export const CREATOR_TITLE_BY_STATE: Record<TicketState, CodedMessage> = {
  submitted: /* i18n */ { id: 'own_ticket.submitted', message: 'Your request was submitted' },
  assigned: /* i18n */ { id: 'own_ticket.assigned', message: 'Your request was assigned' },
  in_progress: /* i18n */ { id: 'own_ticket.in_progress', message: 'Your request is in progress' },
  resolved: /* i18n */ { id: 'own_ticket.resolved', message: 'Your request was resolved' },
  closed: /* i18n */ { id: 'own_ticket.closed', message: 'Your request was closed' },
  cancelled: /* i18n */ { id: 'own_ticket.cancelled', message: 'Your request was cancelled' },
};

export const CREATOR_COMMENT_TITLE: CodedMessage = /* i18n */ {
  id: 'own_ticket.comment',
  message: 'New comment on your request',
};

const STAFF_TITLE_BY_EVENT = {
  filed_by_staff: /* i18n */ {
    id: 'staff_ticket.filed_by_staff',
    message: 'New request for {location}',
  },
  filed_by_resident: /* i18n */ {
    id: 'staff_ticket.filed_by_resident',
    message: 'New request from {location}',
  },
  withdrawn: /* i18n */ { id: 'staff_ticket.withdrawn', message: '{location} cancelled a request' },
  cancelled: /* i18n */ {
    id: 'staff_ticket.cancelled',
    message: 'The request for {location} was cancelled',
  },
  assigned: /* i18n */ { id: 'staff_ticket.assigned', message: 'Assigned to you: {location}' },
  urgent: /* i18n */ { id: 'staff_ticket.urgent', message: 'Now urgent: {location}' },
  entry_permitted: /* i18n */ {
    id: 'staff_ticket.entry_permitted',
    message: '{location} gave permission to enter',
  },
  entry_refused: /* i18n */ {
    id: 'staff_ticket.entry_refused',
    message: '{location} withdrew the permission to enter',
  },
  staff_comment: /* i18n */ {
    id: 'staff_ticket.staff_comment',
    message: 'New comment about {location}',
  },
  resident_comment: /* i18n */ {
    id: 'staff_ticket.resident_comment',
    message: 'New comment from {location}',
  },
  internal_comment: /* i18n */ {
    id: 'staff_ticket.internal_comment',
    message: 'Internal comment about {location}',
  },
};

function createLocationValue({ unit, location }: TicketViewRow): CodedMessage | string {
  return unit ? createUnitNameMessage(unit) : formatCommonAreaName(location);
}

export function createStaffTitle(
  ticket: TicketViewRow,
  event: keyof typeof STAFF_TITLE_BY_EVENT,
): CodedMessage {
  return { ...STAFF_TITLE_BY_EVENT[event], values: { location: createLocationValue(ticket) } };
}

export function createRatingTitle(ticket: TicketViewRow, score: number): CodedMessage {
  return /* i18n */ {
    id: 'staff_ticket.rating',
    message: '{score}-star rating from {location}',
    values: { score, location: createLocationValue(ticket) },
  };
}
