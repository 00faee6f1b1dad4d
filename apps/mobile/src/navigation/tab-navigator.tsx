import {
  createThemedStyles,
  Icon,
  type IconName,
  MIN_TOUCH_TARGET,
  RADII,
  SPACING,
  SpringPressable,
  Text,
} from '@foyer/mobile-ui';
import { type BottomTabBarProps, type BottomTabNavigationOptions, Tabs } from 'expo-router/js-tabs';
import type { PropsWithChildren, ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { OfflineNotice } from './offline-notice';

const ICON_SIZE = 22;
const MAX_LABEL_SCALE = 1.2;
/** The mean tab width that the labels need at a font scale of 1. */
const MIN_MEAN_TAB_WIDTH = 60;
/** Fits the longest label and a margin. Below it, each tab is as wide as its own label. */
const MIN_EQUAL_TAB_WIDTH = 77;

export function getTabOptions(title: string, icon: IconName): BottomTabNavigationOptions {
  return {
    title,
    tabBarIcon: ({ focused }) => (
      <Icon name={icon} size={ICON_SIZE} color={focused ? 'accent' : 'textMuted'} />
    ),
  };
}

function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const meanTabWidth = width / state.routes.length;
  const maxLabelScale = Math.max(1, Math.min(meanTabWidth / MIN_MEAN_TAB_WIDTH, MAX_LABEL_SCALE));
  const hasEqualTabs = meanTabWidth >= MIN_EQUAL_TAB_WIDTH * Math.min(fontScale, maxLabelScale);

  function selectTab({ key, name, params }: { key: string; name: string; params?: object }): void {
    const event = navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    // `params` holds the tab's selected segment.
    if (!event.defaultPrevented) navigation.navigate(name, params);
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const { title, tabBarIcon } = descriptors[route.key]?.options ?? {};
        const isSelected = index === state.index;
        return (
          <SpringPressable
            key={route.key}
            accessibilityRole="tab"
            accessibilityLabel={title}
            aria-selected={isSelected}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={title}
            onPress={() => selectTab(route)}
            style={[styles.tab, hasEqualTabs ? styles.equalTab : styles.fittedTab]}
          >
            <View style={[styles.icon, isSelected && styles.selectedIcon]}>
              {tabBarIcon?.({ focused: isSelected, size: ICON_SIZE, color: 'transparent' })}
            </View>
            <Text
              variant="tab"
              color={isSelected ? 'accent' : 'textMuted'}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={maxLabelScale}
            >
              {title}
            </Text>
          </SpringPressable>
        );
      })}
    </View>
  );
}

export function TabNavigator({ children }: PropsWithChildren): ReactElement {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={(props) => (
        <>
          <OfflineNotice />
          <TabBar {...props} />
        </>
      )}
    >
      {children}
    </Tabs>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    gap: 2,
    minWidth: MIN_TOUCH_TARGET,
    paddingVertical: 6,
  },
  equalTab: { flexBasis: 0 },
  fittedTab: { paddingHorizontal: SPACING.xxs },
  // Without overflow: 'hidden', Android loses the radius when the background appears later.
  icon: {
    width: 40,
    marginHorizontal: -SPACING.xxs,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
    overflow: 'hidden',
  },
  selectedIcon: { backgroundColor: colors.accentSubtle },
}));
