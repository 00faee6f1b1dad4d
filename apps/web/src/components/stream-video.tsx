import { type ReactElement, useEffect, useRef } from 'react';

interface StreamVideoProps {
  stream: MediaStream;
  label: string;
  className: string;
}

export function StreamVideo({ stream, label, className }: StreamVideoProps): ReactElement {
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
      aria-label={label}
      autoPlay
      muted
      playsInline
      disablePictureInPicture
      className={className}
    />
  );
}
