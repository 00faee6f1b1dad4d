import { SPACING } from '@foyer/design-tokens';
import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CompactTextProvider } from '../theme/font-scale';
import { createThemedStyles } from '../theme/themed-styles';
import { useScreenStyles } from './screen-styles';
import { useRefreshControl } from './use-refresh-control';

interface DetailScreenProps {
  onRefresh?: () => unknown;
  /** Pinned to the bottom edge, and above the keyboard while that is open. */
  footer?: ReactNode;
  /** Set to false on a route without a native header, to clear the status bar. */
  hasNativeHeader?: boolean;
  children: ReactNode;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
}

export function DetailScreen({
  onRefresh,
  footer,
  hasNativeHeader = true,
  children,
  scrollRef,
}: DetailScreenProps): ReactElement {
  const screenStyles = useScreenStyles();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <View style={[screenStyles.screen, !hasNativeHeader && { paddingTop: insets.top }]}>
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={footerHeight + SPACING.xxxl}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={!footer && { paddingBottom: insets.bottom }}
      >
        <View style={screenStyles.content}>{children}</View>
      </KeyboardAwareScrollView>
      {footer ? (
        // The keyboard covers the bottom inset, so offset.opened cancels that padding.
        <KeyboardStickyView
          offset={{ opened: insets.bottom }}
          style={[styles.footer, { paddingBottom: insets.bottom }]}
        >
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={styles.footerContent}
          >
            <CompactTextProvider>{footer}</CompactTextProvider>
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  footer: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.background },
  footerContent: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
}));
