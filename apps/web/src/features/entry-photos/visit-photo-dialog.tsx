import { useEntryPhoto } from '@foyer/api-client/entry-photos';
import type { EntryPhoto } from '@foyer/contracts/entry-photos';
import { addMinutes } from 'date-fns/addMinutes';
import { subMinutes } from 'date-fns/subMinutes';
import type { ReactElement } from 'react';
import { useCommunity } from '../portal/community-context';
import { PortalLink } from '../portal/portal-link';
import { PhotoDialog, type PhotoNavigationProps } from './photo-dialog';

const NEARBY_MINUTES = 30;

function getNearbyPhotosHref({ kioskId, startedAt }: EntryPhoto): string {
  const from = subMinutes(startedAt, NEARBY_MINUTES).toISOString();
  const to = addMinutes(startedAt, NEARBY_MINUTES).toISOString();
  return `/manage/entry-photos?${new URLSearchParams({ kioskId, from, to })}`;
}

/** Recalls each photo as it is shown. */
export function VisitPhotoDialog(navigationProps: PhotoNavigationProps): ReactElement {
  const photoQuery = useEntryPhoto(useCommunity().id, navigationProps.visitId);
  const rangeLink = photoQuery.data && (
    <PortalLink href={getNearbyPhotosHref(photoQuery.data)}>
      See all visits around this time
    </PortalLink>
  );
  return <PhotoDialog photoQuery={photoQuery} rangeLabel={rangeLink} {...navigationProps} />;
}
