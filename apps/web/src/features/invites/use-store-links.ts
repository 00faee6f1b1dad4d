import { createApiClient, unwrapResponse } from '@foyer/api-client/client';
import type { StoreLinks } from '@foyer/contracts/store-links';
import { useEffect, useState } from 'react';

const NO_STORE_LINKS: StoreLinks = { appStoreUrl: null, playStoreUrl: null };

/** undefined while loading. It is not a query, because the join page has no query client. */
export function useStoreLinks(): StoreLinks | undefined {
  const [storeLinks, setStoreLinks] = useState<StoreLinks>();

  useEffect(() => {
    void unwrapResponse(createApiClient({ origin: '' }).GET('/api/v1/store-links'))
      // The invite works without the links.
      .catch(() => NO_STORE_LINKS)
      .then(setStoreLinks);
  }, []);

  return storeLinks;
}
