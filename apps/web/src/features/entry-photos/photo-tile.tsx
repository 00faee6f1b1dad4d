import type { EntryPhoto } from '@foyer/contracts/entry-photos';
import { formatDateTime } from '@foyer/contracts/time-format';
import { summarizeVisit } from '@foyer/contracts/visit-outcome';
import { mergeClassNames } from '@foyer/web-ui/class-names';
import type { ReactElement } from 'react';
import { useCommunity } from '../portal/community-context';
import { EntryImage } from './entry-image';

interface PhotoTileProps {
  photo: EntryPhoto;
  onOpen: () => void;
}

export function PhotoTile({ photo, onOpen }: PhotoTileProps): ReactElement {
  const time = formatDateTime(photo.startedAt, useCommunity().timezone);
  return (
    <button
      type="button"
      aria-haspopup="dialog"
      className="flex size-full flex-col overflow-hidden rounded-panel border bg-surface text-left shadow-card transition hover:border-accent"
      onClick={onOpen}
    >
      <EntryImage
        url={photo.thumbnailUrl}
        alt=""
        className="aspect-4/3 *:object-cover"
        failureMessage="This photo didn’t load. Choose Show photos again."
      />
      <span className="px-3 pt-3 font-semibold text-sm">{time}</span>
      <span
        className={mergeClassNames(
          'wrap-anywhere px-3 pt-0.5 pb-3 text-xs',
          photo.isWrongPin ? 'font-semibold text-danger' : 'text-text-muted',
        )}
      >
        {summarizeVisit(photo)}
      </span>
    </button>
  );
}
