import { Button } from '@foyer/web-ui/button';
import { mergeClassNames } from '@foyer/web-ui/class-names';
import { useLingui } from '@lingui/react';
import { PhoneCall, PhoneOff } from 'lucide-react';
import type { ReactElement } from 'react';
import { CameraPreview } from '../kiosks/camera-preview';
import type { CameraStream } from '../kiosks/kiosk-media';
import { StatusScreen } from '../kiosks/status-screen';
import { getCallContent } from './call-content';
import { useCallTones } from './use-call-tones';
import type { CallView } from './visitor-call';

const NO_MICROPHONE_NOTE = /* i18n */ 'This kiosk’s microphone is off, so you can’t be heard.';

interface CallScreenProps {
  call: CallView;
  cameraStream: CameraStream;
  hasMicrophone: boolean;
  afterHoursPhone: string | undefined;
  onClose: () => void;
  onCallAgain: () => void;
}

export function CallScreen({
  call,
  cameraStream,
  hasMicrophone,
  afterHoursPhone,
  onClose,
  onCallAgain,
}: CallScreenProps): ReactElement {
  const { i18n } = useLingui();
  const { callee, phase } = call;
  useCallTones(phase);

  const isInCall = phase === 'calling' || phase === 'connected';
  const wasAnswered = phase === 'connected' || phase === 'door_open' || phase === 'ended';
  const notes: string[] = [];
  if (isInCall && !hasMicrophone) notes.push(i18n.t(NO_MICROPHONE_NOTE));
  if (callee === 'office' && afterHoursPhone && !wasAnswered)
    notes.push(i18n.t('After hours, phone {afterHoursPhone}', { afterHoursPhone }));

  if (isInCall) {
    const cameraPreview = cameraStream && (
      <div className="relative aspect-4/5 h-[38dvh] max-h-[32rem] min-h-0">
        <div
          className={mergeClassNames(
            'absolute inset-0 rounded-t-[50%_40%] rounded-b-[36px] border-4',
            phase === 'calling' ? 'border-accent motion-safe:animate-pulse' : 'border-success',
          )}
        />
        <CameraPreview
          stream={cameraStream}
          className="absolute inset-3 size-[calc(100%-var(--spacing)*6)] rounded-t-[50%_39%] rounded-b-card"
        />
      </div>
    );
    return (
      <StatusScreen {...getCallContent(call)} notes={notes} graphic={cameraPreview}>
        <Button
          variant="solidDanger"
          size="extraLarge"
          icon={<PhoneOff aria-hidden />}
          onClick={onClose}
        >
          {phase === 'calling' ? i18n.t('Cancel call') : i18n.t('End call')}
        </Button>
      </StatusScreen>
    );
  }

  return (
    <StatusScreen {...getCallContent(call)} notes={notes}>
      <Button variant="secondary" size="extraLarge" onClick={onClose}>
        {i18n.t('Done')}
      </Button>
      {(phase === 'no_answer' || phase === 'failed') && (
        <Button size="extraLarge" icon={<PhoneCall aria-hidden />} onClick={onCallAgain}>
          {i18n.t('Call again')}
        </Button>
      )}
    </StatusScreen>
  );
}
