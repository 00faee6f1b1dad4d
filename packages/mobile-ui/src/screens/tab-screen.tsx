import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ScreenHeader, type ScreenHeaderProps } from './screen-header';
import { useScreenStyles } from './screen-styles';
import { useRefreshControl } from './use-refresh-control';

interface TabScreenProps extends ScreenHeaderProps {
  onRefresh?: () => unknown;
  children: ReactNode;
}

export function TabScreen({ onRefresh, children, ...headerProps }: TabScreenProps): ReactElement {
  const styles = useScreenStyles();
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <ScrollView
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
      >
        <ScreenHeader {...headerProps} />
        {children}
      </ScrollView>
    </View>
  );
}
