'use client';

import { getButtonClasses } from '@foyer/web-ui/button-classes';
import { useLingui } from '@lingui/react';
import type { ReactElement } from 'react';
import { MessagePage } from '../components/message-page';

/** Every route downloads this boundary, so it avoids Button and that component's dependencies. */
export default function ErrorPage(): ReactElement {
  const { i18n } = useLingui();
  return (
    <MessagePage
      title={i18n.t('Something went wrong')}
      message={i18n.t('This page didn’t load. Check your connection and try again.')}
    >
      {/* Unlike a re-render, a reload also recovers from a script that failed to download. */}
      <button
        type="button"
        onClick={() => window.location.reload()}
        className={getButtonClasses({ size: 'large' })}
      >
        {i18n.t('Try again')}
      </button>
    </MessagePage>
  );
}
