import { CALL_REPLY_TEXTS } from '@foyer/contracts/call-replies';
import { RING_TIMEOUT_MS } from '@foyer/contracts/call-timing';
import type { Message } from '@foyer/contracts/messages';
import { createUnitNameMessage } from '@foyer/contracts/unit-name';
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
  calling: /* i18n */ 'Calling the office',
  connected: /* i18n */ 'Connected to the office',
  answered: /* i18n */ 'The office has answered your call.',
  replied: /* i18n */ 'The office sent you this reply.',
  unavailable: /* i18n */ 'The office is unavailable',
  declined: /* i18n */ 'Nobody in the office can take your call right now.',
  missed: /* i18n */ 'Nobody in the office picked up.',
};

const DOOR_FAILED_CONTENT: StatusContent = {
  icon: DoorClosed,
  tone: 'danger',
  title: /* i18n */ 'The door didn’t open',
  message:
    /* i18n */ 'The person you called tried to let you in. Please wait for them, or phone them.',
};

function getCalleeTexts(callee: Callee): Record<keyof typeof OFFICE_TEXTS, Message> {
  if (callee === 'office') return OFFICE_TEXTS;
  const values = { unitName: createUnitNameMessage(callee) };
  return {
    calling: /* i18n */ { id: 'Calling {unitName}', values },
    connected: /* i18n */ { id: 'Connected to {unitName}', values },
    answered: /* i18n */ 'The resident has answered your call.',
    replied: /* i18n */ { id: '{unitName} sent you this reply.', values },
    unavailable: /* i18n */ 'The resident is unavailable',
    declined: /* i18n */ { id: '{unitName} can’t take your call right now.', values },
    missed: /* i18n */ { id: 'Nobody in {unitName} picked up.', values },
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
      message: /* i18n */ {
        id: 'Please wait here. This can take up to {secondCount} seconds.',
        values: { secondCount: RING_TIMEOUT_MS / 1000 },
      },
    },
    connected: { icon: Mic, tone: 'success', title: texts.connected, message: texts.answered },
    ended: {
      icon: PhoneOff,
      tone: 'neutral',
      title: /* i18n */ 'Call ended',
      message: /* i18n */ 'Thanks for visiting.',
    },
    unavailable: {
      icon: PhoneOff,
      tone: 'neutral',
      title: texts.unavailable,
      message: texts.declined,
    },
    no_answer: {
      icon: PhoneMissed,
      tone: 'warning',
      title: /* i18n */ 'No answer',
      message: texts.missed,
    },
    rate_limited: {
      icon: Hourglass,
      tone: 'warning',
      title: /* i18n */ 'Too many calls',
      message: /* i18n */ 'Please wait a few seconds before you call again.',
    },
    failed: {
      icon: TriangleAlert,
      tone: 'danger',
      title: /* i18n */ 'The call didn’t go through',
      message: /* i18n */ 'Try again, or phone the person you are visiting.',
    },
  };
  return contentByPhase[phase];
}
