import type { Metadata } from 'next';

export { CallLinkPage as default } from '../../features/calls/call-link-page';

/** Link previews show this. Their requests do not carry the token. */
export const metadata: Metadata = {
  title: 'A visitor is calling',
  description: 'See who it is, talk and open the door. No app needed.',
  robots: { index: false },
};
