import type { Metadata } from 'next';

export { PerksPage as default } from '../../../features/perks/perks-page';

export const metadata: Metadata = { title: 'Perks' };
