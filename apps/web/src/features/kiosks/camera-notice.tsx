import type { ReactElement } from 'react';
import { CameraPreview } from './camera-preview';

interface CameraNoticeProps {
  stream: MediaStream | null;
  text: string;
}

export function CameraNotice({ stream, text }: CameraNoticeProps): ReactElement | null {
  if (!stream) return null;
  return (
    <div className="flex items-center gap-4">
      <p className="text-sm text-text-muted sm:w-44 sm:text-right">{text}</p>
      <CameraPreview stream={stream} className="h-20 w-16 rounded-t-4xl rounded-b-small" />
    </div>
  );
}
