import type { Metadata } from 'next';

export { RosterImportPage as default } from '../../../features/roster-imports/roster-import-page';

export const metadata: Metadata = { title: 'Import roster' };
