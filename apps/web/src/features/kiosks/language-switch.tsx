import { LOCALE_NAMES, LOCALES } from '@foyer/contracts/locales';
import { useLingui } from '@lingui/react';
import { Languages } from 'lucide-react';
import type { ReactElement } from 'react';
import { setVisitorLocale } from './use-kiosk-language';

export function LanguageSwitch(): ReactElement {
  const { i18n } = useLingui();
  return (
    <fieldset
      aria-label={i18n.t('Language')}
      className="-mt-2 -mb-4 small-kiosk:-mt-1 small-kiosk:-mb-2 flex shrink-0 items-center justify-center gap-1"
    >
      <Languages aria-hidden className="mr-2 size-6 text-text-muted" />
      {LOCALES.map((locale) => (
        <button
          key={locale}
          type="button"
          lang={locale}
          aria-pressed={locale === i18n.locale}
          onClick={() => setVisitorLocale(locale)}
          className="min-h-[max(44px,3rem)] rounded-full px-5 small-kiosk:px-3 font-semibold text-lg transition active:bg-surface-muted aria-pressed:bg-text aria-pressed:text-background"
        >
          {LOCALE_NAMES[locale]}
        </button>
      ))}
    </fieldset>
  );
}
