import { getErrorReason } from '@foyer/api-client/api-error';
import { createApiClient } from '@foyer/api-client/client';
import { ApiClientContext } from '@foyer/api-client/context';
import { createQueryClient } from '@foyer/api-client/query-client';
import { CURRENT_USER_QUERY_KEY } from '@foyer/api-client/users';
import { Toaster, toast } from '@foyer/web-ui/toaster';
import { MutationCache, type QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { ThemeProvider } from 'next-themes';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useDoubleClickGuard } from '../portal/use-double-click-guard';
import { SignInScreen } from './sign-in-screen';

type SessionState = 'signed_in' | 'signed_out' | 'rejected';

function createSessionQueryClient(): QueryClient {
  return createQueryClient(
    new MutationCache({
      onError: (error, _variables, _context, mutation) => {
        if (!mutation.meta?.hasInlineError) toast.error(getErrorReason(error));
      },
    }),
  );
}

interface SessionRootProps {
  children: (onSignedOut: () => void) => ReactNode;
}

/** Sign-in replaces the requested page without navigating, so a deep link survives it. */
export function SessionRoot({ children }: SessionRootProps): ReactElement {
  // The session cookie is HttpOnly, so the portal assumes a session until the API refuses one.
  const [sessionState, setSessionState] = useState<SessionState>('signed_in');
  const [queryClient, setQueryClient] = useState(createSessionQueryClient);
  const [apiClient] = useState(() =>
    createApiClient({
      origin: '',
      onUnauthenticated: () =>
        setSessionState((state) => (state === 'signed_in' ? 'rejected' : state)),
    }),
  );
  const hadSession = queryClient.getQueryData(CURRENT_USER_QUERY_KEY) !== undefined;
  useDoubleClickGuard();

  function startSession(): void {
    // A new cache, so that the next user sees nothing of the previous one.
    setQueryClient(createSessionQueryClient());
    setSessionState('signed_in');
  }

  return (
    <ThemeProvider storageKey="foyer.theme" enableColorScheme={false} disableTransitionOnChange>
      <ApiClientContext value={apiClient}>
        <QueryClientProvider client={queryClient}>
          {sessionState !== 'signed_in' ? (
            <SignInScreen
              wasEndedRemotely={sessionState === 'rejected' && hadSession}
              onSignedIn={startSession}
            />
          ) : (
            children(() => setSessionState('signed_out'))
          )}
        </QueryClientProvider>
      </ApiClientContext>
      <Toaster />
    </ThemeProvider>
  );
}
