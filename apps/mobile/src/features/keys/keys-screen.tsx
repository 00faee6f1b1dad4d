import { useSharedKeys } from '@foyer/api-client/keys';
import { Banner, Button, PagedList } from '@foyer/mobile-ui';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useIsOffline } from '../../api/connectivity';
import { useCurrentMembership } from '../memberships/current-membership';
import { KeyCard } from './key-card';
import { useKeySections } from './use-key-sections';

function openNewKey(): void {
  router.navigate('/new-key');
}

export function KeysScreen(): ReactElement {
  const sectionProps = useKeySections(useSharedKeys(useCurrentMembership().communityId));
  const isOffline = useIsOffline();

  return (
    <PagedList
      {...sectionProps}
      tabHeader={{
        label: 'Guests',
        title: 'Keys',
        action: <Button label="New key" size="small" onPress={openNewKey} />,
      }}
      header={
        isOffline && (
          <Banner
            tone="warning"
            icon="cloud-offline-outline"
            message="Keys you’ve shared keep working while you’re offline."
          />
        )
      }
      renderItem={(sharedKey) => <KeyCard sharedKey={sharedKey} />}
      empty={{
        icon: 'key-outline',
        title: 'No keys yet',
        message: 'Send a guest or courier a link that opens your doors. They don’t need the app.',
        action: { label: 'Share a key', onPress: openNewKey },
      }}
    />
  );
}
