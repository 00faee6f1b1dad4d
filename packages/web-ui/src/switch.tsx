import { Switch as RadixSwitch } from 'radix-ui';
import { type ReactElement, useId } from 'react';

interface SwitchProps {
  label: string;
  hint?: string;
  checked: boolean;

  onCheckedChange: (isChecked: boolean) => void;
}

export function Switch({ label, hint, ...switchProps }: SwitchProps): ReactElement {
  const switchId = useId();
  const hintId = useId();
  return (
    <div className="relative flex min-h-11 items-center justify-between gap-4 text-sm">
      <div className="min-w-0 space-y-0.5">
        <label htmlFor={switchId} className="block font-semibold">
          {label}
        </label>
        {hint && (
          <p id={hintId} className="text-text-muted">
            {hint}
          </p>
        )}
      </div>
      <RadixSwitch.Root
        id={switchId}
        aria-describedby={hint ? hintId : undefined}
        className="relative h-7 w-12 shrink-0 rounded-full bg-border-strong p-1 transition-colors after:absolute after:inset-x-0 after:-inset-y-2 aria-checked:bg-accent"
        {...switchProps}
      >
        <RadixSwitch.Thumb className="block size-5 rounded-full bg-surface data-[state=checked]:translate-x-5 motion-safe:transition-transform" />
      </RadixSwitch.Root>
    </div>
  );
}
