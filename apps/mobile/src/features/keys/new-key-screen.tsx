import { useDoors } from '@foyer/api-client/doors';
import type { SharedKey } from '@foyer/contracts/keys';
import { DetailScreen, EmptyState } from '@foyer/mobile-ui';
import { useLingui } from '@lingui/react';
import type { ReactElement } from 'react';
import { ScreenLoader } from '../../navigation/screen-loader';
import { useCurrentMembership } from '../memberships/current-membership';
import { NewKeyForm } from './new-key-form';

export function NewKeyScreen({ repeatedKey }: { repeatedKey?: SharedKey }): ReactElement {
  const { i18n } = useLingui();
  const doorsQuery = useDoors(useCurrentMembership().communityId);
  return (
    <ScreenLoader
      title={i18n.t('New key')}
      notFoundTitle={i18n.t('No doors to share')}
      query={doorsQuery}
    >
      {(doors) =>
        doors.some((door) => door.isShareable) ? (
          <NewKeyForm doors={doors.filter((door) => door.isShareable)} repeatedKey={repeatedKey} />
        ) : (
          <DetailScreen>
            <EmptyState
              icon="key-outline"
              title={i18n.t('No doors to share')}
              message={i18n.t(
                'You can share a key once your manager has added a door that your guests may use.',
              )}
            />
          </DetailScreen>
        )
      }
    </ScreenLoader>
  );
}
