import { useLingui } from '@lingui/react';
import type { ReactElement } from 'react';
import { KeyLoader } from './key-loader';
import { NewKeyScreen } from './new-key-screen';

export function RepeatKeyScreen(): ReactElement {
  const { i18n } = useLingui();
  return (
    <KeyLoader title={i18n.t('New key')}>
      {(sharedKey) => <NewKeyScreen repeatedKey={sharedKey} />}
    </KeyLoader>
  );
}
