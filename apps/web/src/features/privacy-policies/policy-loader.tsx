import { createApiClient } from '@foyer/api-client/client';
import { ApiClientContext } from '@foyer/api-client/context';
import { usePrivacyPolicy } from '@foyer/api-client/privacy-policies';
import { createQueryClient } from '@foyer/api-client/query-client';
import type { PrivacyPolicy } from '@foyer/contracts/privacy-policies';
import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useState } from 'react';
import { QueryView } from '../../components/query-view';

interface PolicyLoaderProps {
  communityId: string;
  children: (policy: PrivacyPolicy) => ReactNode;
}

function PolicyQuery({ communityId, children }: PolicyLoaderProps): ReactElement {
  return <QueryView query={usePrivacyPolicy(communityId)}>{children}</QueryView>;
}

/** Brings its own providers, because neither the public page nor the kiosk has the portal's. */
export function PolicyLoader(props: PolicyLoaderProps): ReactElement {
  const [apiClient] = useState(() => createApiClient({ origin: '' }));
  const [queryClient] = useState(() => createQueryClient());
  return (
    <ApiClientContext value={apiClient}>
      <QueryClientProvider client={queryClient}>
        <PolicyQuery {...props} />
      </QueryClientProvider>
    </ApiClientContext>
  );
}
