import type { Metadata } from 'next';

export { AuditLogPage as default } from '../../../features/audit-events/audit-log-page';

export const metadata: Metadata = { title: 'Audit log' };
