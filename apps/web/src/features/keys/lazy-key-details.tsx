import { useLingui } from '@lingui/react';
import { type ComponentType, lazy, type ReactElement, Suspense } from 'react';
import type { KeyDetailsProps } from './key-details';
import { WarningNote } from './key-messages';

function LoadFailureNote(): ReactElement {
  const { i18n } = useLingui();
  return (
    <WarningNote>
      {i18n.t('The times and directions didn’t load. Check your signal, then reload the page.')}
    </WarningNote>
  );
}

const KeyDetails = lazy<ComponentType<KeyDetailsProps>>(() =>
  import('./key-details').then(
    (module) => ({ default: module.KeyDetails }),
    () => ({ default: LoadFailureNote }),
  ),
);

/** Date formatting, the time-zone table and the directions are downloaded only once Open works. */
export function LazyKeyDetails(props: KeyDetailsProps): ReactElement {
  return (
    <Suspense fallback={<div className="h-27 rounded-card bg-border motion-safe:animate-pulse" />}>
      <KeyDetails {...props} />
    </Suspense>
  );
}
