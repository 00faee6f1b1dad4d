import {
  type CountedPage,
  idSchema,
  instantSchema,
  MAX_EXACT_LOG_COUNT,
  type Page,
  type PageQuery,
} from '@foyer/contracts/common';
import { type Column, type SQL, sql } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import * as z from 'zod';
import { createFieldError } from '../errors/api-error';
import type { Executor } from './database';

export type SortValue = string | number | Date | null;

interface PageOptions<Row, Item> {
  limit: number;
  /** The row's sort key, in ORDER BY order. */
  getSortKey: (row: Row) => SortValue[];
  toItem: (row: Row) => Item;
}

/** Builds a page from up to `limit + 1` rows. The extra row shows that another page exists. */
export function createPage<Row, Item>(
  rows: Row[],
  { limit, getSortKey, toItem }: PageOptions<Row, Item>,
): Page<Item> {
  const lastRow = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit).map((row) => toItem(row)),
    nextCursor: lastRow
      ? Buffer.from(JSON.stringify(getSortKey(lastRow))).toString('base64url')
      : null,
  };
}

/** Skips `countItems` when `page` is the whole list. */
export async function addTotalCount<Item>(
  page: Page<Item>,
  { cursor }: PageQuery,
  countItems: () => Promise<number>,
): Promise<CountedPage<Item>> {
  const isWholeList = !cursor && !page.nextCursor;
  return { ...page, totalCount: isWholeList ? page.items.length : await countItems() };
}

export function decodeCursor<SortKey>(cursor: string, sortKeySchema: z.ZodType<SortKey>): SortKey {
  try {
    return sortKeySchema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw createFieldError('cursor', /* i18n */ 'This list has changed. Reload it and try again.');
  }
}

const timeSortKeySchema = z.tuple([instantSchema, idSchema]);

/** Keyset condition of a list ordered by `timeColumn` and `idColumn`, both descending. */
export function buildCursorCondition(
  cursor: string | undefined,
  timeColumn: Column,
  idColumn: Column,
): SQL | undefined {
  if (!cursor) return undefined;
  const [cursorTime, cursorId] = decodeCursor(cursor, timeSortKeySchema);
  return sql`(${timeColumn}, ${idColumn}) < (${cursorTime}, ${cursorId})`;
}

/** Stops past MAX_EXACT_LOG_COUNT, so that its time does not grow with the log. */
export function countLogRows(
  { orm }: Executor,
  table: PgTable,
  condition: SQL | undefined,
): Promise<number> {
  return orm.$count(
    sql`(select from ${table} where ${condition} limit ${MAX_EXACT_LOG_COUNT + 1}) as log_rows`,
  );
}
