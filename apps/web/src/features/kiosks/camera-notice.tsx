import { useLingui } from '@lingui/react';
import { VideoOff } from 'lucide-react';
import { type ReactElement, use } from 'react';
import { CameraPreview } from './camera-preview';
import type { CameraStream } from './kiosk-media';
import { PrivacyDialogContext } from './privacy-dialog';

const FRAME_CLASSES =
  'aspect-4/5 h-20 small-kiosk:h-16 shrink-0 rounded-t-[3rem] rounded-b-small bg-surface-muted';

interface CameraNoticeProps {
  stream: CameraStream;
  text: string;
}

export function CameraNotice({ stream, text }: CameraNoticeProps): ReactElement {
  const { i18n } = useLingui();
  const openPrivacyDialog = use(PrivacyDialogContext);
  return (
    <div className="relative flex min-w-0 items-center justify-between gap-4 small-kiosk:portrait:grow">
      <p className="max-w-[13em] text-balance text-right text-base text-text-muted small-kiosk:portrait:max-w-none small-kiosk:portrait:text-left leading-snug">
        {stream === null ? i18n.t('The camera is off. Calls and PINs still work.') : text}
        <span aria-hidden className="block font-semibold text-accent underline">
          {i18n.t('Privacy')}
        </span>
      </p>
      {stream ? (
        <CameraPreview stream={stream} className={FRAME_CLASSES} />
      ) : (
        <span className={`${FRAME_CLASSES} grid place-items-center text-text-muted`}>
          {stream === null && <VideoOff aria-hidden className="size-6" />}
        </span>
      )}
      <button
        type="button"
        aria-label={i18n.t('Privacy')}
        className="absolute inset-0 rounded-control"
        onClick={openPrivacyDialog}
      />
    </div>
  );
}
