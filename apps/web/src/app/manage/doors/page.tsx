import type { Metadata } from 'next';

export { DevicesPage as default } from '../../../features/devices/devices-page';

export const metadata: Metadata = { title: 'Doors and kiosks' };
