import { createApiClient } from '@foyer/api-client/client';
import { type ReactElement, useState } from 'react';
import { PrivacyLink } from '../privacy-policies/privacy-link';
import { DirectionsDisclosure } from './directions-disclosure';
import { DoorButtons } from './door-buttons';
import type { LoadedKey } from './guest-key-api';
import { KeyHeader } from './key-header';
import {
  EndedKeyMessage,
  KeySkeleton,
  LoadFailureMessage,
  ScheduledKeyMessage,
} from './key-messages';
import { PinCard } from './pin-card';
import { useGuestKey } from './use-guest-key';
import { type UnlockAttempt, useUnlockAttempt } from './use-unlock-attempt';

/** A tapped key stays on screen until its door relocks, even if the opening has used it up. */
function getDisplayedKey(latestKey: LoadedKey, attempt: UnlockAttempt | undefined): LoadedKey {
  if (attempt?.status === 'unlocking' || attempt?.status === 'open') return attempt.guestKey;
  if (attempt?.status === 'relocked' && attempt.guestKey.singleUse) return { state: 'used' };
  return latestKey;
}

export function KeyContent({ token }: { token: string }): ReactElement {
  const [api] = useState(() => createApiClient({ origin: '', token }));
  const { guestKey, errorReason, refetchKey } = useGuestKey(api);
  const { attempt, unlockDoor } = useUnlockAttempt(api, refetchKey);
  if (!guestKey) {
    return errorReason ? (
      <LoadFailureMessage reason={errorReason} onRetry={refetchKey} />
    ) : (
      <KeySkeleton />
    );
  }

  const displayedKey = getDisplayedKey(guestKey, attempt);
  const validKey = 'doors' in displayedKey ? displayedKey : undefined;
  // Whoever has used the key on this page still needs the way to the unit.
  const directionsKey = displayedKey.state === 'used' ? attempt?.guestKey : validKey;

  return (
    <>
      {validKey ? (
        <KeyHeader guestKey={validKey} />
      ) : (
        <EndedKeyMessage
          isUsed={displayedKey.state === 'used'}
          failureReason={attempt?.failureReason}
        />
      )}
      {validKey?.state === 'scheduled' && <ScheduledKeyMessage guestKey={validKey} />}
      {validKey?.state === 'active' && (
        <DoorButtons
          guestKey={validKey}
          attempt={attempt}
          onUnlock={(doorId) => unlockDoor(validKey, doorId)}
        />
      )}
      {validKey && errorReason && (
        <p role="status" className="rounded-control bg-warning-subtle p-4 text-sm">
          Your connection is weak or offline. Opening a door from this page needs a signal.
        </p>
      )}
      {directionsKey?.directions && (
        <DirectionsDisclosure
          directions={directionsKey.directions}
          mapboxToken={directionsKey.mapboxToken}
        />
      )}
      {validKey && <PinCard guestKey={validKey} />}
      {validKey && <PrivacyLink communityId={validKey.communityId} />}
    </>
  );
}
