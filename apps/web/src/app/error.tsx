'use client';

import { getButtonClasses } from '@foyer/web-ui/button-classes';
import type { ReactElement } from 'react';
import { MessagePage } from '../components/message-page';

/** Every route downloads this boundary, so it avoids Button and that component's dependencies. */
export default function ErrorPage(): ReactElement {
  return (
    <MessagePage
      title="Something went wrong"
      message="This page didn’t load. Check your connection and try again."
    >
      {/* Unlike a re-render, a reload also recovers from a script that failed to download. */}
      <button
        type="button"
        onClick={() => window.location.reload()}
        className={getButtonClasses({ size: 'large' })}
      >
        Try again
      </button>
    </MessagePage>
  );
}
