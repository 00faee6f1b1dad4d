import { useSearchParams } from 'next/navigation';

/** Returns '' for a parameter that the URL's query lacks. */
export function useSearchParam(name: string): string {
  return useSearchParams().get(name) ?? '';
}

/** Returns the first of `values` unless the parameter is one of them. */
export function useEnumSearchParam<Value extends string>(
  name: string,
  values: readonly [Value, ...Value[]],
): Value {
  const requestedValue = useSearchParam(name);
  return values.find((value) => value === requestedValue) ?? values[0];
}

/** Changes the URL's query without a new history entry. An empty value removes its parameter. */
export function setSearchParams(valueByName: Record<string, string | undefined>): void {
  const url = new URL(window.location.href);
  for (const [name, value] of Object.entries(valueByName)) {
    if (value) url.searchParams.set(name, value);
    else url.searchParams.delete(name);
  }
  window.history.replaceState(null, '', url);
}

export function setSearchParam(name: string, value: string): void {
  setSearchParams({ [name]: value });
}

export function clearSearchParams(): void {
  window.history.replaceState(null, '', window.location.pathname);
}
