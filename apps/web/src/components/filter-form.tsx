import { useSearchParams } from 'next/navigation';
import { type ReactElement, type ReactNode, useState } from 'react';

interface FilterFormProps {
  className?: string;
  children: ReactNode;
}

/**
 * Holds inputs that write to the URL's query. They are uncontrolled, because the query lags behind
 * typing, so this remounts them when a link or a button outside the form changes the query.
 */
export function FilterForm({ className, children }: FilterFormProps): ReactElement {
  const query = useSearchParams().toString();
  const [hasFocus, setHasFocus] = useState(false);
  const [previousQuery, setPreviousQuery] = useState(query);
  const [resetCount, setResetCount] = useState(0);
  if (query !== previousQuery) {
    setPreviousQuery(query);
    if (!hasFocus) setResetCount(resetCount + 1);
  }

  return (
    <form
      key={resetCount}
      className={className}
      onFocus={() => setHasFocus(true)}
      onBlur={() => setHasFocus(false)}
      onSubmit={(event) => event.preventDefault()}
    >
      {children}
    </form>
  );
}
