import { useSharedKeys } from '@foyer/api-client/keys';
import { Banner, Button, PagedList } from '@foyer/mobile-ui';
import { useLingui } from '@lingui/react';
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
  const { i18n } = useLingui();
  const sectionProps = useKeySections(useSharedKeys(useCurrentMembership().communityId));
  const isOffline = useIsOffline();

  return (
    <PagedList
      {...sectionProps}
      tabHeader={{
        label: i18n.t('Guests'),
        title: i18n.t('Keys'),
        action: <Button label={i18n.t('New key')} size="small" onPress={openNewKey} />,
      }}
      header={
        isOffline && (
          <Banner
            tone="warning"
            icon="cloud-offline-outline"
            message={i18n.t('Keys you’ve shared keep working while you’re offline.')}
          />
        )
      }
      renderItem={(sharedKey) => <KeyCard sharedKey={sharedKey} />}
      empty={{
        icon: 'key-outline',
        title: i18n.t('No keys yet'),
        message: i18n.t(
          'Send a guest or courier a link that opens your doors. They don’t need the app.',
        ),
        action: { label: i18n.t('Share a key'), onPress: openNewKey },
      }}
    />
  );
}
