import type { Metadata } from 'next';

export { SettingsPage as default } from '../../../features/settings/settings-page';

export const metadata: Metadata = { title: 'Settings' };
