import type { Metadata } from 'next';

export { PortalRoot as default } from '../../features/portal/portal-root';

export const metadata: Metadata = { robots: { index: false } };
