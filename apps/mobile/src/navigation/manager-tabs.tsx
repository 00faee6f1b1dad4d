import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { getTabOptions, TabNavigator } from './tab-navigator';

export function ManagerTabs(): ReactElement {
  return (
    <TabNavigator>
      <Tabs.Screen name="index" options={getTabOptions('Home', 'home-outline')} />
      <Tabs.Screen name="tickets" options={getTabOptions('Tickets', 'construct-outline')} />
      <Tabs.Screen name="posts" options={getTabOptions('Posts', 'megaphone-outline')} />
      <Tabs.Screen name="perks" options={getTabOptions('Perks', 'gift-outline')} />
      <Tabs.Screen name="entry-photos" options={getTabOptions('Entry photos', 'images-outline')} />
    </TabNavigator>
  );
}
