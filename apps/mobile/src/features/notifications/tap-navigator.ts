import { useMemberships } from '@foyer/api-client/memberships';
import { useMarkNotificationRead } from '@foyer/api-client/notifications';
import type { Notification } from '@foyer/contracts/notifications';
import { showToast } from '@foyer/mobile-ui';
import { useLingui } from '@lingui/react';
import { router, useNavigationContainerRef, useSegments } from 'expo-router';
import { StackActions } from 'expo-router/react-navigation';
import { useEffect, useEffectEvent } from 'react';
import { isTabPath } from '../../navigation/tab-paths';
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

function useNextStep(notification: Notification): Step {
  const { communityId, role: view } = notification;
  const { data: memberships = [] } = useMemberships();
  const membership = useCurrentMembership();
  const activeView = useActiveView();
  const segments: string[] = useSegments();

  if (!segments.includes(`(${activeView})`)) return 'wait_for_routes';
  if (!memberships.some((item) => item.communityId === communityId)) return 'discard_tap';
  const isViewSelected = activeView === view || !canSwitchView(membership);
  const areTabsShown = segments.includes('(tabs)');
  if (membership.communityId === communityId && isViewSelected) {
    const opensTab = isTabPath(String(getSubjectRoute(notification)));
    return opensTab && !areTabsShown ? 'close_screens' : 'open_subject';
  }
  // A form that refuses to close delays the switch, so that it never submits to another community.
  return areTabsShown ? 'switch_selection' : 'close_screens';
}

/** Opens the subject of `notification`, after selecting its community and view. */
export function TapNavigator({ notification }: { notification: Notification }): null {
  const { i18n } = useLingui();
  const navigation = useNavigationContainerRef();
  const markRead = useMarkNotificationRead(notification);
  const nextStep = useNextStep(notification);

  const runStep = useEffectEvent((step: Step): void => {
    switch (step) {
      case 'wait_for_routes':
        break;
      case 'discard_tap':
        showToast('error', i18n.t('You no longer belong to that community'));
        clearTappedNotification();
        break;
      case 'close_screens':
        router.dismissAll();
        break;
      case 'switch_selection':
        // This remounts the tabs, so that no screen keeps state of the previous community.
        navigation.dispatch(StackActions.replace('(tabs)'));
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
