import { getErrorReason } from '@foyer/api-client/api-error';
import type { DirectoryUnit } from '@foyer/contracts/kiosks';
import { formatList } from '@foyer/contracts/list-format';
import { formatUnitName } from '@foyer/contracts/unit-name';
import { Button } from '@foyer/web-ui/button';
import { Card } from '@foyer/web-ui/card';
import { mergeClassNames } from '@foyer/web-ui/class-names';
import { TextField } from '@foyer/web-ui/text-field';
import { useLingui } from '@lingui/react';
import { type ReactElement, useMemo, useState, useTransition } from 'react';
import { KioskLayout } from '../kiosks/kiosk-layout';
import { createDirectorySearch, MAX_QUERY_LENGTH } from '../kiosks/search-directory';

interface UnitCheckboxProps {
  unit: DirectoryUnit;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

function UnitCheckbox({ unit, isChecked, onChange }: UnitCheckboxProps): ReactElement {
  return (
    <label className="flex min-h-18 items-center gap-4 rounded-control border px-4 py-2 active:bg-surface-muted has-checked:border-accent has-checked:bg-accent-subtle">
      <input
        type="checkbox"
        className="size-7 shrink-0 accent-accent"
        checked={isChecked}
        onChange={(event) => onChange(event.target.checked)}
      />
      <span className="min-w-0">
        <span className="block font-bold text-2xl">{formatUnitName(unit)}</span>
        <span className="line-clamp-2 text-text-muted">{formatList(unit.residentNames)}</span>
      </span>
    </label>
  );
}

interface ParcelChecklistProps {
  units: DirectoryUnit[];
  /** The ticked units. */
  unitIds: string[];
  isDoorOpen: boolean;
  onChange: (unitIds: string[]) => void;
  onSubmit: () => Promise<void>;
  onClose: () => void;
}

export function ParcelChecklist({
  units,
  unitIds,
  isDoorOpen,
  onChange,
  onSubmit,
  onClose,
}: ParcelChecklistProps): ReactElement {
  const { i18n } = useLingui();
  const [query, setQuery] = useState('');
  const [failureReason, setFailureReason] = useState<string>();
  const [isSubmitting, startSubmitting] = useTransition();
  const searchDirectory = useMemo(() => createDirectorySearch(units), [units]);
  const matches = searchDirectory(query);

  function setUnitChecked(unitId: string, isChecked: boolean): void {
    onChange(isChecked ? [...unitIds, unitId] : unitIds.filter((id) => id !== unitId));
  }

  function submitUnits(): void {
    startSubmitting(() => onSubmit().catch((error) => setFailureReason(getErrorReason(error))));
  }

  return (
    <KioskLayout>
      <p
        role="status"
        className={mergeClassNames(
          'rounded-card p-5 small-kiosk:p-2 text-center font-bold text-3xl small-kiosk:text-xl',
          isDoorOpen ? 'bg-success text-on-success' : 'bg-surface-muted text-text-muted',
        )}
      >
        {isDoorOpen ? i18n.t('The door is open') : i18n.t('The door has locked again')}
      </p>
      <header className="flex flex-wrap items-center justify-between gap-x-8 gap-y-3">
        <h1 className="font-bold text-4xl small-kiosk:text-2xl tracking-tight">
          {i18n.t('Which units got a parcel?')}
        </h1>
        <TextField
          label={i18n.t('Find a unit')}
          isLabelHidden
          placeholder={i18n.t('Unit number or name')}
          autoComplete="off"
          spellCheck={false}
          maxLength={MAX_QUERY_LENGTH}
          value={query}
          onChange={(event) => setQuery(event.target.value)}
          onFocus={({ target }) => target.select()}
          className="flex-1 basis-72"
          inputClassName="min-h-16 rounded-card px-6 text-2xl"
        />
      </header>
      <Card className="grid min-h-0 flex-1 auto-rows-min grid-cols-[repeat(auto-fill,minmax(15rem,1fr))] gap-3 overflow-y-auto overscroll-contain p-3">
        {matches.map((unit) => (
          <UnitCheckbox
            key={unit.id}
            unit={unit}
            isChecked={unitIds.includes(unit.id)}
            onChange={(isChecked) => setUnitChecked(unit.id, isChecked)}
          />
        ))}
        {matches.length === 0 && (
          <p className="col-span-full p-6 text-center text-text-muted text-xl">
            {i18n.t('No unit matches. Try the unit number.')}
          </p>
        )}
      </Card>
      {failureReason && (
        <p role="alert" className="font-semibold text-danger text-xl">
          {failureReason}
        </p>
      )}
      <div className="grid grid-cols-[1fr_2fr] gap-4 small-kiosk:gap-2 small-kiosk:*:px-3">
        <Button variant="secondary" size="extraLarge" onClick={onClose}>
          {i18n.t('Close')}
        </Button>
        <Button
          size="extraLarge"
          disabled={unitIds.length === 0}
          isLoading={isSubmitting}
          onClick={submitUnits}
        >
          {i18n.t('{unitCount, plural, one {Notify # unit} other {Notify # units}}', {
            unitCount: unitIds.length,
          })}
        </Button>
      </div>
    </KioskLayout>
  );
}
