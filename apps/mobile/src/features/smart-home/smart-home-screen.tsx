import { EmptyState, TabScreen } from '@foyer/mobile-ui';
import { type ReactElement, useState } from 'react';
import { useCurrentMembership } from '../memberships/current-membership';
import { SmartHomeBrowser } from './smart-home-browser';

export function SmartHomeScreen(): ReactElement {
  const { smartHomeUrl } = useCurrentMembership().community;
  const [reloadCount, setReloadCount] = useState(0);
  const header = { label: 'Your unit', title: 'Smart home' };

  if (!smartHomeUrl) {
    return (
      <TabScreen {...header}>
        <EmptyState
          icon="bulb-outline"
          title="Not connected yet"
          message="Ask your manager to add your community’s smart-home controls."
        />
      </TabScreen>
    );
  }

  // A reload remounts the web view, because Android cannot reuse one whose renderer has exited.
  return (
    <SmartHomeBrowser
      key={`${reloadCount}:${smartHomeUrl}`}
      url={smartHomeUrl}
      header={header}
      onReload={() => setReloadCount(reloadCount + 1)}
    />
  );
}
