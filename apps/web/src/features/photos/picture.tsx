import type { Photo } from '@foyer/contracts/photos';
import type { LucideIcon } from 'lucide-react';
import Image from 'next/image';
import type { ReactElement } from 'react';

// Both images are unoptimized, because the optimizer's cache would outlast a signed URL.

/** Cropped as on the phone's cards. Renders nothing without a picture. */
export function Picture({ picture }: { picture: Photo | null }): ReactElement | null {
  if (!picture) return null;
  return (
    <span className="relative block aspect-video w-full overflow-hidden rounded-panel bg-surface-muted">
      <Image unoptimized fill src={picture.url} alt="" className="object-cover" />
    </span>
  );
}

interface PictureThumbnailProps {
  picture: Pick<Photo, 'thumbnailUrl'> | null;
  /** Stands in for a missing picture. */
  icon: LucideIcon;
  sizeClass?: string;
}

export function PictureThumbnail({
  picture,
  icon: Icon,
  sizeClass = 'size-10',
}: PictureThumbnailProps): ReactElement {
  return (
    <span
      className={`relative flex shrink-0 items-center justify-center overflow-hidden rounded-panel bg-surface-muted text-text-muted ${sizeClass}`}
    >
      <Icon aria-hidden className="size-5" strokeWidth={1.75} />
      {picture && (
        <Image unoptimized fill src={picture.thumbnailUrl} alt="" className="object-cover" />
      )}
    </span>
  );
}

interface PictureTitleProps extends PictureThumbnailProps {
  title: string;
  subtitle?: string;
}

/** The first cell of a post, a video or a perk in a table. */
export function PictureTitle({
  title,
  subtitle,
  ...thumbnailProps
}: PictureTitleProps): ReactElement {
  return (
    <span className="flex items-center gap-3">
      <PictureThumbnail {...thumbnailProps} />
      <span className="min-w-0">
        {title}
        {subtitle && <span className="block font-normal text-text-muted">{subtitle}</span>}
      </span>
    </span>
  );
}
