import { RING_TIMEOUT_MS } from '@foyer/contracts/call-timing';
import { formatUnitName } from '@foyer/contracts/unit-name';
import { Button } from '@foyer/web-ui/button';
import { mergeClassNames } from '@foyer/web-ui/class-names';
import { Hourglass, Mic, PhoneCall, PhoneMissed, PhoneOff, TriangleAlert } from 'lucide-react';
import type { ReactElement } from 'react';
import { CameraPreview } from '../kiosks/camera-preview';
import type { CameraStream } from '../kiosks/kiosk-media';
import { DOOR_OPEN_CONTENT, type StatusContent, StatusScreen } from '../kiosks/status-screen';
import { useCallTones } from './use-call-tones';
import type { CallPhase, CallView } from './visitor-call';

function getStatusContent({ unit, phase }: CallView): StatusContent {
  const unitName = formatUnitName(unit);
  const contentByPhase: Record<CallPhase, StatusContent> = {
    calling: {
      icon: PhoneCall,
      tone: 'accent',
      title: `Calling ${unitName}`,
      message: `Please wait here. This can take up to ${RING_TIMEOUT_MS / 1000} seconds.`,
    },
    connected: {
      icon: Mic,
      tone: 'success',
      title: `Connected to ${unitName}`,
      message: 'The resident has answered your call.',
    },
    door_open: DOOR_OPEN_CONTENT,
    ended: {
      icon: PhoneOff,
      tone: 'neutral',
      title: 'Call ended',
      message: 'Thanks for visiting.',
    },
    unavailable: {
      icon: PhoneOff,
      tone: 'neutral',
      title: 'The resident is unavailable',
      message: `${unitName} can’t take your call right now.`,
    },
    no_answer: {
      icon: PhoneMissed,
      tone: 'warning',
      title: 'No answer',
      message: `Nobody in ${unitName} picked up.`,
    },
    rate_limited: {
      icon: Hourglass,
      tone: 'warning',
      title: 'Too many calls',
      message: 'Please wait a few minutes before you call again.',
    },
    failed: {
      icon: TriangleAlert,
      tone: 'danger',
      title: 'The call didn’t go through',
      message: 'Try again, or phone the person you are visiting.',
    },
  };
  return contentByPhase[phase];
}

interface CallScreenProps {
  call: CallView;
  cameraStream: CameraStream;
  onClose: () => void;
  onCallAgain: () => void;
}

export function CallScreen({
  call,
  cameraStream,
  onClose,
  onCallAgain,
}: CallScreenProps): ReactElement {
  const { phase } = call;
  useCallTones(phase);

  if (phase === 'calling' || phase === 'connected') {
    const cameraPreview = cameraStream && (
      <div className="relative aspect-4/5 h-[38dvh] max-h-[32rem] shrink-0">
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
      <StatusScreen {...getStatusContent(call)} graphic={cameraPreview}>
        <Button
          variant="solidDanger"
          size="extraLarge"
          icon={<PhoneOff aria-hidden />}
          onClick={onClose}
        >
          {phase === 'calling' ? 'Cancel call' : 'End call'}
        </Button>
      </StatusScreen>
    );
  }

  return (
    <StatusScreen {...getStatusContent(call)}>
      <Button variant="secondary" size="extraLarge" onClick={onClose}>
        Done
      </Button>
      {(phase === 'no_answer' || phase === 'failed') && (
        <Button size="extraLarge" icon={<PhoneCall aria-hidden />} onClick={onCallAgain}>
          Call again
        </Button>
      )}
    </StatusScreen>
  );
}
