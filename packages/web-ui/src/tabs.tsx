import { Tabs as RadixTabs } from 'radix-ui';
import type { ReactElement, ReactNode } from 'react';

interface TabsProps {
  label: string;
  /** The first is selected initially. Only the selected tab's content is mounted. */
  tabs: { value?: string; label: string; content: ReactNode }[];
  /** Controls the selection. Each tab then needs a `value`. */
  value?: string;
  onValueChange?: (value: string) => void;
}

export function Tabs({ label, tabs, ...selectionProps }: TabsProps): ReactElement {
  const columnsClass = tabs.length === 3 ? 'grid-cols-3' : 'grid-cols-2';
  return (
    <RadixTabs.Root defaultValue="0" className="space-y-6" {...selectionProps}>
      <RadixTabs.List
        aria-label={label}
        className={`grid sm:flex sm:flex-wrap sm:gap-x-6 sm:border-b print:hidden ${columnsClass}`}
      >
        {tabs.map((tab, index) => (
          <RadixTabs.Trigger
            key={tab.label}
            value={tab.value ?? String(index)}
            className="-mb-px min-h-11 sm:not-aria-selected:border-transparent border-b-2 font-semibold text-sm text-text-muted hover:text-text aria-selected:border-accent aria-selected:text-accent"
          >
            {tab.label}
          </RadixTabs.Trigger>
        ))}
      </RadixTabs.List>
      {tabs.map((tab, index) => (
        <RadixTabs.Content key={tab.label} value={tab.value ?? String(index)} className="space-y-6">
          {tab.content}
        </RadixTabs.Content>
      ))}
    </RadixTabs.Root>
  );
}
