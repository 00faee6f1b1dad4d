import type { Tone } from '@foyer/design-tokens';
import { mergeClassNames } from '@foyer/web-ui/class-names';
import { IconCircle } from '@foyer/web-ui/icon-circle';
import { Spinner } from '@foyer/web-ui/spinner';
import { DoorOpen, type LucideIcon, WifiOff } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';
import { MessagePage } from '../../components/message-page';
import { KioskLayout } from './kiosk-layout';

export interface StatusContent {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  message: string;
  /** Fills the display with the success colour, which a visitor sees from the door. */
  hasSuccessBackground?: boolean;
}

export const DOOR_OPEN_CONTENT: StatusContent = {
  icon: DoorOpen,
  tone: 'success',
  title: 'The door is open',
  message: 'Come on in. It locks again in a few seconds.',
  hasSuccessBackground: true,
};

export const OUT_OF_SERVICE_CONTENT: StatusContent = {
  icon: WifiOff,
  tone: 'warning',
  title: 'Out of service',
  message: 'This kiosk isn’t working right now. Please phone the person you are visiting.',
};

interface StatusScreenProps extends StatusContent {
  /** Replaces the icon. */
  graphic?: ReactNode;
  /** Warnings and phone numbers, below the message. */
  notes?: string[];
  /** The screen's buttons. */
  children?: ReactNode;
}

export function StatusScreen({
  icon,
  tone,
  title,
  message,
  hasSuccessBackground,
  graphic,
  notes = [],
  children,
}: StatusScreenProps): ReactElement {
  return (
    <KioskLayout
      className={mergeClassNames(
        'items-center justify-center-safe gap-9 small-kiosk:gap-5 text-center',
        hasSuccessBackground && 'bg-success text-on-success',
      )}
    >
      {graphic || <IconCircle icon={icon} tone={tone} className="size-44 small-kiosk:size-28" />}
      <div aria-live="assertive" aria-atomic className="w-full max-w-6xl space-y-4">
        <h1 className="text-balance font-bold text-5xl small-kiosk:text-4xl leading-tight tracking-tight">
          {title}
        </h1>
        <p
          className={mergeClassNames(
            'mx-auto max-w-3xl text-balance text-2xl',
            !hasSuccessBackground && 'text-text-muted',
          )}
        >
          {message}
        </p>
        {notes.map((note) => (
          <p
            key={note}
            className="mx-auto w-fit max-w-3xl text-balance rounded-card bg-surface px-6 py-3 font-semibold text-text text-xl shadow-card"
          >
            {note}
          </p>
        ))}
      </div>
      {children && <div className="flex flex-wrap justify-center gap-4 *:min-w-56">{children}</div>}
    </KioskLayout>
  );
}

export function StartingScreen(): ReactElement {
  return (
    <MessagePage title="Starting the kiosk" message="This takes a moment.">
      <Spinner className="size-8 text-accent" />
    </MessagePage>
  );
}
