export { TicketPhotosScreen as default } from '../../../../src/features/tickets/ticket-photos-screen';
