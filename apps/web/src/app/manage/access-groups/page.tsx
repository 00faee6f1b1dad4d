import type { Metadata } from 'next';

export { AccessGroupsPage as default } from '../../../features/access-groups/access-groups-page';

export const metadata: Metadata = { title: 'Access groups' };
