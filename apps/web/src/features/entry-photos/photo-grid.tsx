import { useEntryPhotos } from '@foyer/api-client/entry-photos';
import type { RecallFilter } from '@foyer/contracts/entry-photos';
import { EmptyCard } from '@foyer/web-ui/empty-state';
import { PageSection } from '@foyer/web-ui/page-section';
import { Camera } from 'lucide-react';
import type { ReactElement } from 'react';
import { LoadMoreButton } from '../../components/load-more-button';
import { QueryView } from '../../components/query-view';
import { useCommunity } from '../portal/community-context';
import { PhotoTile } from './photo-tile';

/** Each mount is logged as a recall. */
export function PhotoGrid({ filter }: { filter: RecallFilter }): ReactElement {
  const photosQuery = useEntryPhotos(useCommunity().id, filter);
  return (
    <PageSection title="Photos">
      <QueryView query={photosQuery}>
        {(photos) =>
          photos.length > 0 ? (
            <ul
              aria-label="Photos"
              className="grid grid-cols-[repeat(auto-fill,minmax(8.5rem,1fr))] gap-4 sm:grid-cols-[repeat(auto-fill,minmax(13rem,1fr))]"
            >
              {photos.map((photo) => (
                <li key={photo.id}>
                  <PhotoTile photo={photo} />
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
    </PageSection>
  );
}
