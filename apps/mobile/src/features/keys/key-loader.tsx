import { useSharedKey } from '@foyer/api-client/keys';
import type { SharedKey } from '@foyer/contracts/keys';
import { useLingui } from '@lingui/react';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ScreenLoader } from '../../navigation/screen-loader';
import { useCurrentMembership } from '../memberships/current-membership';

interface KeyLoaderProps {
  title: string;
  children: (sharedKey: SharedKey) => ReactElement;
}

/** Loads the key that the route's `id` names. */
export function KeyLoader(props: KeyLoaderProps): ReactElement {
  const { i18n } = useLingui();
  const { id } = useLocalSearchParams<{ id: string }>();
  const keyQuery = useSharedKey(useCurrentMembership().communityId, id);
  return (
    <ScreenLoader
      notFoundTitle={i18n.t('This key is no longer available')}
      query={keyQuery}
      {...props}
    />
  );
}
