import type { AccessEvent } from './access-events';
import type { ServerToUserCallEvents } from './call-sockets';
import type { Notification } from './notifications';
import type { PinAlert } from './pin-alerts';
import type { TicketState } from './ticket-states';

/** Events that the API sends to a signed-in user's devices, on the default namespace. */
export interface ServerToUserEvents extends ServerToUserCallEvents {
  'door:result': (accessEvent: AccessEvent) => void;
  /** A community's doors, or who may open them, changed. */
  'doors:update': (update: { communityId: string }) => void;
  /** One of the user's memberships, its unit or its community changed. */
  'memberships:update': () => void;
  /** A notice was posted, edited or deleted. */
  'notices:update': (update: { communityId: string }) => void;
  'notification:push': (notification: Notification) => void;
  /** The user read notifications on one of their devices. */
  'notifications:update': (update: { communityId: string }) => void;
  /** Several wrong PINs were entered at a kiosk. Sent to those who may recall its photos. */
  'pins:alert': (alert: PinAlert) => void;
  /** A video was uploaded, finished processing or was removed. */
  'videos:update': (update: { communityId: string }) => void;
  /** A ticket was created, changed state or got a comment. Sent to those who may read it. */
  'ticket:update': (update: { communityId: string; ticketId: string; state: TicketState }) => void;
  /** A community's coupons or rewards, or one of the user's redemptions, changed. */
  'perks:update': (update: { communityId: string }) => void;
  /** The user's points balance in a community changed. */
  'points:update': (update: { communityId: string }) => void;
  /** One of the user's keys changed or was tried at a door, or a pass that they may see changed. */
  'keys:update': (update: { communityId: string }) => void;
}
