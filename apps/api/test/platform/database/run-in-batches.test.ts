import { expect, it } from 'vitest';
import { runInBatches } from '#platform/database/run-in-batches';

it('passes every item once, in order', async () => {
  const items = Array.from({ length: 501 }, (_, index) => index);

  const batches = await runInBatches(items, async (batch) => batch);

  expect(batches.flat()).toEqual(items);
});

it.each([
  [0, []],
  [250, [250]],
  [501, [250, 250, 1]],
])('splits %i items into batches of %j', async (itemCount, expectedSizes) => {
  const items = Array.from({ length: itemCount });

  expect(await runInBatches(items, async (batch) => batch.length)).toEqual(expectedSizes);
});
