import type { SharedKey } from '@foyer/contracts/keys';
import { Button } from '@foyer/mobile-ui';
import { useLingui } from '@lingui/react';
import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { useCurrentMembership } from '../memberships/current-membership';
import { shareKeyLink } from './key-link-actions';

/** iOS presents nothing while the form's modal is still closing, and this screen gets no event for that. */
const MODAL_DISMISSAL_MS = 600;

/** Also opens the share sheet by itself on the screen of a key that has just been created. */
export function ShareKeyButton({ sharedKey }: { sharedKey: SharedKey }): ReactElement {
  const { i18n } = useLingui();
  const { isNew } = useLocalSearchParams<{ isNew?: string }>();
  const { community } = useCurrentMembership();
  const shareKey = (): Promise<void> => shareKeyLink(sharedKey, community);

  const shareNewKey = useEffectEvent(shareKey);
  useEffect(() => {
    if (!isNew) return;
    const timer = setTimeout(() => shareNewKey(), MODAL_DISMISSAL_MS);
    return () => clearTimeout(timer);
  }, [isNew]);

  return <Button label={i18n.t('Share again')} icon="share-outline" onPress={shareKey} />;
}
