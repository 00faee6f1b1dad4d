'use client';

import { idSchema } from '@foyer/contracts/common';
import { DELETE_ACCOUNT_PATH } from '@foyer/contracts/privacy-links';
import { getButtonClasses } from '@foyer/web-ui/button-classes';
import { Card } from '@foyer/web-ui/card';
import { FoyerLogo } from '@foyer/web-ui/foyer-mark';
import { useLingui } from '@lingui/react';
import type { ReactElement } from 'react';
import { MessagePage } from '../../components/message-page';
import { useUrlFragment } from '../../components/use-url-fragment';
import { usePageLanguage } from '../languages/use-page-language';
import { PolicyLoader } from './policy-loader';
import { PolicySections } from './policy-sections';

function YourDataLink(): ReactElement {
  const { i18n } = useLingui();
  return (
    <a
      href={DELETE_ACCOUNT_PATH}
      className={getButtonClasses({ variant: 'secondary', className: 'self-center' })}
    >
      {i18n.t('Download or delete your data')}
    </a>
  );
}

export function PolicyPage(): ReactElement | null {
  const { i18n } = useLingui();
  usePageLanguage({ page: 'privacy', title: /* i18n */ 'Privacy' });
  const fragment = useUrlFragment();
  if (fragment === undefined) return null;
  const { data: communityId } = idSchema.safeParse(fragment);
  if (!communityId) {
    return (
      <MessagePage
        title={i18n.t('Each community has its own privacy page')}
        message={i18n.t(
          'Open yours from Settings in the Foyer app, from your key, or at the building’s kiosk.',
        )}
      >
        <YourDataLink />
      </MessagePage>
    );
  }
  return (
    <main className="mx-auto flex min-h-dvh max-w-2xl flex-col gap-6 px-5 pt-5 pb-12">
      <FoyerLogo />
      <PolicyLoader communityId={communityId}>
        {(policy) => (
          <>
            <header className="space-y-2">
              <h1 className="text-balance font-bold text-3xl tracking-tight">
                {i18n.t('Privacy at {communityName}', { communityName: policy.communityName })}
              </h1>
              <p className="text-text-muted">
                {i18n.t(
                  'What the building’s door system knows about residents, guests and visitors.',
                )}
              </p>
            </header>
            <Card className="sm:p-8">
              <PolicySections policy={policy} />
            </Card>
          </>
        )}
      </PolicyLoader>
      <YourDataLink />
    </main>
  );
}
