import type { Metadata } from 'next';

export { UnreachableUnitsPage as default } from '../../../features/ringing/unreachable-units-page';

export const metadata: Metadata = { title: 'Unreachable units' };
