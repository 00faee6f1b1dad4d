export type PagedListEntry<Item> =
  | { type: 'title'; key: string; title: string }
  | { type: 'item'; key: string; item: Item; isFirst: boolean; isLast: boolean };

/** Inserts a title before each run of items that share it. `isFirst` and `isLast` are per run. */
export function createListEntries<Item extends { id: string }>(
  items: readonly Item[],
  getSectionTitle?: (item: Item) => string,
): PagedListEntry<Item>[] {
  const titles = items.map((item) => getSectionTitle?.(item) ?? '');
  const entries: PagedListEntry<Item>[] = [];
  for (const [index, item] of items.entries()) {
    const title = titles[index];
    const isFirst = title !== titles[index - 1];
    const isLast = title !== titles[index + 1];
    if (isFirst && title) entries.push({ type: 'title', key: `title:${item.id}`, title });
    entries.push({ type: 'item', key: item.id, item, isFirst, isLast });
  }
  return entries;
}
