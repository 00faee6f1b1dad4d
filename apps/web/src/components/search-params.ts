/** Changes the URL's query without a new history entry. An empty `value` removes the parameter. */
export function setSearchParam(name: string, value: string): void {
  const url = new URL(window.location.href);
  if (value) url.searchParams.set(name, value);
  else url.searchParams.delete(name);
  window.history.replaceState(null, '', url);
}

export function clearSearchParams(): void {
  window.history.replaceState(null, '', window.location.pathname);
}
