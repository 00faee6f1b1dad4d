import { Monitor, Moon, Sun } from 'lucide-react';
import { useTheme } from 'next-themes';
import { type ReactElement, useId } from 'react';

const THEME_OPTIONS = [
  { value: 'light', label: 'Light', icon: Sun },
  { value: 'dark', label: 'Dark', icon: Moon },
  { value: 'system', label: 'Auto', icon: Monitor },
];

export function ThemeSwitch(): ReactElement {
  const { theme, setTheme } = useTheme();
  const groupName = useId();
  return (
    <fieldset className="flex flex-wrap rounded-panel bg-surface-muted p-1">
      <legend className="sr-only">Theme</legend>
      {THEME_OPTIONS.map(({ value, label, icon: Icon }) => (
        <label
          key={value}
          className="relative flex min-h-8 pointer-coarse:min-h-11 flex-1 items-center justify-center gap-1.5 rounded-small font-semibold text-text-muted text-xs has-checked:bg-surface-raised has-checked:text-text has-checked:shadow-card"
        >
          <input
            type="radio"
            name={groupName}
            checked={theme === value}
            className="absolute inset-0 cursor-pointer appearance-none rounded-small"
            onChange={() => setTheme(value)}
          />
          <Icon aria-hidden className="size-3.5" />
          {label}
        </label>
      ))}
    </fieldset>
  );
}
