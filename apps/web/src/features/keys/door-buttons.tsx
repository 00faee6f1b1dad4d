import type { ValidGuestKey } from '@foyer/contracts/keys';
import { getButtonClasses } from '@foyer/web-ui/button-classes';
import { Check, LoaderCircle, LockOpen } from 'lucide-react';
import type { ReactElement } from 'react';
import { NoDoorsMessage } from './key-messages';
import type { UnlockAttempt } from './use-unlock-attempt';

interface DoorLabelProps {
  doorName: string;
  status: UnlockAttempt['status'] | undefined;
}

function DoorLabel({ doorName, status }: DoorLabelProps): ReactElement {
  if (status === 'unlocking') {
    return (
      <>
        <LoaderCircle aria-hidden className="motion-safe:animate-spin" />
        Opening…
      </>
    );
  }
  const isOpen = status === 'open';
  return (
    <>
      {isOpen ? <Check aria-hidden /> : <LockOpen aria-hidden />}
      <span className="min-w-0">{isOpen ? `${doorName} is open` : `Open ${doorName}`}</span>
    </>
  );
}

interface DoorButtonsProps {
  guestKey: ValidGuestKey;
  attempt: UnlockAttempt | undefined;
  onUnlock: (doorId: string) => void;
}

export function DoorButtons({ guestKey, attempt, onUnlock }: DoorButtonsProps): ReactElement {
  if (guestKey.doors.length === 0) return <NoDoorsMessage />;
  const isUsed = guestKey.singleUse && attempt?.status === 'open';
  const isDisabled = isUsed || attempt?.status === 'unlocking';

  return (
    <ul aria-label="Doors" aria-live="polite" className="space-y-3">
      {guestKey.doors.map((door) => {
        const doorAttempt = attempt?.doorId === door.id ? attempt : undefined;
        return (
          <li key={door.id}>
            {/* The tapped button is only aria-disabled, because a disabled one loses focus. */}
            <button
              type="button"
              disabled={isDisabled && !doorAttempt}
              aria-disabled={isDisabled}
              onClick={isDisabled ? undefined : () => onUnlock(door.id)}
              className={getButtonClasses({
                variant: doorAttempt?.status === 'open' ? 'success' : 'primary',
                size: 'large',
                className: 'w-full',
              })}
            >
              <span className="flex min-h-13 min-w-0 items-center gap-2.5 text-lg">
                <DoorLabel doorName={door.name} status={doorAttempt?.status} />
              </span>
            </button>
            {doorAttempt?.failureReason && (
              <p role="alert" className="mt-2 text-center font-semibold text-danger">
                {doorAttempt.failureReason}
              </p>
            )}
          </li>
        );
      })}
    </ul>
  );
}
