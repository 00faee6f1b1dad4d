import type { EntryPhoto } from '@foyer/contracts/entry-photos';
import { formatDateTime } from '@foyer/contracts/time-format';
import { formatPhotoFileName, summarizeVisit } from '@foyer/contracts/visit-outcome';
import { Button } from '@foyer/web-ui/button';
import { getButtonClasses } from '@foyer/web-ui/button-classes';
import { Dialog } from '@foyer/web-ui/dialog';
import { ChevronLeft, ChevronRight, Download } from 'lucide-react';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import type { PagingState } from '../../components/load-more-button';
import { type QueryState, QueryView } from '../../components/query-view';
import { useKeyDown } from '../../components/use-key-down';
import { useCommunity } from '../portal/community-context';
import { EntryImage } from './entry-image';

export interface PhotoNavigationProps {
  visitId: string;
  /** The loaded visits that Previous and Next go through. */
  visitIds: string[];
  /** The query that loads more of `visitIds`. */
  paging: PagingState;
  onSelect: (visitId: string) => void;
  onClose: () => void;
}

interface PhotoDialogProps extends PhotoNavigationProps {
  photoQuery: QueryState<EntryPhoto>;
  /** The range that the photo belongs to. */
  rangeLabel: ReactNode;
}

export function PhotoDialog({
  photoQuery,
  rangeLabel,
  visitId,
  visitIds,
  paging: { hasNextPage, fetchNextPage },
  onSelect,
  onClose,
}: PhotoDialogProps): ReactElement {
  const { timezone } = useCommunity();
  const photo = photoQuery.data;
  const index = visitIds.indexOf(visitId);
  const previousId = visitIds[index - 1];
  const nextId = index === -1 ? undefined : visitIds[index + 1];

  function selectVisit(id: string | undefined): void {
    if (id) onSelect(id);
  }

  useKeyDown(({ key }) => {
    if (key === 'ArrowLeft') selectVisit(previousId);
    if (key === 'ArrowRight') selectVisit(nextId);
  });

  useEffect(() => {
    if (!nextId && hasNextPage) fetchNextPage?.();
  }, [nextId, hasNextPage, fetchNextPage]);

  return (
    <Dialog
      title={photo ? formatDateTime(photo.startedAt, timezone) : 'Entry photo'}
      description={
        photo && (
          <>
            <p className="font-semibold text-text">{summarizeVisit(photo)}</p>
            <p>
              {photo.kioskName} · {rangeLabel}
            </p>
          </>
        )
      }
      // A fixed height keeps Next under the pointer while a photo loads.
      className="h-[92dvh] sm:max-w-[min(56rem,90dvh)]"
      footer={
        <>
          {photo?.photoUrl && (
            <a
              href={photo.photoUrl}
              download={formatPhotoFileName(photo, timezone)}
              className={getButtonClasses({ variant: 'secondary', className: 'mr-auto' })}
            >
              <Download aria-hidden />
              Download
            </a>
          )}
          <Button
            variant="secondary"
            icon={<ChevronLeft aria-hidden />}
            disabled={!previousId}
            onClick={() => selectVisit(previousId)}
          >
            Previous
          </Button>
          <Button variant="secondary" disabled={!nextId} onClick={() => selectVisit(nextId)}>
            Next
            <ChevronRight aria-hidden />
          </Button>
        </>
      }
      onClose={onClose}
    >
      <QueryView query={photoQuery}>
        {({ id, photoUrl }) => (
          <EntryImage
            key={id}
            url={photoUrl}
            alt="The visitor at the kiosk"
            className="h-full min-h-40 overflow-hidden rounded-panel *:object-contain"
            failureMessage="This photo didn’t load. Reload the page to try again."
          />
        )}
      </QueryView>
    </Dialog>
  );
}
