import { useDoors } from '@foyer/api-client/doors';
import type { SharedKey } from '@foyer/contracts/keys';
import { DetailScreen, EmptyState } from '@foyer/mobile-ui';
import type { ReactElement } from 'react';
import { ScreenLoader } from '../../navigation/screen-loader';
import { useCurrentMembership } from '../memberships/current-membership';
import { NewKeyForm } from './new-key-form';

export function NewKeyScreen({ repeatedKey }: { repeatedKey?: SharedKey }): ReactElement {
  const doorsQuery = useDoors(useCurrentMembership().communityId);
  return (
    <ScreenLoader title="New key" notFoundTitle="No doors to share" query={doorsQuery}>
      {(doors) =>
        doors.some((door) => door.isShareable) ? (
          <NewKeyForm doors={doors.filter((door) => door.isShareable)} repeatedKey={repeatedKey} />
        ) : (
          <DetailScreen>
            <EmptyState
              icon="key-outline"
              title="No doors to share"
              message="You can share a key once your manager has added a door that your guests may use."
            />
          </DetailScreen>
        )
      }
    </ScreenLoader>
  );
}
