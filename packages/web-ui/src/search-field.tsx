import { Search } from 'lucide-react';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { TextField } from './text-field';

const DEBOUNCE_MS = 250;

interface SearchFieldProps {
  label: string;
  placeholder: string;
  maxLength: number;
  defaultValue?: string;
  /** Receives the trimmed text, debounced. */
  onSearch: (searchText: string) => void;
}

export function SearchField({
  label,
  placeholder,
  maxLength,
  defaultValue,
  onSearch,
}: SearchFieldProps): ReactElement {
  const [typedText, setTypedText] = useState<string>();
  const emitSearch = useEffectEvent(onSearch);

  useEffect(() => {
    if (typedText === undefined) return;
    const timer = setTimeout(() => emitSearch(typedText.trim()), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [typedText]);

  return (
    <div className="relative w-full sm:w-80">
      <TextField
        type="search"
        label={label}
        isLabelHidden
        placeholder={placeholder}
        maxLength={maxLength}
        defaultValue={defaultValue}
        inputClassName="text-ellipsis pl-10"
        onChange={(event) => setTypedText(event.target.value)}
      />
      <Search
        aria-hidden
        className="pointer-events-none absolute inset-y-0 my-auto left-3.5 size-4 text-text-muted"
      />
    </div>
  );
}
