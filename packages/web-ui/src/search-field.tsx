import { Search } from 'lucide-react';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { mergeClassNames } from './class-names';
import { TextField } from './text-field';

const DEBOUNCE_MS = 250;

interface SearchFieldProps {
  label: string;
  placeholder?: string;
  maxLength?: number;
  className?: string;
  /** Receives the trimmed text, debounced. To clear the field, change its `key`. */
  onSearch: (searchText: string) => void;
}

export function SearchField({
  label,
  placeholder = label,
  maxLength = 60,
  className,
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
    <div className={mergeClassNames('relative w-full sm:w-80', className)}>
      <TextField
        type="search"
        label={label}
        isLabelHidden
        placeholder={placeholder}
        maxLength={maxLength}
        inputClassName="pl-10"
        onChange={(event) => setTypedText(event.target.value)}
      />
      <Search
        aria-hidden
        className="pointer-events-none absolute top-3.5 left-3.5 size-4 text-text-muted"
      />
    </div>
  );
}
