import { useEntryPhotos } from '@foyer/api-client/entry-photos';
import type { RecallFilter } from '@foyer/contracts/entry-photos';
import { formatRecallRange } from '@foyer/contracts/visit-outcome';
import { EmptyCard } from '@foyer/web-ui/empty-state';
import { PageSection } from '@foyer/web-ui/page-section';
import { Camera } from 'lucide-react';
import { type ReactElement, useState } from 'react';
import { combineQueries } from '../../components/combine-queries';
import { LoadMoreButton } from '../../components/load-more-button';
import { QueryView } from '../../components/query-view';
import { useCommunity } from '../portal/community-context';
import { PhotoDialog } from './photo-dialog';
import { PhotoTile } from './photo-tile';

interface PhotoGridProps {
  filter: RecallFilter;
  kioskName: string;
}

/** Each mount is logged as a recall. */
export function PhotoGrid({ filter, kioskName }: PhotoGridProps): ReactElement {
  const community = useCommunity();
  const photosQuery = useEntryPhotos(community.id, filter);
  const [openVisitId, setOpenVisitId] = useState<string>();
  const loadedPhotos = photosQuery.data ?? [];
  const rangeLabel = formatRecallRange(filter, community.timezone);

  return (
    <PageSection title="Photos">
      <p className="-mt-2 text-sm text-text-muted">
        {kioskName} · {rangeLabel}
      </p>
      <QueryView query={photosQuery}>
        {(photos) =>
          photos.length > 0 ? (
            <ul
              aria-label="Photos"
              className="grid grid-cols-[repeat(auto-fill,minmax(8.5rem,1fr))] gap-4 sm:grid-cols-[repeat(auto-fill,minmax(13rem,1fr))]"
            >
              {photos.map((photo) => (
                <li key={photo.id}>
                  <PhotoTile photo={photo} onOpen={() => setOpenVisitId(photo.id)} />
                </li>
              ))}
            </ul>
          ) : (
            <EmptyCard
              icon={Camera}
              title="No visits in this range"
              message="Try other times or another kiosk."
            />
          )
        }
      </QueryView>
      {photosQuery.hasNextPage && (
        <LoadMoreButton query={photosQuery} label="Load more photos" className="self-center" />
      )}
      {openVisitId && (
        <PhotoDialog
          photoQuery={combineQueries(
            [photosQuery],
            loadedPhotos.find(({ id }) => id === openVisitId),
          )}
          rangeLabel={rangeLabel}
          visitId={openVisitId}
          visitIds={loadedPhotos.map(({ id }) => id)}
          paging={photosQuery}
          onSelect={setOpenVisitId}
          onClose={() => setOpenVisitId(undefined)}
        />
      )}
    </PageSection>
  );
}
