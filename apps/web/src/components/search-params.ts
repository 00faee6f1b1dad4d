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
