import type { Overview } from '@foyer/contracts/overview';
import { getButtonClasses } from '@foyer/web-ui/button-classes';
import { Card } from '@foyer/web-ui/card';
import { mergeClassNames } from '@foyer/web-ui/class-names';
import { StateChip } from '@foyer/web-ui/state-chip';
import { TONE_CLASSES } from '@foyer/web-ui/tone-classes';
import { Check } from 'lucide-react';
import Link from 'next/link';
import type { ReactElement } from 'react';
import { formatCount } from '../../components/text-format';
import type { Devices } from '../devices/use-devices';
import { getSetupSteps } from './setup-steps';

interface SetupChecklistProps {
  overview: Overview;
  devices: Devices;
}

/** Renders nothing once every required step is done. */
export function SetupChecklist({ overview, devices }: SetupChecklistProps): ReactElement | null {
  const steps = getSetupSteps(overview, devices);
  const remainingSteps = steps.filter((step) => !step.isDone && !step.isOptional);
  if (remainingSteps.length === 0) return null;

  return (
    <Card variant="panel" className="p-0">
      <div className="flex flex-wrap items-center justify-between gap-3 p-5">
        <h2 className="font-bold text-xl tracking-tight">Bring your building live</h2>
        <StateChip tone="info">{formatCount(remainingSteps.length, 'step')} to go</StateChip>
      </div>
      <ol aria-label="Set-up checklist">
        {steps.map((step, index) => (
          <li
            key={step.title}
            className="flex flex-wrap items-center gap-x-4 gap-y-2 border-t px-5 py-3 text-sm"
          >
            <span
              aria-hidden
              className={mergeClassNames(
                'grid size-[2rem] shrink-0 place-items-center rounded-full font-bold',
                TONE_CLASSES[step.isDone ? 'success' : 'neutral'],
              )}
            >
              {step.isDone ? <Check className="size-4" /> : index + 1}
            </span>
            <div className="min-w-0 flex-1 basis-48">
              <p className="font-semibold">
                {step.title}
                {step.isOptional && (
                  <span className="font-medium text-text-muted"> · Optional</span>
                )}
              </p>
              <p className="text-text-muted">{step.detail}</p>
            </div>
            {step.isDone ? (
              <StateChip tone="success" className="ml-12">
                Done
              </StateChip>
            ) : (
              <Link
                href={step.href}
                className={getButtonClasses({
                  variant: step === remainingSteps[0] ? 'primary' : 'secondary',
                  className: 'ml-12 min-w-36',
                })}
              >
                {step.actionLabel}
              </Link>
            )}
          </li>
        ))}
      </ol>
    </Card>
  );
}
