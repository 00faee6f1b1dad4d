import { PIN_LENGTH } from '@foyer/contracts/key-pin';
import type { DirectoryUnit } from '@foyer/contracts/kiosks';
import { formatUnitName } from '@foyer/contracts/unit-name';
import { Card } from '@foyer/web-ui/card';
import { IconCircle } from '@foyer/web-ui/icon-circle';
import { KeyRound, type LucideIcon, Phone, SearchX } from 'lucide-react';
import type { ReactElement } from 'react';

const MAX_LISTED_UNITS = 100;

interface UnitListProps {
  units: DirectoryUnit[];
  query: string;
  isTypingPin: boolean;
  onCall: (unit: DirectoryUnit) => void;
}

function getEmptyContent(
  query: string,
  isTypingPin: boolean,
): { icon: LucideIcon; title: string; message: string } {
  if (isTypingPin) {
    const message = `Enter all ${PIN_LENGTH} digits to open the door.`;
    return { icon: KeyRound, title: 'Keep typing your PIN', message };
  }
  if (query) {
    const message = 'Try the unit number. Some residents aren’t listed by name.';
    return { icon: SearchX, title: `No match for “${query}”`, message };
  }
  const message = 'Please phone the person you are visiting.';
  return { icon: SearchX, title: 'No units are listed yet', message };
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

export function UnitList({ units, query, isTypingPin, onCall }: UnitListProps): ReactElement {
  const { icon, title, message } = getEmptyContent(query, isTypingPin);
  return (
    <Card className="overflow-y-auto overscroll-contain p-0 landscape:row-span-2">
      {units.length === 0 && (
        <div
          role="status"
          className="flex min-h-full flex-col small-kiosk:p-4 items-center justify-center gap-2 p-8 text-center"
        >
          <IconCircle icon={icon} tone="neutral" className="mb-3 size-20 small-kiosk:size-12" />
          <p className="max-w-full font-bold text-2xl">{title}</p>
          <p className="text-lg text-text-muted">{message}</p>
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
