import { getErrorReason } from '@foyer/api-client/api-error';
import { Banner } from '@foyer/mobile-ui';
import type { ReactElement } from 'react';
import type { DoorActivity } from '../doors/door-activity-store';
import type { CallMediaState } from './call-media-session';

const MICROPHONE_MESSAGE =
  'The visitor can’t hear you. Allow the microphone for Foyer in your phone’s settings.';

interface CallBannerProps extends Pick<CallMediaState, 'audio'> {
  door: DoorActivity | undefined;
  answerError: Error | null;
}

/** Shows one message at most, so that the visitor stays visible. The door's messages expire. */
export function CallBanner({ door, answerError, audio }: CallBannerProps): ReactElement | null {
  if (door?.status === 'open') return <Banner tone="success" message="Your visitor can come in" />;
  if (door?.status === 'failed') return <Banner tone="danger" message={door.reason} />;
  if (door?.status === 'relocked') return <Banner message={door.reason} />;
  if (answerError) return <Banner tone="danger" message={getErrorReason(answerError)} />;
  if (audio === 'receive_only') return <Banner tone="warning" message={MICROPHONE_MESSAGE} />;
  return null;
}
