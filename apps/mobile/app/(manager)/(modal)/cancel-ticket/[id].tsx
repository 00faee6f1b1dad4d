export { CancelTicketScreen as default } from '../../../../src/features/tickets/cancel-ticket-screen';
