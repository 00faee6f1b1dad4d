import { LoaderCircle, type LucideIcon } from 'lucide-react';
import type { ReactElement } from 'react';

const CIRCLE_CLASSES = {
  danger: 'bg-danger text-on-danger',
  info: 'bg-info text-on-info',
  success: 'bg-success text-on-success',
  neutral: 'bg-surface-raised text-text',
};

interface RoundButtonProps {
  label: string;
  icon: LucideIcon;
  tone: keyof typeof CIRCLE_CLASSES;
  /** Replaces `icon` with a spinner and ignores clicks. */
  isBusy?: boolean;
  onClick: () => void;
}

export function RoundButton({
  label,
  icon,
  tone,
  isBusy,
  onClick,
}: RoundButtonProps): ReactElement {
  const Icon = isBusy ? LoaderCircle : icon;
  return (
    <button
      type="button"
      aria-busy={isBusy}
      aria-disabled={isBusy}
      onClick={isBusy ? undefined : onClick}
      className="flex min-w-0 flex-1 touch-manipulation flex-col items-center gap-2 rounded-control font-semibold text-sm transition motion-safe:active:scale-97"
    >
      <span className={`grid size-18 place-items-center rounded-full ${CIRCLE_CLASSES[tone]}`}>
        <Icon aria-hidden className={isBusy ? 'size-8 motion-safe:animate-spin' : 'size-8'} />
      </span>
      {label}
    </button>
  );
}
