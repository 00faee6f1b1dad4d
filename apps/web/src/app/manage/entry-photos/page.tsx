import type { Metadata } from 'next';

export { EntryPhotosPage as default } from '../../../features/entry-photos/entry-photos-page';

export const metadata: Metadata = { title: 'Entry photos' };
