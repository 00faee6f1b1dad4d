import { ThemeProvider } from '@foyer/mobile-ui';
import type { ErrorBoundaryProps } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { useAdapters } from '../adapters/adapters';
import { FailureScreen } from './failure-screen';

/** Replaces the root layout after a render error, so none of that layout's providers exist here. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const { crashReporter } = useAdapters();

  useEffect(() => {
    crashReporter.reportError(error);
  }, [crashReporter, error]);

  return (
    <ThemeProvider>
      <FailureScreen
        title="Something went wrong"
        message="Foyer ran into a problem on this screen."
        onRetry={retry}
      />
    </ThemeProvider>
  );
}
