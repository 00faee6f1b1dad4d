export { TicketDetailScreen as default } from '../../../src/features/tickets/ticket-detail-screen';
