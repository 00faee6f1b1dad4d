import { useLingui } from '@lingui/react';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useCurrentMembership, useHasMovedIn } from '../features/memberships/current-membership';
import { getTabOptions, TabNavigator } from './tab-navigator';

export function ResidentTabs(): ReactElement {
  const { i18n } = useLingui();
  const { community } = useCurrentMembership();
  const hasMovedIn = useHasMovedIn();

  return (
    <TabNavigator>
      <Tabs.Screen name="index" options={getTabOptions(i18n.t('Home'), 'home-outline')} />
      <Tabs.Protected guard={hasMovedIn}>
        <Tabs.Screen name="keys" options={getTabOptions(i18n.t('Keys'), 'key-outline')} />
        <Tabs.Screen name="perks" options={getTabOptions(i18n.t('Perks'), 'gift-outline')} />
        <Tabs.Screen
          name="maintenance"
          options={getTabOptions(
            i18n.t({ id: 'tickets.tab', message: 'Maintenance' }),
            'construct-outline',
          )}
        />
      </Tabs.Protected>
      <Tabs.Screen
        name="community"
        options={getTabOptions(i18n.t('Community'), 'people-outline')}
      />
      <Tabs.Protected guard={hasMovedIn && community.smartHomeEnabled}>
        <Tabs.Screen
          name="smart-home"
          options={getTabOptions(i18n.t('Smart home'), 'bulb-outline')}
        />
      </Tabs.Protected>
    </TabNavigator>
  );
}
