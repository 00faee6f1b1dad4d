import { ThemeProvider } from '@foyer/mobile-ui';
import { useLingui } from '@lingui/react';
import type { ErrorBoundaryProps } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { useAdapters } from '../adapters/adapters';
import { FailureScreen } from './failure-screen';

/** Replaces the root layout after a render error, so none of that layout's providers exist here. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const { i18n } = useLingui();
  const { crashReporter } = useAdapters();

  useEffect(() => {
    crashReporter.reportError(error);
  }, [crashReporter, error]);

  return (
    <ThemeProvider>
      <FailureScreen
        title={i18n.t('Something went wrong')}
        message={i18n.t('Foyer ran into a problem on this screen.')}
        onRetry={retry}
      />
    </ThemeProvider>
  );
}
