import { router, useNavigation, useSegments } from 'expo-router';
import { findFocusedRoute } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';
import { useActiveView } from '../features/memberships/current-membership';

/**
 * Opens the link that started the app, once the member's routes are mounted. The router resolves
 * it before the account is known, and discards it if that route is protected at the first render:
 * while signed out or loading, or when the router chose the other view's copy of a shared route.
 * Mount it together with RootNavigator, which replaces the navigation state that holds the link.
 */
export function LaunchLinkNavigator(): null {
  const navigation = useNavigation();
  const [launchPath, setLaunchPath] = useState(() => {
    const initialState = navigation.getState();
    return initialState && findFocusedRoute(initialState)?.path;
  });
  const activeView = useActiveView();
  const segments: string[] = useSegments();
  const areMemberRoutesMounted = segments.includes(`(${activeView})`);

  useEffect(() => {
    if (!areMemberRoutesMounted || !launchPath || launchPath === '/') return;
    router.navigate(launchPath);
    setLaunchPath(undefined);
  }, [areMemberRoutesMounted, launchPath]);

  return null;
}
