import { PIN_LENGTH } from '@foyer/contracts/key-pin';
import type { DirectoryUnit } from '@foyer/contracts/kiosks';
import { formatList } from '@foyer/contracts/list-format';
import { formatUnitName } from '@foyer/contracts/unit-name';
import { Card } from '@foyer/web-ui/card';
import { IconCircle } from '@foyer/web-ui/icon-circle';
import type { I18n } from '@lingui/core';
import { useLingui } from '@lingui/react';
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
  i18n: I18n,
  query: string,
  isTypingPin: boolean,
): { icon: LucideIcon; title: string; message: string } {
  if (isTypingPin) {
    const message = i18n.t('Enter all {length} digits to open the door.', { length: PIN_LENGTH });
    return { icon: KeyRound, title: i18n.t('Keep typing your PIN'), message };
  }
  if (query) {
    const message = i18n.t('Try the unit number. Some residents aren’t listed by name.');
    return { icon: SearchX, title: i18n.t('No match for “{query}”', { query }), message };
  }
  const message = i18n.t('Please phone the person you are visiting.');
  return { icon: SearchX, title: i18n.t('No units are listed yet'), message };
}

function UnitButton({ unit, onClick }: { unit: DirectoryUnit; onClick: () => void }): ReactElement {
  const { i18n } = useLingui();
  return (
    <button
      type="button"
      onClick={onClick}
      className="flex min-h-22 small-kiosk:min-h-18 small-kiosk:px-4 w-full flex-row-reverse items-center gap-4 px-6 py-3 text-left -outline-offset-4 transition hover:bg-surface-muted active:bg-surface-muted"
    >
      <span className="flex h-14 small-kiosk:h-11 small-kiosk:px-4 shrink-0 items-center gap-2.5 rounded-full bg-accent px-6 font-semibold text-on-accent text-lg">
        <Phone aria-hidden className="size-5" />
        {i18n.t('Call')}
      </span>
      <span className="flex min-w-0 flex-1 flex-col">
        <span className="font-bold text-2xl">{formatUnitName(unit)}</span>
        {unit.residentNames.length > 0 && (
          <span className="text-lg text-text-muted">{formatList(unit.residentNames)}</span>
        )}
      </span>
    </button>
  );
}

export function UnitList({ units, query, isTypingPin, onCall }: UnitListProps): ReactElement {
  const { i18n } = useLingui();
  const { icon, title, message } = getEmptyContent(i18n, query, isTypingPin);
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
      <ul aria-label={i18n.t('Units')} className="divide-y">
        {units.slice(0, MAX_LISTED_UNITS).map((unit) => (
          <li key={unit.id}>
            <UnitButton unit={unit} onClick={() => onCall(unit)} />
          </li>
        ))}
      </ul>
      {units.length > MAX_LISTED_UNITS && (
        <p className="border-t p-6 text-center text-lg text-text-muted">
          {i18n.t('Enter a unit number or name to find the rest.')}
        </p>
      )}
    </Card>
  );
}
