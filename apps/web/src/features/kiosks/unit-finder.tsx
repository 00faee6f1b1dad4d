import type { DirectoryUnit } from '@foyer/contracts/kiosks';
import { Button } from '@foyer/web-ui/button';
import { TextField } from '@foyer/web-ui/text-field';
import { KeyRound } from 'lucide-react';
import { type ReactElement, useMemo, useState } from 'react';
import { Keypad } from './keypad';
import { createDirectorySearch } from './search-directory';
import { UnitList } from './unit-list';

const MAX_QUERY_LENGTH = 60;

interface UnitFinderProps {
  units: DirectoryUnit[];
  /** A visitor has entered the first character of a search. */
  onSearchStart: () => void;
  onCall: (unit: DirectoryUnit) => void;
  onPinEntryStart: () => void;
}

export function UnitFinder({
  units,
  onSearchStart,
  onCall,
  onPinEntryStart,
}: UnitFinderProps): ReactElement {
  const [query, setQuery] = useState('');
  const searchDirectory = useMemo(() => createDirectorySearch(units), [units]);

  function changeQuery(newQuery: string): void {
    if (query === '') onSearchStart();
    setQuery(newQuery.slice(0, MAX_QUERY_LENGTH));
  }

  return (
    <div className="grid min-h-0 flex-1 grid-cols-1 grid-rows-[auto_minmax(0,1fr)_auto] gap-x-8 gap-y-4 small-kiosk:gap-3 landscape:grid-cols-[minmax(0,2fr)_minmax(0,3fr)]">
      <TextField
        label="Who are you visiting?"
        placeholder="Unit number or name"
        autoComplete="off"
        autoCorrect="off"
        spellCheck={false}
        enterKeyHint="search"
        value={query}
        onChange={(event) => changeQuery(event.target.value)}
        onKeyDown={(event) => event.key === 'Enter' && event.currentTarget.blur()}
        className="gap-3 text-xl"
        inputClassName="min-h-20 small-kiosk:min-h-16 rounded-card px-6 font-bold text-3xl placeholder:font-medium placeholder:text-2xl"
      />
      <UnitList key={query} units={searchDirectory(query)} query={query} onCall={onCall} />
      <Keypad
        value={query}
        className="portrait:h-84 small-kiosk:portrait:hidden landscape:row-span-2"
        onChange={changeQuery}
      />
      <Button
        variant="secondary"
        size="extraLarge"
        className="rounded-card border-accent text-accent"
        icon={<KeyRound aria-hidden />}
        onClick={onPinEntryStart}
      >
        I have a PIN
      </Button>
    </div>
  );
}
