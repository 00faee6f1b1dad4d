import type { Metadata } from 'next';

export { StaffPage as default } from '../../../features/staff/staff-page';

export const metadata: Metadata = { title: 'Staff' };
