import { createVerbatimTextSchema, idSchema, instantSchema } from '@foyer/contracts/common';
import { asc, type Column, desc, type SQL, sql } from 'drizzle-orm';
import * as z from 'zod';
import { decodeCursor, type SortValue } from './pagination';

const MAX_SORTED_TEXT_LENGTH = 200;

/** One of the orders that a paged list offers. */
export interface ListOrder<Row> {
  orderBy: SQL[];
  buildCursorCondition: (cursor: string | undefined) => SQL | undefined;
  getSortKey: (row: Row) => SortValue[];
}

function getValueSchema({ dataType }: Column): z.ZodType<SortValue> {
  if (dataType === 'date') return instantSchema;
  return dataType === 'number' ? z.int32() : createVerbatimTextSchema(MAX_SORTED_TEXT_LENGTH);
}

/** Orders by a time, integer or case-insensitive text that no listed row lacks, and then by id. */
export function createListOrder<FieldName extends string>(
  table: NoInfer<Record<FieldName | 'id', Column>>,
  fieldName: FieldName,
  direction: 'asc' | 'desc',
): ListOrder<Record<FieldName | 'id', SortValue>> {
  const column = table[fieldName];
  const sortKeySchema = z.tuple([getValueSchema(column), idSchema]);

  function foldCase(value: Column | SortValue): SQL {
    return column.dataType === 'string' ? sql`lower(${value})` : sql`${value}`;
  }

  return {
    orderBy: [foldCase(column), table.id].map(direction === 'asc' ? asc : desc),
    buildCursorCondition: (cursor) => {
      if (!cursor) return undefined;
      const [value, id] = decodeCursor(cursor, sortKeySchema);
      const operator = direction === 'asc' ? sql`>` : sql`<`;
      return sql`(${foldCase(column)}, ${table.id}) ${operator} (${foldCase(value)}, ${id})`;
    },
    getSortKey: (row) => [row[fieldName], row.id],
  };
}
