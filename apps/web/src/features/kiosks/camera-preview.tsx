import { mergeClassNames } from '@foyer/web-ui/class-names';
import { useLingui } from '@lingui/react';
import { type ReactElement, useEffect, useRef } from 'react';

interface CameraPreviewProps {
  stream: MediaStream;
  className: string;
}

/** The local camera stream, mirrored. */
export function CameraPreview({ stream, className }: CameraPreviewProps): ReactElement {
  const { i18n } = useLingui();
  const videoRef = useRef<HTMLVideoElement>(null);
  useEffect(() => {
    const video = videoRef.current;
    if (!video) return;
    video.srcObject = stream;
    // A removed element holds capture buffers until it is garbage collected, which stalls the camera.
    return () => {
      video.srcObject = null;
    };
  }, [stream]);

  return (
    <video
      ref={videoRef}
      aria-label={i18n.t('Your camera picture')}
      autoPlay
      muted
      playsInline
      disablePictureInPicture
      className={mergeClassNames('shrink-0 -scale-x-100 bg-surface-muted object-cover', className)}
    />
  );
}
