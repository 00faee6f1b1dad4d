import type { DirectoryUnit } from '@foyer/contracts/kiosks';
import { formatUnitName } from '@foyer/contracts/unit-name';
import { Card } from '@foyer/web-ui/card';
import { IconCircle } from '@foyer/web-ui/icon-circle';
import { Phone, SearchX } from 'lucide-react';
import type { ReactElement } from 'react';

const MAX_LISTED_UNITS = 100;

interface UnitListProps {
  units: DirectoryUnit[];
  query: string;
  onCall: (unit: DirectoryUnit) => void;
}

function UnitButton({ unit, onClick }: { unit: DirectoryUnit; onClick: () => void }): ReactElement {
  return (
    <button
      type="button"
      onClick={onClick}
      className="flex min-h-22 small-kiosk:min-h-18 small-kiosk:px-4 w-full flex-row-reverse items-center gap-4 px-6 py-3 text-left -outline-offset-4 transition hover:bg-surface-muted active:bg-surface-muted"
    >
      <span className="flex h-14 small-kiosk:h-11 small-kiosk:px-4 shrink-0 items-center gap-2.5 rounded-full bg-accent px-6 font-semibold text-on-accent text-lg">
        <Phone aria-hidden className="size-5" />
        Call
      </span>
      <span className="flex min-w-0 flex-1 flex-col">
        <span className="font-bold text-2xl">{formatUnitName(unit)}</span>
        {unit.residentNames.length > 0 && (
          <span className="text-lg text-text-muted">{unit.residentNames.join(', ')}</span>
        )}
      </span>
    </button>
  );
}

export function UnitList({ units, query, onCall }: UnitListProps): ReactElement {
  return (
    <Card className="overflow-y-auto overscroll-contain p-0 landscape:row-span-2">
      {units.length === 0 && (
        <div
          role="status"
          className="flex min-h-full flex-col small-kiosk:p-4 items-center justify-center gap-2 p-8 text-center"
        >
          <IconCircle icon={SearchX} tone="neutral" className="mb-3 size-20 small-kiosk:size-12" />
          <p className="max-w-full font-bold text-2xl">
            {query ? `No match for “${query}”` : 'No units are listed yet'}
          </p>
          <p className="text-lg text-text-muted">
            {query
              ? 'Try the unit number. Some residents aren’t listed by name.'
              : 'Please phone the person you are visiting.'}
          </p>
        </div>
      )}
      <ul aria-label="Units" className="divide-y">
        {units.slice(0, MAX_LISTED_UNITS).map((unit) => (
          <li key={unit.id}>
            <UnitButton unit={unit} onClick={() => onCall(unit)} />
          </li>
        ))}
      </ul>
      {units.length > MAX_LISTED_UNITS && (
        <p className="border-t p-6 text-center text-lg text-text-muted">
          Enter a unit number or name to find the rest.
        </p>
      )}
    </Card>
  );
}
