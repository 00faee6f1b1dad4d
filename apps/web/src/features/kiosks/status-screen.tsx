import type { Tone } from '@foyer/design-tokens';
import { IconCircle } from '@foyer/web-ui/icon-circle';
import { Spinner } from '@foyer/web-ui/spinner';
import { DoorOpen, type LucideIcon } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';
import { MessagePage } from '../../components/message-page';

export interface StatusContent {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  message: string;
}

export const DOOR_OPEN_CONTENT: StatusContent = {
  icon: DoorOpen,
  tone: 'success',
  title: 'The door is open',
  message: 'Come on in. It locks again in a few seconds.',
};

interface StatusScreenProps extends StatusContent {
  /** Replaces the icon. */
  graphic?: ReactNode;
  /** The screen's buttons. */
  children?: ReactNode;
}

export function StatusScreen({
  icon,
  tone,
  title,
  message,
  graphic,
  children,
}: StatusScreenProps): ReactElement {
  return (
    <main className="flex min-h-dvh select-none flex-col items-center justify-center gap-9 p-8 text-center">
      {graphic || <IconCircle icon={icon} tone={tone} className="size-44" />}
      <div aria-live="assertive" aria-atomic className="w-full max-w-3xl space-y-4">
        <h1 className="text-balance font-bold text-4xl leading-tight tracking-tight md:text-6xl">
          {title}
        </h1>
        <p className="text-balance text-2xl text-text-muted">{message}</p>
      </div>
      {children && <div className="flex flex-wrap justify-center gap-4 *:min-w-56">{children}</div>}
    </main>
  );
}

export function StartingScreen(): ReactElement {
  return (
    <MessagePage title="Starting the kiosk" message="This takes a moment.">
      <Spinner className="size-8 text-accent" />
    </MessagePage>
  );
}
