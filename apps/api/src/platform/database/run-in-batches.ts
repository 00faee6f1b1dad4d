/** Drizzle builds a statement synchronously, and PostgreSQL accepts at most 65,535 parameters. */
const BATCH_SIZE = 250;

/**
 * Runs a statement over any number of `items`, and frees the event loop between batches. Returns one
 * result per batch. `runBatch` never receives an empty batch, and needs a transaction to be atomic.
 */
export async function runInBatches<Item, Result>(
  items: Item[],
  runBatch: (batch: Item[]) => Promise<Result>,
): Promise<Result[]> {
  const results: Result[] = [];
  for (let startIndex = 0; startIndex < items.length; startIndex += BATCH_SIZE) {
    results.push(await runBatch(items.slice(startIndex, startIndex + BATCH_SIZE)));
  }
  return results;
}
