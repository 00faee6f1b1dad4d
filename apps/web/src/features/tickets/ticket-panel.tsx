import { useTicketRatingStatus } from '@foyer/api-client/ticket-ratings';
import { useTicket, useUpdateTickets } from '@foyer/api-client/tickets';
import { formatTicketLocation, TICKET_CATEGORY_LABELS } from '@foyer/contracts/ticket-labels';
import { MAX_RATING_SCORE } from '@foyer/contracts/ticket-ratings';
import { isTicketOpen } from '@foyer/contracts/ticket-states';
import { formatTicketAge } from '@foyer/contracts/ticket-text';
import {
  canChangePermissionToEnter,
  type TicketContact,
  type TicketDetail,
} from '@foyer/contracts/tickets';
import { DetailList, DetailPanel, DetailSection } from '@foyer/web-ui/detail-panel';
import { Switch } from '@foyer/web-ui/switch';
import type { ReactElement, ReactNode } from 'react';
import { confirmNavigation } from '../../components/navigation-guard';
import { QueryView } from '../../components/query-view';
import { formatPhone } from '../../components/text-format';
import { useCommunity, useHasPermission, useMembership } from '../portal/community-context';
import { PersonLink, UnitLink } from '../portal/portal-link';
import { AssigneeLink } from './assignee-link';
import { CommentForm } from './comment-form';
import { TicketActions } from './ticket-actions';
import { AssignmentForm } from './ticket-assignment';
import { TicketChips } from './ticket-chips';
import { PhotoLinks } from './ticket-photos';
import { TicketTimeline } from './ticket-timeline';

const LINK_CLASSES = 'wrap-anywhere text-accent underline underline-offset-4';

function ContactList({ contacts }: { contacts: TicketContact[] }): ReactElement {
  return (
    <ul className="space-y-3">
      {contacts.map(({ membershipId, name, phone, email }) => (
        <li key={membershipId} className="flex flex-wrap gap-x-4 gap-y-2">
          <span>
            <PersonLink id={membershipId} name={name} />
          </span>
          {phone && (
            <a href={`tel:${phone}`} className={LINK_CLASSES}>
              {formatPhone(phone)}
            </a>
          )}
          {email && (
            <a href={`mailto:${email}`} className={LINK_CLASSES}>
              {email}
            </a>
          )}
        </li>
      ))}
    </ul>
  );
}

function RatingSection({ ticketId }: { ticketId: string }): ReactElement {
  const statusQuery = useTicketRatingStatus(useCommunity().id, ticketId);
  return (
    <QueryView query={statusQuery}>
      {({ rating }) =>
        rating && (
          <DetailSection title="Resident’s rating">
            <p className="font-semibold">{`${rating.score} of ${MAX_RATING_SCORE} stars`}</p>
            <p className="wrap-anywhere empty:hidden">{rating.comment}</p>
          </DetailSection>
        )
      }
    </QueryView>
  );
}

function listDetailItems(ticket: TicketDetail): { label: string; value: ReactNode }[] {
  const items = [
    {
      label: 'From',
      value: <PersonLink id={ticket.creatorMembershipId} name={ticket.creatorName} />,
    },
    {
      label: 'Assigned to',
      value: ticket.assigneeId ? <AssigneeLink ticket={ticket} /> : 'Nobody',
    },
  ];
  if (!ticket.unitId) return items;
  return [
    ...items,
    { label: 'Unit', value: <UnitLink unit={{ ...ticket.unit, id: ticket.unitId }} /> },
    {
      label: 'Entry',
      value: ticket.permissionToEnter ? 'Permission to enter' : 'Ask before entering',
    },
  ];
}

function TicketDetails({ ticket }: { ticket: TicketDetail }): ReactElement {
  const { communityId, userId } = useMembership();
  const canWorkTickets = useHasPermission('tickets.work');
  const updateTicket = useUpdateTickets(communityId, [ticket.id]);
  const photos = ticket.photoUrls.map((url, index) => ({
    url,
    thumbnailUrl: ticket.thumbnailUrls[index] ?? url,
  }));

  return (
    <>
      <TicketChips ticket={ticket} />
      <p className="wrap-anywhere whitespace-pre-wrap">{ticket.description}</p>
      <PhotoLinks photos={photos} />
      <DetailList items={listDetailItems(ticket)} />
      {canChangePermissionToEnter(ticket, userId) && (
        <Switch
          label="Staff may come in while nobody is home"
          checked={ticket.permissionToEnter}
          onCheckedChange={(permissionToEnter) => updateTicket.mutate({ permissionToEnter })}
        />
      )}
      {canWorkTickets && isTicketOpen(ticket) && (
        <AssignmentForm key={`${ticket.assigneeId} ${ticket.priority}`} ticket={ticket} />
      )}
      <TicketActions ticket={ticket} />
      {ticket.contacts.length > 0 && (
        <DetailSection title="Who to contact">
          <ContactList contacts={ticket.contacts} />
        </DetailSection>
      )}
      {ticket.resolvedAt && <RatingSection ticketId={ticket.id} />}
      <DetailSection title="Timeline">
        <TicketTimeline entries={ticket.timeline} />
      </DetailSection>
      <CommentForm ticketId={ticket.id} />
    </>
  );
}

export function TicketPanel({
  ticketId,
  onClose,
}: {
  ticketId: string;
  onClose: () => void;
}): ReactElement {
  const community = useCommunity();
  const ticketQuery = useTicket(community.id, ticketId);
  const ticket = ticketQuery.data;
  return (
    <DetailPanel
      title={ticket ? formatTicketLocation(ticket) : 'Request'}
      description={
        ticket &&
        `${TICKET_CATEGORY_LABELS[ticket.category]} · ${formatTicketAge(ticket, community.timezone)}`
      }
      onClose={() => confirmNavigation(onClose)}
    >
      <QueryView query={ticketQuery}>
        {(loadedTicket) => <TicketDetails ticket={loadedTicket} />}
      </QueryView>
    </DetailPanel>
  );
}
