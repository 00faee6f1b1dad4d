import type { ReactElement, ReactNode } from 'react';

interface JoinStep {
  text: string;
  /** Shown below `text`. */
  details?: ReactNode;
}

export function JoinSteps({ steps }: { steps: JoinStep[] }): ReactElement {
  return (
    <ol className="space-y-4 text-left">
      {steps.map(({ text, details }, index) => (
        <li key={text} className="flex gap-3">
          <span
            aria-hidden
            className="grid size-[2rem] shrink-0 place-items-center rounded-full bg-accent-subtle font-bold text-accent text-sm"
          >
            {index + 1}
          </span>
          <div className="min-w-0 flex-1 space-y-2 pt-1">
            <p>{text}</p>
            {details}
          </div>
        </li>
      ))}
    </ol>
  );
}
