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

export function parseAppInviteLink(url: string): ServerInvite | null {
  const query = APP_INVITE_LINK_PATTERN.exec(url)?.[1];
  return parseInviteLink(new URLSearchParams(query).get('link') ?? '');
}
