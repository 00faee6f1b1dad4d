import { formatUnitName } from '@foyer/contracts/unit-name';
import { Button } from '@foyer/web-ui/button';
import { mergeClassNames } from '@foyer/web-ui/class-names';
import { Hourglass, Mic, PhoneCall, PhoneMissed, PhoneOff, TriangleAlert } from 'lucide-react';
import type { ReactElement } from 'react';
import { CameraPreview } from '../kiosks/camera-preview';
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
      message: 'Please wait here. This can take up to 30 seconds.',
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
  cameraStream: MediaStream | null;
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
      <div className="relative p-4">
        <div
          className={mergeClassNames(
            'absolute inset-0 rounded-t-[9rem] rounded-b-[2.5rem] border-4',
            phase === 'calling' ? 'border-accent motion-safe:animate-pulse' : 'border-success',
          )}
        />
        <CameraPreview
          stream={cameraStream}
          className="h-80 w-64 rounded-t-[8rem] rounded-b-card"
        />
      </div>
    );
    return (
      <StatusScreen {...getStatusContent(call)} graphic={cameraPreview}>
        <Button
          variant="danger"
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
