import { PIN_LENGTH } from '@foyer/contracts/key-pin';
import type { DirectoryUnit } from '@foyer/contracts/kiosks';
import { mergeClassNames } from '@foyer/web-ui/class-names';
import { TextField } from '@foyer/web-ui/text-field';
import { useLingui } from '@lingui/react';
import { type ReactElement, useMemo, useRef, useState } from 'react';
import { useKeyDown } from '../../components/use-key-down';
import { Keypad } from './keypad';
import { createDirectorySearch, MAX_QUERY_LENGTH } from './search-directory';
import { UnitList } from './unit-list';

/** More digits than a unit number usually has. */
const PIN_PREFIX_PATTERN = /^\d{5,}$/;

interface UnitFinderProps {
  units: DirectoryUnit[];
  /** A visitor has entered the first character of a search. */
  onSearchStart: () => void;
  onCall: (unit: DirectoryUnit) => void;
  /** A visitor has entered a whole PIN in place of a search. */
  onPinSubmit: (pin: string) => void;
}

export function UnitFinder({
  units,
  onSearchStart,
  onCall,
  onPinSubmit,
}: UnitFinderProps): ReactElement {
  const { i18n } = useLingui();
  const [query, setQuery] = useState('');
  const inputRef = useRef<HTMLInputElement>(null);
  const searchDirectory = useMemo(() => createDirectorySearch(units), [units]);
  const isTypingPin = getPinDigits(query) !== '';
  // The browser delivers the key's character to whichever field has the focus after keydown.
  useKeyDown(({ key }) => /^(\S|Backspace)$/.test(key) && inputRef.current?.focus());

  /** Returns '' unless `text` looks like the start of a PIN and matches no unit. */
  function getPinDigits(text: string): string {
    const digits = text.replace(/[\s-]/g, '');
    return PIN_PREFIX_PATTERN.test(digits) && searchDirectory(text).length === 0 ? digits : '';
  }

  function changeQuery(newQuery: string): void {
    if (query === '') onSearchStart();
    const pin = getPinDigits(newQuery);
    if (pin.length === PIN_LENGTH) onPinSubmit(pin);
    else setQuery(newQuery.slice(0, MAX_QUERY_LENGTH));
  }

  return (
    <div className="grid min-h-0 flex-1 grid-cols-1 grid-rows-[auto_minmax(0,1fr)] gap-x-8 gap-y-4 small-kiosk:gap-3 landscape:grid-cols-[minmax(0,2fr)_minmax(0,3fr)]">
      <TextField
        ref={inputRef}
        label={i18n.t('Who are you visiting?')}
        placeholder={i18n.t('Unit number or name')}
        autoComplete="off"
        autoCorrect="off"
        spellCheck={false}
        enterKeyHint="search"
        value={query}
        onChange={(event) => changeQuery(event.target.value)}
        onKeyDown={(event) => event.key === 'Enter' && event.currentTarget.blur()}
        className="gap-3 text-xl"
        inputClassName={mergeClassNames(
          'min-h-20 small-kiosk:min-h-16 rounded-card px-6 font-bold text-3xl placeholder:font-medium placeholder:text-2xl',
          // type="password" would make the browser offer to save the PIN.
          isTypingPin && '[-webkit-text-security:disc]',
        )}
      />
      <UnitList
        key={query}
        units={searchDirectory(query)}
        query={query}
        isTypingPin={isTypingPin}
        onCall={onCall}
      />
      <Keypad
        value={query}
        className="portrait:h-84 small-kiosk:portrait:hidden"
        onChange={changeQuery}
      />
    </div>
  );
}
