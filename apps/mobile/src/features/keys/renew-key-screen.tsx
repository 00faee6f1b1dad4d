import { useRenewKey } from '@foyer/api-client/keys';
import { KEY_WINDOW_LIMIT, MAX_KEY_WINDOW_DAYS } from '@foyer/contracts/key-window';
import type { SharedKey } from '@foyer/contracts/keys';
import type { ReactElement } from 'react';
import { KeyLoader } from './key-loader';
import { RenewalForm } from './renewal-form';

function RenewKeyForm({ sharedKey }: { sharedKey: SharedKey }): ReactElement {
  return (
    <RenewalForm
      sharedKey={sharedKey}
      limit={KEY_WINDOW_LIMIT}
      hint={`Up to ${MAX_KEY_WINDOW_DAYS} days from now. The link and PIN stay the same.`}
      sendRequest={useRenewKey(sharedKey).mutateAsync}
    />
  );
}

export function RenewKeyScreen(): ReactElement {
  return (
    <KeyLoader title="Renew key">{(sharedKey) => <RenewKeyForm sharedKey={sharedKey} />}</KeyLoader>
  );
}
