import type { Metadata } from 'next';

export { KeyPage as default } from '../../features/keys/key-page';

/** Link previews show this. Their requests do not carry the token. */
export const metadata: Metadata = {
  title: 'Your key',
  description: 'Open the door and find your way. No app or account needed.',
  robots: { index: false },
};
