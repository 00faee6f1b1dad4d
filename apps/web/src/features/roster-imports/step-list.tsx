import { mergeClassNames } from '@foyer/web-ui/class-names';
import { Check } from 'lucide-react';
import type { ReactElement } from 'react';

const STEPS = [
  { step: 'file', label: 'Choose a file' },
  { step: 'review', label: 'Review' },
  { step: 'invite', label: 'Invite' },
] as const;

interface StepListProps {
  currentStep: (typeof STEPS)[number]['step'];
}

export function StepList({ currentStep }: StepListProps): ReactElement {
  const currentIndex = STEPS.findIndex(({ step }) => step === currentStep);
  return (
    <ol aria-label="Steps" className="flex flex-wrap items-center gap-3 font-semibold text-sm">
      {STEPS.map(({ step, label }, index) => (
        <li
          key={step}
          aria-current={index === currentIndex ? 'step' : undefined}
          className="flex items-center gap-2 text-text-muted aria-[current]:text-text"
        >
          {index > 0 && (
            <span aria-hidden className="mr-1 h-px w-10 bg-text-muted/40 max-sm:hidden" />
          )}
          <span
            className={mergeClassNames(
              'flex size-[1.75rem] items-center justify-center rounded-full border bg-surface text-xs',
              index < currentIndex && 'border-0 bg-success-subtle text-success',
              index === currentIndex && 'border-0 bg-accent text-on-accent',
            )}
          >
            {index < currentIndex ? <Check aria-hidden className="size-4" /> : index + 1}
          </span>
          {label}
        </li>
      ))}
    </ol>
  );
}
