import { EmptyState, TabScreen } from '@foyer/mobile-ui';
import { useLingui } from '@lingui/react';
import { type ReactElement, useState } from 'react';
import { useCurrentMembership } from '../memberships/current-membership';
import { SmartHomeBrowser } from './smart-home-browser';

export function SmartHomeScreen(): ReactElement {
  const { i18n } = useLingui();
  const { smartHomeUrl } = useCurrentMembership().community;
  const [reloadCount, setReloadCount] = useState(0);
  const header = {
    label: i18n.t({ id: 'smart_home.label', message: 'Your unit' }),
    title: i18n.t('Smart home'),
  };

  if (!smartHomeUrl) {
    return (
      <TabScreen {...header}>
        <EmptyState
          icon="bulb-outline"
          title={i18n.t('Not connected yet')}
          message={i18n.t('Ask your manager to add your community’s smart-home controls.')}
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
