import { CameraOff } from 'lucide-react';
import Image from 'next/image';
import { type ReactElement, useState } from 'react';

interface EntryImageProps {
  url: string | null;
  alt: string;
  className: string;
}

export function EntryImage({ url, alt, className }: EntryImageProps): ReactElement {
  const [hasFailed, setHasFailed] = useState(false);
  return (
    <span className="relative flex aspect-4/3 w-full flex-col items-center justify-center gap-2 bg-surface-muted p-4 text-center text-sm text-text-muted">
      {url && !hasFailed ? (
        // The optimizer would cache a private photo beyond the expiry of its signed URL.
        <Image
          unoptimized
          fill
          src={url}
          alt={alt}
          className={className}
          onError={() => setHasFailed(true)}
        />
      ) : (
        <>
          <CameraOff aria-hidden className="size-6" />
          {url ? 'This photo didn’t load. Choose Show photos again.' : 'No photo was taken'}
        </>
      )}
    </span>
  );
}
