import { useKeyOpenings, useSharedKey } from '@foyer/api-client/keys';
import { Card, PagedList, SectionHeader } from '@foyer/mobile-ui';
import { useLingui } from '@lingui/react';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ScreenLoader } from '../../navigation/screen-loader';
import { useCurrentMembership } from '../memberships/current-membership';
import { KeyActions } from './key-actions';
import { KeyOpeningRow } from './key-opening-row';
import { KeyPinPanel } from './key-pin-panel';
import { KeySummary } from './key-summary';

export function KeyDetailScreen(): ReactElement {
  const { i18n } = useLingui();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { communityId } = useCurrentMembership();
  const keyQuery = useSharedKey(communityId, id);
  const openingsQuery = useKeyOpenings(communityId, id);

  function refetchQueries(): Promise<unknown> {
    return Promise.all([keyQuery.refetch(), openingsQuery.refetch()]);
  }

  return (
    <ScreenLoader
      title={i18n.t('Key')}
      notFoundTitle={i18n.t('This key is no longer available')}
      query={keyQuery}
    >
      {(sharedKey) => (
        <PagedList
          query={{ ...openingsQuery, refetch: refetchQueries }}
          layout="rows"
          header={
            <>
              <Card>
                <KeySummary sharedKey={sharedKey} />
                <KeyPinPanel sharedKey={sharedKey} />
              </Card>
              <KeyActions sharedKey={sharedKey} />
              <SectionHeader title={i18n.t('Openings')} />
            </>
          }
          renderItem={(opening) => <KeyOpeningRow opening={opening} />}
          empty={{
            icon: 'footsteps-outline',
            title: i18n.t('No openings'),
            message: i18n.t('Each use of this key is listed here.'),
          }}
        />
      )}
    </ScreenLoader>
  );
}
