import type { Metadata } from 'next';

export { DirectionsPage as default } from '../../../features/directions/directions-page';

export const metadata: Metadata = { title: 'Directions' };
