import { mergeClassNames } from '@foyer/web-ui/class-names';
import { CameraOff } from 'lucide-react';
import Image from 'next/image';
import { type ReactElement, useState } from 'react';

interface EntryImageProps {
  url: string | null;
  alt: string;
  /** Sets the frame's size, and how the image fits it. */
  className: string;
  failureMessage: string;
}

export function EntryImage({ url, alt, className, failureMessage }: EntryImageProps): ReactElement {
  const [hasFailed, setHasFailed] = useState(false);
  return (
    <span
      className={mergeClassNames(
        'relative flex w-full flex-col items-center justify-center gap-2 bg-surface-muted p-4 text-center text-sm text-text-muted',
        className,
      )}
    >
      {url && !hasFailed ? (
        // The optimizer would cache a private photo beyond the expiry of its signed URL.
        <Image unoptimized fill src={url} alt={alt} onError={() => setHasFailed(true)} />
      ) : (
        <>
          <CameraOff aria-hidden className="size-6" />
          {url ? failureMessage : 'No photo was taken'}
        </>
      )}
    </span>
  );
}
