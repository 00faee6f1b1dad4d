import type { Tone } from '@foyer/design-tokens';
import { CircleAlert, CircleCheck, Info, type LucideIcon, TriangleAlert } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';
import { mergeClassNames } from './class-names';
import { TONE_CLASSES } from './tone-classes';

const TONE_ICONS: Record<Tone, LucideIcon> = {
  neutral: Info,
  accent: Info,
  info: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
};

interface BannerProps {
  tone?: Tone;
  title?: string;
  action?: ReactNode;
  className?: string;
  children: ReactNode;
}

export function Banner({
  tone = 'info',
  title,
  action,
  className,
  children,
}: BannerProps): ReactElement {
  const Icon = TONE_ICONS[tone];
  return (
    <div
      role={tone === 'danger' ? 'alert' : 'status'}
      className={mergeClassNames(
        'flex flex-wrap items-center gap-3 rounded-control p-4 text-left text-sm',
        TONE_CLASSES[tone],
        className,
      )}
    >
      <div className="flex min-w-0 flex-1 basis-[12em] gap-3">
        <Icon aria-hidden className="h-lh w-5 shrink-0" />
        <div className="min-w-0 space-y-0.5">
          {title && <p className="font-semibold">{title}</p>}
          <div className="text-text">{children}</div>
        </div>
      </div>
      {action}
    </div>
  );
}
