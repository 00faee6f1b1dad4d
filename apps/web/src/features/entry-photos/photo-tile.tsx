import type { EntryPhoto } from '@foyer/contracts/entry-photos';
import { formatDateTime } from '@foyer/contracts/time-format';
import { describeVisitOutcome, formatVisitedName } from '@foyer/contracts/visit-outcome';
import { Dialog } from '@foyer/web-ui/dialog';
import { type ReactElement, useState } from 'react';
import { useCommunity } from '../portal/community-context';
import { EntryImage } from './entry-image';

export function PhotoTile({ photo }: { photo: EntryPhoto }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const time = formatDateTime(photo.startedAt, useCommunity().timezone);
  const summary = `${formatVisitedName(photo)} · ${describeVisitOutcome(photo)}`;

  return (
    <>
      <button
        type="button"
        aria-haspopup="dialog"
        className="flex size-full flex-col overflow-hidden rounded-panel border bg-surface text-left shadow-card transition hover:border-accent"
        onClick={() => setIsOpen(true)}
      >
        <EntryImage url={photo.thumbnailUrl} alt="" className="object-cover" />
        <span className="px-3 pt-3 font-semibold text-sm">{time}</span>
        <span className="wrap-anywhere px-3 pt-0.5 pb-3 text-text-muted text-xs">{summary}</span>
      </button>
      {isOpen && (
        <Dialog
          title={time}
          description={summary}
          className="sm:max-w-[min(56rem,90dvh)]"
          onClose={() => setIsOpen(false)}
        >
          <div className="overflow-hidden rounded-panel">
            <EntryImage
              url={photo.photoUrl}
              alt="The visitor at the kiosk"
              className="object-contain"
            />
          </div>
        </Dialog>
      )}
    </>
  );
}
