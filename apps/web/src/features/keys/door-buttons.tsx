import type { ValidGuestKey } from '@foyer/contracts/keys';
import { getButtonClasses } from '@foyer/web-ui/button-classes';
import { useLingui } from '@lingui/react';
import { Check, CircleAlert, LoaderCircle, LockOpen } from 'lucide-react';
import type { ReactElement } from 'react';
import { NoDoorsMessage } from './key-messages';
import type { KeyAttempt } from './use-key-unlock';

function RelockCountdown({ attempt }: { attempt: KeyAttempt }): ReactElement {
  return (
    <span
      style={{ transitionDuration: `${attempt.openDurationMs}ms` }}
      className="absolute bottom-0 left-0 h-1.5 w-0 starting:w-full bg-current opacity-60 ease-linear transition-[width] motion-reduce:hidden"
    />
  );
}

interface DoorLabelProps {
  doorName: string;
  attempt: KeyAttempt | undefined;
}

function DoorLabel({ doorName, attempt }: DoorLabelProps): ReactElement {
  const { i18n } = useLingui();
  if (attempt?.status === 'unlocking') {
    return (
      <>
        <LoaderCircle aria-hidden className="motion-safe:animate-spin" />
        <span className="min-w-0">{i18n.t('Opening {doorName}…', { doorName })}</span>
      </>
    );
  }

  const isOpen = attempt?.status === 'open';
  return (
    <>
      {isOpen ? <Check aria-hidden /> : <LockOpen aria-hidden />}
      <span className="min-w-0">
        {isOpen
          ? i18n.t('{doorName} is open', { doorName })
          : i18n.t('Open {doorName}', { doorName })}
      </span>
      {isOpen && <RelockCountdown attempt={attempt} />}
    </>
  );
}

interface DoorButtonsProps {
  guestKey: ValidGuestKey;
  attempt: KeyAttempt | undefined;
  onUnlock: (doorId: string) => void;
}

export function DoorButtons({ guestKey, attempt, onUnlock }: DoorButtonsProps): ReactElement {
  const { i18n } = useLingui();
  if (guestKey.doors.length === 0) return <NoDoorsMessage />;
  const isUsed = guestKey.singleUse && attempt?.status === 'open';
  const isDisabled = isUsed || attempt?.status === 'unlocking';

  return (
    <ul aria-label={i18n.t('Doors')} aria-live="polite" className="space-y-3">
      {guestKey.doors.map((door) => {
        const doorAttempt = attempt?.doorId === door.id ? attempt : undefined;
        const idleVariant = door.closedReason ? 'secondary' : 'primary';
        const message = doorAttempt?.failure?.reason ?? door.closedReason;
        return (
          <li key={door.id}>
            {/* The tapped button is only aria-disabled, because a disabled one loses focus. */}
            <button
              type="button"
              disabled={isDisabled && !doorAttempt}
              aria-disabled={isDisabled}
              onClick={isDisabled ? undefined : () => onUnlock(door.id)}
              className={getButtonClasses({
                variant: doorAttempt?.status === 'open' ? 'success' : idleVariant,
                size: 'large',
                className: 'relative w-full overflow-hidden',
              })}
            >
              <span className="flex min-h-13 min-w-0 items-center gap-2.5 text-left text-lg/snug">
                <DoorLabel doorName={door.name} attempt={doorAttempt} />
              </span>
            </button>
            {message && doorAttempt?.status !== 'open' && (
              <p
                role="alert"
                className="mt-2 flex gap-2.5 rounded-control bg-danger-subtle px-4 py-3 font-semibold text-danger"
              >
                <CircleAlert aria-hidden className="h-lh w-5 shrink-0" />
                <span className="min-w-0">{message}</span>
              </p>
            )}
          </li>
        );
      })}
    </ul>
  );
}
