import type { ServerInvite } from '@foyer/contracts/invite-links';
import { confirmAction, showToast } from '@foyer/mobile-ui';
import { useLingui } from '@lingui/react';
import { router, useSegments } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useAdapters } from '../../adapters/adapters';
import { useSignOut } from '../auth/session';
import { useServerOrigin } from '../auth/session-store';
import { useActiveView } from '../memberships/current-membership';
import { getServerHost, parseServerOrigin } from '../servers/server-address';
import { selectServer } from '../servers/server-selection';
import { setPendingInvite, usePendingInvite } from './pending-invite';

/** Leads a pending invite to its form. It never submits the code. */
export function InviteLinkNavigator(): null {
  const { i18n } = useLingui();
  const { fixedOrigin } = useAdapters().apiTransport;
  const invite = usePendingInvite();
  const origin = useServerOrigin();
  const signOut = useSignOut();
  const activeView = useActiveView();
  const segments: string[] = useSegments();
  const canOpenJoinForm =
    segments.includes(`(${activeView})`) && !segments.includes('join-community');

  const offerOtherServer = useEffectEvent(async (otherInvite: ServerInvite): Promise<void> => {
    setPendingInvite(null);
    const otherOrigin = parseServerOrigin(otherInvite.origin);
    if (fixedOrigin || !otherOrigin) {
      showToast('error', i18n.t('This invite is for a building that uses another Foyer app'));
      return;
    }
    const isConfirmed = await confirmAction({
      title: i18n.t('Leave {name}?', { name: getServerHost(origin) }),
      message: i18n.t(
        'This invite is for {host}. Foyer uses one address at a time, so this phone will be signed out of the current one.',
        { host: getServerHost(otherOrigin) },
      ),
      confirmLabel: i18n.t('Leave'),
    });
    if (!isConfirmed) return;
    await signOut();
    await selectServer(null);
    setPendingInvite(otherInvite);
  });

  useEffect(() => {
    if (!invite) return;
    if (invite.origin !== origin) void offerOtherServer(invite);
    else if (canOpenJoinForm) router.navigate('/join-community');
  }, [invite, origin, canOpenJoinForm]);

  return null;
}
