import { getErrorReason } from '@foyer/api-client/api-error';
import { useCurrentUser, useUpdateUser } from '@foyer/api-client/users';
import { LOCALE_NAMES, LOCALES, type Locale } from '@foyer/contracts/locales';
import { Row, RowGroup, SectionHeader, showToast } from '@foyer/mobile-ui';
import { useLingui } from '@lingui/react';
import type { ReactElement } from 'react';

export function LanguageSection(): ReactElement {
  const { i18n } = useLingui();
  const chosenLocale = useCurrentUser().data?.locale ?? null;
  const updateUser = useUpdateUser();

  function chooseLocale(locale: Locale | null): void {
    updateUser.mutate(
      { locale },
      { onError: (error) => showToast('error', getErrorReason(error)) },
    );
  }

  return (
    <>
      <SectionHeader title={i18n.t('Language')} />
      <RowGroup>
        {[null, ...LOCALES].map((locale) => (
          <Row
            key={locale ?? 'device'}
            title={locale ? LOCALE_NAMES[locale] : i18n.t('Same as this phone')}
            isSelected={locale === chosenLocale}
            disabled={updateUser.isPending}
            onPress={() => chooseLocale(locale)}
          />
        ))}
      </RowGroup>
    </>
  );
}
