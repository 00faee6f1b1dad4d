import type { Community } from '@foyer/contracts/communities';
import { createContext, use } from 'react';

export const CommunityContext = createContext<Community | null>(null);

/** The community selected in the sidebar. A page remounts when the selection changes. */
export function useCommunity(): Community {
  const community = use(CommunityContext);
  if (!community) throw new Error('useCommunity requires a CommunityContext ancestor');
  return community;
}
