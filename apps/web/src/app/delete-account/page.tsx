import type { Metadata } from 'next';

export { DeleteAccountPage as default } from '../../features/accounts/delete-account-page';

export const metadata: Metadata = { title: 'Delete your account' };
