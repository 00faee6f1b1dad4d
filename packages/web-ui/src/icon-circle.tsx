import type { Tone } from '@foyer/design-tokens';
import type { LucideIcon } from 'lucide-react';
import type { ReactElement } from 'react';
import { mergeClassNames } from './class-names';
import { TONE_CLASSES } from './tone-classes';

interface IconCircleProps {
  icon: LucideIcon;
  tone?: Tone;
  className?: string;
}

export function IconCircle({
  icon: Icon,
  tone = 'accent',
  className,
}: IconCircleProps): ReactElement {
  return (
    <span
      className={mergeClassNames(
        'flex size-11 shrink-0 items-center justify-center rounded-full',
        TONE_CLASSES[tone],
        className,
      )}
    >
      <Icon aria-hidden className="size-1/2" strokeWidth={1.75} />
    </span>
  );
}
