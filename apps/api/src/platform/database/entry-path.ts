import { AsyncLocalStorage } from 'node:async_hooks';

const entryPathContext = new AsyncLocalStorage<boolean>();

/** Until `callback` and everything that it starts have finished, Database uses its reserved pool. */
export function runOnEntryPath<Result>(callback: () => Result): Result {
  return entryPathContext.run(true, callback);
}

export function isOnEntryPath(): boolean {
  return entryPathContext.getStore() ?? false;
}
