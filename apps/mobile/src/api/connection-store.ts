import type { ApiClient } from '@foyer/api-client/client';
import { create } from 'zustand';
import type { UserSocketConnection } from '../adapters/api-transport';

export interface ServerConnection {
  api: ApiClient;
  /** It never connects while nobody is signed in. */
  socket: UserSocketConnection['socket'];
}

/** The runtime replaces `connection` whenever the server or the session changes. */
export const useConnectionStore = create<{ connection?: ServerConnection }>(() => ({}));
