import type { Metadata } from 'next';

export { JoinPage as default } from '../../features/invites/join-page';

export const metadata: Metadata = { title: 'Your invite', robots: { index: false } };
