import type { Metadata } from 'next';

export { ManagersPage as default } from '../../../features/managers/managers-page';

export const metadata: Metadata = { title: 'Managers' };
