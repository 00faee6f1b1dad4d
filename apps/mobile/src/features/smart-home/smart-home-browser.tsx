import {
  createThemedStyles,
  ErrorState,
  IconButton,
  ScreenHeader,
  type ScreenHeaderProps,
  SkeletonCards,
  SPACING,
} from '@foyer/mobile-ui';
import { useLingui } from '@lingui/react';
import { useIsFocused } from 'expo-router';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { BackHandler, Platform, ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAdapters } from '../../adapters/adapters';
import type { WebViewHandle } from '../../adapters/web-view';
import { useIsOffline } from '../../api/connectivity';
import { markOriginCurrent, useOriginToErase } from './origin-store';

interface SmartHomeBrowserProps {
  url: string;
  header: ScreenHeaderProps;
  onReload: () => void;
}

export function SmartHomeBrowser({ url, header, onReload }: SmartHomeBrowserProps): ReactElement {
  const { i18n } = useLingui();
  const { WebStorageEraser, WebView } = useAdapters();
  const originToErase = useOriginToErase(url);
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isOffline = useIsOffline();
  const webViewRef = useRef<WebViewHandle>(null);
  const [hasLoaded, setHasLoaded] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  const [hasHistory, setHasHistory] = useState(false);
  const canGoBack = hasHistory && !hasFailed;

  useEffect(() => {
    if (!isFocused || !canGoBack) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      webViewRef.current?.goBack();
      return true;
    });
    return () => subscription.remove();
  }, [isFocused, canGoBack]);

  const actions = (
    <>
      {canGoBack && (
        <IconButton
          icon="chevron-back"
          accessibilityLabel={i18n.t('Previous page')}
          onPress={() => webViewRef.current?.goBack()}
        />
      )}
      <IconButton icon="refresh-outline" accessibilityLabel={i18n.t('Reload')} onPress={onReload} />
    </>
  );

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <View style={styles.content}>
        <ScreenHeader {...header} action={actions} />
      </View>
      {hasFailed ? (
        <ScrollView contentContainerStyle={styles.content}>
          <ErrorState
            title={isOffline ? i18n.t('You’re offline') : i18n.t('The controls didn’t load')}
            onRetry={onReload}
          />
        </ScrollView>
      ) : (
        // keyboard-controller turns off Android's window resizing. The iOS web view scrolls by itself.
        <KeyboardAvoidingView
          behavior="padding"
          enabled={Platform.OS === 'android'}
          style={styles.page}
        >
          {originToErase ? (
            <WebStorageEraser
              key={originToErase}
              origin={originToErase}
              onErase={() => markOriginCurrent(originToErase)}
              onError={() => setHasFailed(true)}
            />
          ) : (
            <WebView
              ref={webViewRef}
              url={url}
              onLoad={() => setHasLoaded(true)}
              onError={() => setHasFailed(true)}
              onNavigate={(page) => {
                markOriginCurrent(page.url);
                setHasHistory(page.canGoBack);
              }}
              onFrameLoad={markOriginCurrent}
            />
          )}
          {!hasLoaded && (
            <View style={[styles.content, styles.placeholder]}>
              <SkeletonCards />
            </View>
          )}
        </KeyboardAvoidingView>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md, paddingBottom: SPACING.xs },
  page: { flex: 1, borderTopWidth: 1, borderTopColor: colors.border },
  placeholder: { position: 'absolute', inset: 0, backgroundColor: colors.background },
}));
