import type { Metadata } from 'next';

export { OverviewPage as default } from '../../features/overview/overview-page';

export const metadata: Metadata = { title: 'Overview' };
