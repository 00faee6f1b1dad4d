import { getButtonClasses } from '@foyer/web-ui/button-classes';
import type { Metadata } from 'next';
import type { ReactElement } from 'react';
import { MessagePage } from '../components/message-page';

export const metadata: Metadata = { title: 'Page not found' };

export default function NotFoundPage(): ReactElement {
  return (
    <MessagePage
      title="We can’t find that page"
      message="Check the address. If someone sent you a key, open the whole link from their message."
    >
      <a href="/" className={getButtonClasses({ size: 'large' })}>
        Go to the home page
      </a>
    </MessagePage>
  );
}
