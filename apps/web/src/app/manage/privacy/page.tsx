import type { Metadata } from 'next';

export { PrivacySettingsPage as default } from '../../../features/privacy-policies/privacy-settings-page';

export const metadata: Metadata = { title: 'Privacy' };
