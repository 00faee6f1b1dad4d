import { parseInviteLink, type ServerInvite } from '@foyer/contracts/invite-links';
import { create } from 'zustand';

/** Matches the links of buildAppInviteLink, with the scheme of either variant. */
const APP_INVITE_LINK_PATTERN = /^[\w-]+:\/+join\?(.*)$/;

/** Holds the invite of a link until a form has taken its code. */
const usePendingInviteStore = create<{ invite: ServerInvite | null }>(() => ({ invite: null }));

export function usePendingInvite(): ServerInvite | null {
  return usePendingInviteStore((state) => state.invite);
}

export function setPendingInvite(invite: ServerInvite | null): void {
  usePendingInviteStore.setState({ invite });
}

/**
 * Expo Router passes it each link from outside the app, and opens the returned path. An invite has
 * no route, because its screen depends on the server and the account.
 */
export function redirectSystemPath({ path }: { path: string }): string | null {
  const query = APP_INVITE_LINK_PATTERN.exec(path)?.[1];
  const invite = parseInviteLink(new URLSearchParams(query).get('link') ?? '');
  if (!invite) return path;
  setPendingInvite(invite);
  return null;
}
