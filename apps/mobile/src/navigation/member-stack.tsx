import { Icon, MIN_TOUCH_TARGET, SpringPressable } from '@foyer/mobile-ui';
import { type NativeStackNavigationOptions, router, Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { MembershipProvider } from '../features/memberships/current-membership';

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
  return (
    <SpringPressable
      accessibilityLabel="Close"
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

function getScreenOptions(routeName: string): NativeStackNavigationOptions {
  if (routeName === '(tabs)') return { headerShown: false, title: 'Back' };
  return isModalRoute(routeName) ? MODAL_OPTIONS : DETAIL_OPTIONS;
}

/** The stack of one view. A route's directory decides its presentation, so none is listed here. */
export function MemberStack(): ReactElement {
  return (
    <MembershipProvider>
      <Stack screenOptions={({ route }) => getScreenOptions(route.name)} />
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
