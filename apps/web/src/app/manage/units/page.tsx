import type { Metadata } from 'next';

export { UnitsPage as default } from '../../../features/households/units-page';

export const metadata: Metadata = { title: 'Units and residents' };
