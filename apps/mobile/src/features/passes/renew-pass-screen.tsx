import { useRenewPass } from '@foyer/api-client/passes';
import { PASS_WINDOW_LIMIT } from '@foyer/contracts/key-window';
import type { Pass } from '@foyer/contracts/passes';
import type { ReactElement } from 'react';
import { RenewalForm } from '../keys/renewal-form';
import { PassLoader } from './pass-loader';

function RenewPassForm({ pass }: { pass: Pass }): ReactElement {
  return (
    <RenewalForm
      sharedKey={pass}
      limit={PASS_WINDOW_LIMIT}
      hint="Up to a year from now. The link and PIN stay the same."
      sendRequest={useRenewPass(pass).mutateAsync}
    />
  );
}

export function RenewPassScreen(): ReactElement {
  return <PassLoader title="Renew pass">{(pass) => <RenewPassForm pass={pass} />}</PassLoader>;
}
