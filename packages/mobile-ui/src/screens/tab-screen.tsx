import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ScreenHeader, type ScreenHeaderProps } from './screen-header';
import { useScreenStyles } from './screen-styles';
import { useRefreshControl } from './use-refresh-control';

interface TabScreenProps extends ScreenHeaderProps {
  onRefresh?: () => unknown;
  /** Set to false when a child with `flex: 1` scrolls by itself. */
  isScrollable?: boolean;
  children: ReactNode;
}

export function TabScreen({
  onRefresh,
  isScrollable = true,
  children,
  ...headerProps
}: TabScreenProps): ReactElement {
  const styles = useScreenStyles();
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);
  const content = (
    <>
      <ScreenHeader {...headerProps} />
      {children}
    </>
  );
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      {isScrollable ? (
        <ScrollView
          contentContainerStyle={styles.content}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
        >
          {content}
        </ScrollView>
      ) : (
        <View style={[styles.screen, styles.content]}>{content}</View>
      )}
    </View>
  );
}
