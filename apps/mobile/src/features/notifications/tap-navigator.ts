import { useMemberships } from '@foyer/api-client/memberships';
import { useMarkNotificationRead } from '@foyer/api-client/notifications';
import type { Notification } from '@foyer/contracts/notifications';
import { showToast } from '@foyer/mobile-ui';
import { router, useNavigationContainerRef, useSegments } from 'expo-router';
import { CommonActions } from 'expo-router/react-navigation';
import { useEffect, useEffectEvent } from 'react';
import {
  canSwitchView,
  useActiveView,
  useCurrentMembership,
} from '../memberships/current-membership';
import { selectCommunity, selectView } from '../memberships/selection-store';
import { getSubjectRoute } from './notification-types';
import { clearTappedNotification } from './tap-store';

type Step =
  'wait_for_routes' | 'discard_tap' | 'close_screens' | 'switch_selection' | 'open_subject';

function useNextStep({ communityId, role: view }: Notification): Step {
  const { data: memberships = [] } = useMemberships();
  const membership = useCurrentMembership();
  const activeView = useActiveView();
  const segments: string[] = useSegments();

  if (!segments.includes(`(${activeView})`)) return 'wait_for_routes';
  if (!memberships.some((item) => item.communityId === communityId)) return 'discard_tap';
  const isViewSelected = activeView === view || !canSwitchView(membership);
  if (membership.communityId === communityId && isViewSelected) return 'open_subject';
  // A form that refuses to close delays the switch, so that it never submits to another community.
  return segments.includes('(tabs)') ? 'switch_selection' : 'close_screens';
}

/** Opens the subject of `notification`, after selecting its community and view. */
export function TapNavigator({ notification }: { notification: Notification }): null {
  const navigation = useNavigationContainerRef();
  const markRead = useMarkNotificationRead(notification);
  const nextStep = useNextStep(notification);

  const runStep = useEffectEvent((step: Step): void => {
    switch (step) {
      case 'wait_for_routes':
        break;
      case 'discard_tap':
        showToast('error', 'You no longer belong to that community');
        clearTappedNotification();
        break;
      case 'close_screens':
        router.dismissAll();
        break;
      case 'switch_selection':
        // The reset remounts the tabs, so that no screen keeps state of the previous community.
        navigation.dispatch(CommonActions.reset({ routes: [{ name: '(tabs)' }] }));
        selectCommunity(notification.communityId);
        selectView(notification.role);
        break;
      case 'open_subject':
        if (!notification.isRead) markRead.mutate();
        router.navigate(getSubjectRoute(notification));
        clearTappedNotification();
        break;
    }
  });

  useEffect(() => runStep(nextStep), [nextStep]);
  return null;
}
