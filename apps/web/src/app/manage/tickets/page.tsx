import type { Metadata } from 'next';

export { TicketsPage as default } from '../../../features/tickets/tickets-page';

export const metadata: Metadata = { title: 'Tickets' };
