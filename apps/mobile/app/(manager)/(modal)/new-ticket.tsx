export { NewTicketScreen as default } from '../../../src/features/tickets/new-ticket-screen';
