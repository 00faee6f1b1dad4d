export { TicketBoardScreen as default } from '../../../src/features/tickets/ticket-board-screen';
