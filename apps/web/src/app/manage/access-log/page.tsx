import type { Metadata } from 'next';

export { AccessLogPage as default } from '../../../features/access-log/access-log-page';

export const metadata: Metadata = { title: 'Access log' };
