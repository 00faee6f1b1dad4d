import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { usePermissionCheck } from '../features/memberships/current-membership';
import { getTabOptions, TabNavigator } from './tab-navigator';

export function ManagerTabs(): ReactElement {
  const isGranted = usePermissionCheck();

  return (
    <TabNavigator>
      <Tabs.Screen name="index" options={getTabOptions('Home', 'home-outline')} />
      <Tabs.Protected guard={isGranted('tickets.open_board')}>
        <Tabs.Screen name="tickets" options={getTabOptions('Tickets', 'construct-outline')} />
      </Tabs.Protected>
      <Tabs.Protected guard={isGranted('notices.post')}>
        <Tabs.Screen name="posts" options={getTabOptions('Posts', 'megaphone-outline')} />
      </Tabs.Protected>
      <Tabs.Protected guard={isGranted('rewards.hand_over')}>
        <Tabs.Screen name="perks" options={getTabOptions('Perks', 'gift-outline')} />
      </Tabs.Protected>
      <Tabs.Protected guard={isGranted('entry_photos.recall')}>
        <Tabs.Screen
          name="entry-photos"
          options={getTabOptions('Entry photos', 'images-outline')}
        />
      </Tabs.Protected>
    </TabNavigator>
  );
}
