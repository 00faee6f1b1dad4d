import { Row, RowGroup } from '@foyer/mobile-ui';
import { useLingui } from '@lingui/react';
import type { ReactElement } from 'react';
import { useAdapters } from '../../adapters/adapters';
import { useServerOrigin } from '../auth/session-store';
import { setPendingInvite } from '../invites/pending-invite';
import { getServerHost } from './server-address';
import { selectServer } from './server-selection';

function changeServer(): Promise<void> {
  setPendingInvite(null);
  return selectServer(null);
}

/** Names the server that the user is about to sign in to, unless the build has only one. */
export function ServerRow(): ReactElement | null {
  const { i18n } = useLingui();
  const { fixedOrigin } = useAdapters().apiTransport;
  const origin = useServerOrigin();
  if (fixedOrigin) return null;
  return (
    <RowGroup>
      <Row
        title={getServerHost(origin)}
        subtitle={i18n.t('Change address')}
        icon="globe-outline"
        tone="neutral"
        onPress={changeServer}
      />
    </RowGroup>
  );
}
