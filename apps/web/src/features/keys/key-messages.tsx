import { RELOCKED_REASON } from '@foyer/api-client/unlock';
import { KEY_INVALID_REASON } from '@foyer/contracts/key-state';
import { DOOR_TIMEOUT_REASON } from '@foyer/contracts/unlock-timing';
import type { Tone } from '@foyer/design-tokens';
import { getButtonClasses } from '@foyer/web-ui/button-classes';
import { TONE_CLASSES } from '@foyer/web-ui/tone-classes';
import { useLingui } from '@lingui/react';
import { CircleCheck, Clock, KeyRound, type LucideIcon, WifiOff } from 'lucide-react';
import { type ReactElement, type ReactNode, useTransition } from 'react';
import type { UnlockFailure } from '../../components/use-unlock-attempt';
import { CARD_CLASSES } from './card-classes';

export const TITLE_CLASSES = 'text-balance font-bold text-text text-xl tracking-tight';

interface MessageCardProps {
  icon: LucideIcon;
  tone: Tone;
  children: ReactNode;
}

export function MessageCard({ icon: Icon, tone, children }: MessageCardProps): ReactElement {
  return (
    <div
      role="status"
      className={`${CARD_CLASSES} space-y-2 text-pretty px-5 py-8 text-center text-text-muted`}
    >
      <span
        className={`mx-auto mb-4 flex size-16 items-center justify-center rounded-full ${TONE_CLASSES[tone]}`}
      >
        <Icon aria-hidden className="size-8" strokeWidth={1.75} />
      </span>
      {children}
    </div>
  );
}

export function KeySkeleton(): ReactElement {
  const { i18n } = useLingui();
  return (
    <div role="status" aria-label={i18n.t('Loading your key')} className="mt-4 space-y-6">
      <div className="space-y-4 motion-safe:animate-pulse">
        <div className="h-4 w-32 rounded-small bg-border" />
        <div className="h-9 w-64 rounded-small bg-border" />
        <div className="h-20 w-56 rounded-small bg-border" />
        <div className="h-17 rounded-control bg-border" />
      </div>
      {/* The delay is in CSS, so the hint also appears when the scripts fail to download. */}
      <p className="animate-delayed-reveal text-balance text-center text-sm text-text-muted">
        {i18n.t('This is taking longer than usual. Check your signal, then reload the page.')}
      </p>
    </div>
  );
}

export function EntryMessage({ doorName }: { doorName: string }): ReactElement {
  const { i18n } = useLingui();
  return (
    <div role="status" className="flex items-center gap-3 rounded-card bg-success-subtle p-4">
      <CircleCheck aria-hidden className="size-8 shrink-0 text-success" />
      <div className="min-w-0">
        <p className={TITLE_CLASSES}>{i18n.t('You’re in')}</p>
        <p className="text-sm">{i18n.t('You opened {doorName}.', { doorName })}</p>
      </div>
    </div>
  );
}

export function WarningNote({ children }: { children: ReactNode }): ReactElement {
  return (
    <p role="status" className="rounded-control bg-warning-subtle p-4 text-sm">
      {children}
    </p>
  );
}

interface EndedKeyMessageProps {
  isUsed: boolean;
  /** Why the latest attempt on this page failed, if it did. */
  failureCode: UnlockFailure['code'] | undefined;
}

export function EndedKeyMessage({ isUsed, failureCode }: EndedKeyMessageProps): ReactElement {
  const { i18n } = useLingui();
  if (isUsed && failureCode === 'timeout') {
    return (
      <MessageCard icon={Clock} tone="warning">
        <h1 className={TITLE_CLASSES}>{i18n.t(DOOR_TIMEOUT_REASON)}</h1>
        <p>
          {i18n.t(
            'Your key will come back here if the door reports that it didn’t open. If you can’t wait, ask the person who sent it for a new one.',
          )}
        </p>
      </MessageCard>
    );
  }
  return (
    <MessageCard icon={KeyRound} tone="neutral">
      <h1 className={TITLE_CLASSES}>
        {i18n.t(failureCode === 'relocked' ? RELOCKED_REASON : KEY_INVALID_REASON)}
      </h1>
      <p>
        {isUsed
          ? i18n.t(
              'It has been used. If you still need to get in, ask the person who sent it for a new one.',
            )
          : i18n.t('If you still need to get in, ask the person who sent it for a new one.')}
      </p>
    </MessageCard>
  );
}

export function NoDoorsMessage(): ReactElement {
  const { i18n } = useLingui();
  return (
    <MessageCard icon={KeyRound} tone="warning">
      <h2 className={TITLE_CLASSES}>{i18n.t('This key’s doors are no longer available')}</h2>
      <p>{i18n.t('Ask the person who sent it for a new one.')}</p>
    </MessageCard>
  );
}

export function IncompleteLinkMessage(): ReactElement {
  const { i18n } = useLingui();
  return (
    <MessageCard icon={KeyRound} tone="warning">
      <h1 className={TITLE_CLASSES}>{i18n.t('This link is incomplete')}</h1>
      <p>{i18n.t('Open it again from the message you received, or copy the whole link.')}</p>
    </MessageCard>
  );
}

interface LoadFailureMessageProps {
  reason: string;
  onRetry: () => Promise<void>;
}

export function LoadFailureMessage({ reason, onRetry }: LoadFailureMessageProps): ReactElement {
  const { i18n } = useLingui();
  const [isRetrying, startRetry] = useTransition();

  return (
    <MessageCard icon={WifiOff} tone="warning">
      <h1 className={TITLE_CLASSES}>{i18n.t('Your key didn’t load')}</h1>
      <p>{reason}</p>
      <button
        type="button"
        onClick={() => startRetry(onRetry)}
        className={getButtonClasses({ size: 'large', className: 'mt-3' })}
      >
        {isRetrying ? i18n.t('Trying…') : i18n.t('Try again')}
      </button>
    </MessageCard>
  );
}
