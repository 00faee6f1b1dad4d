import type { ReactElement } from 'react';

/** `lastStep` says how to enter the code, which differs between paper and screen. */
export function JoinSteps({ lastStep }: { lastStep: string }): ReactElement {
  const steps = ['Install the Foyer app.', 'Sign in with your email.', lastStep];
  return (
    <ol className="space-y-4 text-left">
      {steps.map((step, index) => (
        <li key={step} className="flex items-center gap-3">
          <span
            aria-hidden
            className="grid size-[2rem] shrink-0 place-items-center rounded-full bg-accent-subtle font-bold text-accent text-sm"
          >
            {index + 1}
          </span>
          {step}
        </li>
      ))}
    </ol>
  );
}
