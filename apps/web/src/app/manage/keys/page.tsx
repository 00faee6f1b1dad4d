import type { Metadata } from 'next';

export { ActiveKeysPage as default } from '../../../features/active-keys/active-keys-page';

export const metadata: Metadata = { title: 'Active keys' };
