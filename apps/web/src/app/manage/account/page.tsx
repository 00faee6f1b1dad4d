import type { Metadata } from 'next';

export { AccountPage as default } from '../../../features/authenticators/account-page';

export const metadata: Metadata = { title: 'Your account' };
