import type { Locale } from '@foyer/contracts/locales';
import { useEffect } from 'react';
import { create } from 'zustand';
import { usePageLanguage } from '../languages/use-page-language';
import { useIdleState } from './use-idle-state';

const useVisitorStore = create<{ locale: Locale | null }>(() => ({ locale: null }));

export function setVisitorLocale(locale: Locale | null): void {
  useVisitorStore.setState({ locale });
}

/**
 * The visitor's language lasts until `isVisitInProgress` ends, which is a call or an open door, or
 * until they leave the screen alone.
 */
export function useKioskLanguage(
  communityLocale: Locale | undefined,
  isVisitInProgress: boolean,
): void {
  const locale = useVisitorStore((visitor) => visitor.locale) ?? communityLocale;
  const { isIdle } = useIdleState();
  usePageLanguage({ page: 'kiosk', title: /* i18n */ 'Entry kiosk', locale });

  useEffect(() => {
    if (isVisitInProgress) return () => setVisitorLocale(null);
  }, [isVisitInProgress]);

  useEffect(() => {
    if (isIdle && !isVisitInProgress) setVisitorLocale(null);
  }, [isIdle, isVisitInProgress]);
}
