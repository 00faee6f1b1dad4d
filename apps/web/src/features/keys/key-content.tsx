import { createApiClient } from '@foyer/api-client/client';
import { useLingui } from '@lingui/react';
import { type ReactElement, useState } from 'react';
import { PrivacyLink } from '../privacy-policies/privacy-link';
import { DoorButtons } from './door-buttons';
import type { LoadedKey } from './guest-key-api';
import { KeyHeader } from './key-header';
import {
  EndedKeyMessage,
  EntryMessage,
  KeySkeleton,
  LoadFailureMessage,
  WarningNote,
} from './key-messages';
import { LazyKeyDetails } from './lazy-key-details';
import { PinCard } from './pin-card';
import { useGuestKey } from './use-guest-key';
import type { KeyAttempt } from './use-key-unlock';
import { useKeyUnlock } from './use-key-unlock';

/** A tapped key stays on screen until its door relocks, even if the opening has used it up. */
function getDisplayedKey(latestKey: LoadedKey, attempt: KeyAttempt | undefined): LoadedKey {
  if (attempt?.status === 'unlocking' || attempt?.status === 'open') return attempt.guestKey;
  if (attempt?.status === 'relocked' && attempt.guestKey.singleUse) return { state: 'used' };
  return latestKey;
}

/** The signal may be lost indoors, so an opening on this page counts before the API repeats it. */
function findEnteredDoorName(
  latestKey: LoadedKey,
  attempt: KeyAttempt | undefined,
  isOffline: boolean,
): string | undefined {
  const hasOpened = attempt?.status === 'open' || (attempt?.status === 'relocked' && isOffline);
  if (hasOpened && 'doors' in latestKey)
    return latestKey.doors.find(({ id }) => id === attempt.doorId)?.name;
  return 'entry' in latestKey ? latestKey.entry?.doorName : undefined;
}

export function KeyContent({ token }: { token: string }): ReactElement {
  const { i18n } = useLingui();
  const [api] = useState(() => createApiClient({ origin: '', token }));
  const { guestKey, errorReason, refetchKey } = useGuestKey(api);
  const { attempt, unlockDoor } = useKeyUnlock(api, refetchKey);
  if (!guestKey) {
    return errorReason ? (
      <LoadFailureMessage reason={errorReason} onRetry={refetchKey} />
    ) : (
      <KeySkeleton />
    );
  }

  const displayedKey = getDisplayedKey(guestKey, attempt);
  const validKey = 'doors' in displayedKey ? displayedKey : undefined;
  const { directions = null, mapboxToken = null } = 'directions' in guestKey ? guestKey : {};
  const enteredDoorName = findEnteredDoorName(guestKey, attempt, errorReason !== undefined);

  return (
    <>
      {validKey && <KeyHeader guestKey={validKey} />}
      {validKey?.state === 'active' && (
        <DoorButtons
          guestKey={validKey}
          attempt={attempt}
          onUnlock={(doorId) => unlockDoor(validKey, doorId)}
        />
      )}
      {validKey && errorReason && (
        <WarningNote>
          {i18n.t(
            'Your connection is weak or offline. Opening a door from this page needs a signal.',
          )}
        </WarningNote>
      )}
      {enteredDoorName && !attempt?.failure && <EntryMessage doorName={enteredDoorName} />}
      {(validKey || directions) && (
        <LazyKeyDetails
          validKey={validKey}
          directions={directions}
          mapboxToken={mapboxToken}
          hasEntered={enteredDoorName !== undefined}
        />
      )}
      {validKey ? (
        <PinCard guestKey={validKey} />
      ) : (
        <EndedKeyMessage
          isUsed={displayedKey.state === 'used'}
          failureCode={attempt?.failure?.code}
        />
      )}
      {validKey && <PrivacyLink communityId={validKey.communityId} />}
    </>
  );
}
