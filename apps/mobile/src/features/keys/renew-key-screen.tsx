import { useRenewKey } from '@foyer/api-client/keys';
import { KEY_WINDOW_LIMIT, MAX_KEY_WINDOW_DAYS } from '@foyer/contracts/key-window';
import type { SharedKey } from '@foyer/contracts/keys';
import { useLingui } from '@lingui/react';
import type { ReactElement } from 'react';
import { KeyLoader } from './key-loader';
import { RenewalForm } from './renewal-form';

function RenewKeyForm({ sharedKey }: { sharedKey: SharedKey }): ReactElement {
  const { i18n } = useLingui();
  return (
    <RenewalForm
      sharedKey={sharedKey}
      limit={KEY_WINDOW_LIMIT}
      hint={i18n.t('Up to {dayCount} days from now. The link and PIN stay the same.', {
        dayCount: MAX_KEY_WINDOW_DAYS,
      })}
      sendRequest={useRenewKey(sharedKey).mutateAsync}
    />
  );
}

export function RenewKeyScreen(): ReactElement {
  const { i18n } = useLingui();
  return (
    <KeyLoader title={i18n.t('Renew key')}>
      {(sharedKey) => <RenewKeyForm sharedKey={sharedKey} />}
    </KeyLoader>
  );
}
