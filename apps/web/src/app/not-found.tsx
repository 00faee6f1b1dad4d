import { getButtonClasses } from '@foyer/web-ui/button-classes';
import type { Metadata } from 'next';
import type { ReactElement } from 'react';
import { MessagePage } from '../components/message-page';
import { PageLanguage, TranslatedText } from '../features/languages/language-provider';

const TITLE = /* i18n */ 'Page not found';

export const metadata: Metadata = { title: TITLE };

/** Every route would download a client module of this page, so it uses only the root layout's. */
export default function NotFoundPage(): ReactElement {
  return (
    <MessagePage
      title={<TranslatedText id={/* i18n */ 'We can’t find that page'} />}
      message={
        <TranslatedText
          id={
            /* i18n */ 'Check the address. If someone sent you a key, open the whole link from their message.'
          }
        />
      }
    >
      <PageLanguage page="home" title={TITLE} />
      <a href="/" className={getButtonClasses({ size: 'large' })}>
        <TranslatedText id={/* i18n */ 'Go to the home page'} />
      </a>
    </MessagePage>
  );
}
