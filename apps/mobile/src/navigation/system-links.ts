import { router } from 'expo-router';
import { parseAppInviteLink, setPendingInvite } from '../features/invites/pending-invite';
import { isTabPath } from './tab-paths';

const SCHEME_PATTERN = /^[\w-]+:\/*/;

interface SystemLink {
  /** The whole URL, with its scheme. */
  path: string;
  /** Whether the link started the app. */
  initial: boolean;
}

/** Expo Router passes it each link from outside the app, and opens the returned one, if any. */
export function redirectSystemPath({ path: url, initial }: SystemLink): string | null {
  // An invite has no route, because its screen depends on the server and the account.
  const invite = parseAppInviteLink(url);
  if (invite) {
    setPendingInvite(invite);
    return null;
  }

  const path = url.replace(SCHEME_PATTERN, '/');
  if (!initial && isTabPath(path) && router.canDismiss()) {
    router.dismissTo(path);
    return null;
  }
  return url;
}
