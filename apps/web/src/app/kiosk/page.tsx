import type { Metadata } from 'next';

export { KioskPage as default } from '../../features/kiosks/kiosk-page';

export const metadata: Metadata = {
  title: 'Entry kiosk',
  robots: { index: false },
  appleWebApp: { capable: true, title: 'Foyer kiosk' },
};
