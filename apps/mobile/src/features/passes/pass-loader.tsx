import { usePass } from '@foyer/api-client/passes';
import type { Pass } from '@foyer/contracts/passes';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ScreenLoader } from '../../navigation/screen-loader';
import { useCurrentMembership } from '../memberships/current-membership';

interface PassLoaderProps {
  title: string;
  children: (pass: Pass) => ReactElement;
}

/** Loads the pass that the route's `id` names. */
export function PassLoader(props: PassLoaderProps): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const passQuery = usePass(useCurrentMembership().communityId, id);
  return (
    <ScreenLoader notFoundTitle="This pass is no longer available" query={passQuery} {...props} />
  );
}
