import { ThemeProvider, ToastHost } from '@foyer/mobile-ui';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { ApiProvider } from '../api/api-provider';
import { QueryProvider } from '../api/query-provider';
import { InviteLinkNavigator } from '../features/invites/invite-link-navigator';
import { LanguageSync } from '../features/languages/language-sync';
import { MemberServices } from '../member-services';
import { LaunchLinkNavigator } from './launch-link-navigator';
import { NavigationThemeProvider } from './navigation-theme-provider';
import { RootNavigator } from './root-navigator';
import { ScreenChangeGuardProvider } from './screen-change-guard';
import { StartupLoader } from './startup-loader';

export function RootLayout(): ReactElement {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ThemeProvider>
          <QueryProvider>
            <StartupLoader>
              <ApiProvider>
                <NavigationThemeProvider>
                  <ScreenChangeGuardProvider>
                    <RootNavigator />
                  </ScreenChangeGuardProvider>
                </NavigationThemeProvider>
                <LaunchLinkNavigator />
                <InviteLinkNavigator />
                <LanguageSync />
                <MemberServices />
              </ApiProvider>
            </StartupLoader>
          </QueryProvider>
          <StatusBar style="auto" />
          <ToastHost />
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
