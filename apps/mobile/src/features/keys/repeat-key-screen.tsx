import type { ReactElement } from 'react';
import { KeyLoader } from './key-loader';
import { NewKeyScreen } from './new-key-screen';

export function RepeatKeyScreen(): ReactElement {
  return (
    <KeyLoader title="New key">{(sharedKey) => <NewKeyScreen repeatedKey={sharedKey} />}</KeyLoader>
  );
}
