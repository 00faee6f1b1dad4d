import { type Message, renderMessage } from '@foyer/contracts/messages';
import type { Tone } from '@foyer/design-tokens';
import { mergeClassNames } from '@foyer/web-ui/class-names';
import { IconCircle } from '@foyer/web-ui/icon-circle';
import { Spinner } from '@foyer/web-ui/spinner';
import { useLingui } from '@lingui/react';
import { DoorOpen, type LucideIcon, WifiOff } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';
import { MessagePage } from '../../components/message-page';
import { KioskLayout } from './kiosk-layout';

export interface StatusContent {
  icon: LucideIcon;
  tone: Tone;
  title: Message;
  message: Message;
  /** Fills the display with the success colour, which a visitor sees from the door. */
  hasSuccessBackground?: boolean;
}

export const DOOR_OPEN_CONTENT: StatusContent = {
  icon: DoorOpen,
  tone: 'success',
  title: /* i18n */ 'The door is open',
  message: /* i18n */ 'Come on in. It locks again in a few seconds.',
  hasSuccessBackground: true,
};

export const OUT_OF_SERVICE_CONTENT: StatusContent = {
  icon: WifiOff,
  tone: 'warning',
  title: /* i18n */ 'Out of service',
  message:
    /* i18n */ 'This kiosk isn’t working right now. Please phone the person you are visiting.',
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
  const { i18n } = useLingui();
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
          {renderMessage(i18n, title)}
        </h1>
        <p
          className={mergeClassNames(
            'mx-auto max-w-3xl text-balance text-2xl',
            !hasSuccessBackground && 'text-text-muted',
          )}
        >
          {renderMessage(i18n, message)}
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
  const { i18n } = useLingui();
  return (
    <MessagePage title={i18n.t('Starting the kiosk')} message={i18n.t('This takes a moment.')}>
      <Spinner className="size-8 text-accent" />
    </MessagePage>
  );
}
