import { useCurrentUser, useUpdateUser } from '@foyer/api-client/users';
import { i18n } from '@foyer/contracts/i18n';
import { findLocale } from '@foyer/contracts/locales';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useAdapters } from '../../adapters/adapters';
import { useIsOffline } from '../../api/connectivity';
import { useSessionToken } from '../auth/session-store';
import { storeChosenLocale, useDeviceLocale } from './app-language';

/** Activates the account's language or else the device's, and reports the device's to the API. */
export function LanguageSync(): null {
  const { crashReporter } = useAdapters();
  const queryClient = useQueryClient();
  const isOffline = useIsOffline();
  const isSignedIn = useSessionToken() !== null;
  const { data: cachedUser } = useCurrentUser({ enabled: isSignedIn });
  const { mutate: updateUser } = useUpdateUser();
  const deviceLocale = useDeviceLocale();
  const user = isSignedIn ? cachedUser : undefined;
  const isLoadingUser = isSignedIn && !user;
  // A newer app on another phone may have chosen a language that this one lacks.
  const chosenLocale = findLocale([user?.locale ?? '']);
  const needsReport = user !== undefined && user.deviceLocale !== deviceLocale;

  useEffect(() => {
    if (isLoadingUser) return;
    storeChosenLocale(chosenLocale).catch(crashReporter.reportError);
    const locale = chosenLocale ?? deviceLocale;
    if (locale === i18n.locale) return;
    i18n.activate(locale);
    // Cached responses, such as the inbox, hold text in the previous language.
    void queryClient.invalidateQueries();
  }, [chosenLocale, crashReporter, deviceLocale, isLoadingUser, queryClient]);

  useEffect(() => {
    if (needsReport && !isOffline) updateUser({ deviceLocale });
  }, [deviceLocale, isOffline, needsReport, updateUser]);

  return null;
}
