import { useLingui } from '@lingui/react';
import { UserRound } from 'lucide-react';
import type { ReactElement } from 'react';
import { StreamVideo } from '../../components/stream-video';

const FULL_SIZE_CLASSES = 'absolute inset-0 size-full object-contain';
const INSET_CLASSES = 'absolute right-2 bottom-2 w-1/5 rounded-small border-2 border-on-overlay';

interface CallPictureProps {
  photoUrl: string | null;
  videoStream: MediaStream | null;
}

/** The entry photo, which moves to a corner once the video is live. Neither is cropped. */
export function CallPicture({ photoUrl, videoStream }: CallPictureProps): ReactElement {
  const { i18n } = useLingui();
  return (
    <div className="relative grid min-h-40 flex-1 place-items-center overflow-hidden rounded-card bg-surface">
      {!photoUrl && !videoStream && <UserRound aria-hidden className="size-16 text-text-muted" />}
      {videoStream && (
        <StreamVideo
          stream={videoStream}
          label={i18n.t('Live video')}
          className={FULL_SIZE_CLASSES}
        />
      )}
      {photoUrl && (
        <img
          src={photoUrl}
          alt={i18n.t('The visitor')}
          className={videoStream ? INSET_CLASSES : FULL_SIZE_CLASSES}
        />
      )}
    </div>
  );
}
