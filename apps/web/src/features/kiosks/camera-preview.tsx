import { mergeClassNames } from '@foyer/web-ui/class-names';
import { useLingui } from '@lingui/react';
import type { ReactElement } from 'react';
import { StreamVideo } from '../../components/stream-video';

interface CameraPreviewProps {
  stream: MediaStream;
  className: string;
}

/** The local camera stream, mirrored. */
export function CameraPreview({ stream, className }: CameraPreviewProps): ReactElement {
  const { i18n } = useLingui();
  return (
    <StreamVideo
      stream={stream}
      label={i18n.t('Your camera picture')}
      className={mergeClassNames('shrink-0 -scale-x-100 bg-surface-muted object-cover', className)}
    />
  );
}
