import { FONT_ASSETS } from '@foyer/mobile-ui';
import { useLingui } from '@lingui/react';
import { useIsRestoring } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { useAdapters } from '../adapters/adapters';
import { restoreSession } from '../features/auth/session';
import { useSessionStore } from '../features/auth/session-store';
import { ServerScreen } from '../features/servers/server-screen';
import { FailureScreen } from './failure-screen';

/** Keeps the splash screen until the fonts, session and cache are loaded. None needs the network. */
export function StartupLoader({ children }: PropsWithChildren): ReactNode {
  const { i18n } = useLingui();
  const adapters = useAdapters();
  const storageStatus = useSessionStore((state) => state.storageStatus);
  const hasServer = useSessionStore((state) => state.origin !== null);
  const isRestoringCache = useIsRestoring();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isLoading =
    storageStatus === 'loading' || isRestoringCache || (!areFontsLoaded && !fontError);

  useEffect(() => {
    if (!isLoading) hideSplashScreen();
  }, [isLoading]);

  if (isLoading) return null;
  if (storageStatus === 'unreadable') {
    return (
      <FailureScreen
        title={i18n.t('Foyer couldn’t start')}
        message={i18n.t(
          'Your sign-in couldn’t be read from this phone. You haven’t been signed out.',
        )}
        onRetry={() => restoreSession(adapters)}
      />
    );
  }
  return hasServer ? children : <ServerScreen />;
}
