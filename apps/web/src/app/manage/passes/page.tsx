import type { Metadata } from 'next';

export { PassesPage as default } from '../../../features/passes/passes-page';

export const metadata: Metadata = { title: 'Passes' };
