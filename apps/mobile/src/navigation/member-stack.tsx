import { Icon, MIN_TOUCH_TARGET, SpringPressable } from '@foyer/mobile-ui';
import type { I18n } from '@lingui/core';
import { useLingui } from '@lingui/react';
import { type NativeStackNavigationOptions, router, Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  MembershipProvider,
  useHasSelectionEnded,
  usePermissionCheck,
} from '../features/memberships/current-membership';
import { renderGuardedScreen } from './screen-change-guard';
import { PERMISSION_BY_STAFF_ROUTE } from './staff-routes';

const DETAIL_OPTIONS: NativeStackNavigationOptions = {
  // Each screen sets its own title. The default would show the route's file name.
  title: '',
  headerBackButtonDisplayMode: 'minimal',
  headerShadowVisible: false,
  headerTitleAlign: 'center',
};

const MODAL_OPTIONS: NativeStackNavigationOptions = {
  ...DETAIL_OPTIONS,
  presentation: 'modal',
  headerLeft: () => <CloseButton />,
};

function CloseButton(): ReactElement {
  const { i18n } = useLingui();

  return (
    <SpringPressable
      accessibilityLabel={i18n.t('Close')}
      onPress={() => router.back()}
      style={styles.closeButton}
    >
      <Icon name="close" size={24} />
    </SpringPressable>
  );
}

function isModalRoute(routeName: string): boolean {
  return routeName.startsWith('(modal)/');
}

function getScreenOptions(i18n: I18n, routeName: string): NativeStackNavigationOptions {
  if (routeName === '(tabs)') return { headerShown: false, title: i18n.t('Back') };
  return isModalRoute(routeName) ? MODAL_OPTIONS : DETAIL_OPTIONS;
}

function ViewStack({ segment }: { segment: string }): ReactElement {
  const { i18n } = useLingui();
  const isGranted = usePermissionCheck();
  const guardedRoutes = segment === '(manager)' ? Object.entries(PERMISSION_BY_STAFF_ROUTE) : [];
  return (
    <Stack
      screenOptions={({ route }) => getScreenOptions(i18n, route.name)}
      screenLayout={renderGuardedScreen}
    >
      <Stack.Screen name="(tabs)" />
      {guardedRoutes.map(([routeName, permission]) => (
        <Stack.Protected key={routeName} guard={isGranted(permission)}>
          <Stack.Screen name={routeName} />
        </Stack.Protected>
      ))}
    </Stack>
  );
}

/** The stack of the view whose route group is `segment`. A route's directory decides its presentation. */
export function MemberStack({ segment }: { segment: string }): ReactElement | null {
  if (useHasSelectionEnded()) return null;
  return (
    <MembershipProvider>
      <ViewStack segment={segment} />
    </MembershipProvider>
  );
}

const styles = StyleSheet.create({
  closeButton: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
