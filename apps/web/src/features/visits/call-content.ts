import { CALL_REPLY_TEXTS } from '@foyer/contracts/call-replies';
import { RING_TIMEOUT_MS } from '@foyer/contracts/call-timing';
import { formatUnitName } from '@foyer/contracts/unit-name';
import {
  DoorClosed,
  Hourglass,
  MessageSquareText,
  Mic,
  PhoneCall,
  PhoneMissed,
  PhoneOff,
  TriangleAlert,
} from 'lucide-react';
import { DOOR_OPEN_CONTENT, type StatusContent } from '../kiosks/status-screen';
import type { Callee, CallPhase, CallView } from './visitor-call';

const OFFICE_TEXTS = {
  calling: 'Calling the office',
  connected: 'Connected to the office',
  answered: 'The office has answered your call.',
  replied: 'The office sent you this reply.',
  unavailable: 'The office is unavailable',
  declined: 'Nobody in the office can take your call right now.',
  missed: 'Nobody in the office picked up.',
};

const DOOR_FAILED_CONTENT: StatusContent = {
  icon: DoorClosed,
  tone: 'danger',
  title: 'The door didn’t open',
  message: 'The person you called tried to let you in. Please wait for them, or phone them.',
};

function getCalleeTexts(callee: Callee): typeof OFFICE_TEXTS {
  if (callee === 'office') return OFFICE_TEXTS;
  const unitName = formatUnitName(callee);
  return {
    calling: `Calling ${unitName}`,
    connected: `Connected to ${unitName}`,
    answered: 'The resident has answered your call.',
    replied: `${unitName} sent you this reply.`,
    unavailable: 'The resident is unavailable',
    declined: `${unitName} can’t take your call right now.`,
    missed: `Nobody in ${unitName} picked up.`,
  };
}

export function getCallContent({ callee, phase, notice }: CallView): StatusContent {
  if (phase === 'door_open') return DOOR_OPEN_CONTENT;
  if (notice === 'door_failed') return DOOR_FAILED_CONTENT;
  const texts = getCalleeTexts(callee);
  if (notice) {
    const title = CALL_REPLY_TEXTS[notice];
    return { icon: MessageSquareText, tone: 'info', title, message: texts.replied };
  }
  const contentByPhase: Record<Exclude<CallPhase, 'door_open'>, StatusContent> = {
    calling: {
      icon: PhoneCall,
      tone: 'accent',
      title: texts.calling,
      message: `Please wait here. This can take up to ${RING_TIMEOUT_MS / 1000} seconds.`,
    },
    connected: { icon: Mic, tone: 'success', title: texts.connected, message: texts.answered },
    ended: {
      icon: PhoneOff,
      tone: 'neutral',
      title: 'Call ended',
      message: 'Thanks for visiting.',
    },
    unavailable: {
      icon: PhoneOff,
      tone: 'neutral',
      title: texts.unavailable,
      message: texts.declined,
    },
    no_answer: { icon: PhoneMissed, tone: 'warning', title: 'No answer', message: texts.missed },
    rate_limited: {
      icon: Hourglass,
      tone: 'warning',
      title: 'Too many calls',
      message: 'Please wait a few seconds before you call again.',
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
