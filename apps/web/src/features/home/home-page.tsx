'use client';

import { DELETE_ACCOUNT_PATH } from '@foyer/contracts/privacy-links';
import { getButtonClasses } from '@foyer/web-ui/button-classes';
import { Card } from '@foyer/web-ui/card';
import { FoyerLogo } from '@foyer/web-ui/foyer-mark';
import { IconCircle } from '@foyer/web-ui/icon-circle';
import { useLingui } from '@lingui/react';
import { Building2, KeyRound, Smartphone } from 'lucide-react';
import type { ReactElement } from 'react';
import { usePageLanguage } from '../languages/use-page-language';
import { DoorwayIllustration } from './doorway-illustration';

const AUDIENCES = [
  {
    icon: Smartphone,
    title: /* i18n */ 'If you live here',
    description:
      /* i18n */ 'Sign in to the Foyer app on your phone, then enter the invite code from your building’s manager.',
  },
  {
    icon: KeyRound,
    title: /* i18n */ 'If you’re visiting',
    description:
      /* i18n */ 'Open the key link your host sent you, or call them from the kiosk at the entrance. No app needed.',
  },
  {
    icon: Building2,
    title: /* i18n */ 'If you manage the building',
    description:
      /* i18n */ 'Sign in with the email address your community was set up with to look after doors and residents.',
  },
];

export function HomePage(): ReactElement {
  const { i18n } = useLingui();
  usePageLanguage({ page: 'home' });
  return (
    <div className="mx-auto flex min-h-dvh max-w-5xl flex-col px-5 py-6 sm:px-8">
      <header className="flex flex-wrap items-center justify-between gap-4">
        <FoyerLogo />
        <a href="/manage" className={getButtonClasses({ variant: 'secondary' })}>
          {i18n.t('Management portal')}
        </a>
      </header>
      <main className="flex flex-1 flex-col justify-center py-10">
        <div className="flex items-end justify-between gap-12 md:pr-8">
          <div className="max-w-xl space-y-4 pb-10 md:pb-16">
            <h1 className="text-balance font-bold text-4xl/tight tracking-tight lg:text-6xl/[1.1]">
              {i18n.t('Your phone is the key to your building')}
            </h1>
            <p className="text-pretty text-lg text-text-muted">
              {i18n.t(
                'With Foyer, residents open their doors with a tap, see who’s at the entrance and send guests a key from anywhere.',
              )}
            </p>
          </div>
          <DoorwayIllustration className="hidden w-60 shrink-0 md:block" />
        </div>
        <div className="grid grid-cols-1 gap-4 md:grid-cols-3">
          {AUDIENCES.map(({ icon, title, description }) => (
            <Card key={title} className="p-6">
              <IconCircle icon={icon} />
              <h2 className="mt-4 font-bold text-lg">{i18n.t(title)}</h2>
              <p className="mt-1 text-text-muted">{i18n.t(description)}</p>
            </Card>
          ))}
        </div>
      </main>
      <footer className="flex justify-center">
        <a href={DELETE_ACCOUNT_PATH} className={getButtonClasses({ variant: 'ghost' })}>
          {i18n.t('Download or delete your data')}
        </a>
      </footer>
    </div>
  );
}
