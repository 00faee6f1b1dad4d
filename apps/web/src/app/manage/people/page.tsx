import type { Metadata } from 'next';

export { PeoplePage as default } from '../../../features/people/people-page';

export const metadata: Metadata = { title: 'Find a person' };
