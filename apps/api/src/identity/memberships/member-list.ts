// The parts of a query that lists `memberships` by name, joined with `users` and `units`.
import { createVerbatimTextSchema, idSchema } from '@foyer/contracts/common';
import { and, like, type SQL, sql } from 'drizzle-orm';
import * as z from 'zod';
import { decodeCursor } from '#platform/database/pagination';
import { units } from '../units/units.tables';
import { users } from '../users/users.tables';
import { parseSearch } from './household-search';
import { memberships } from './memberships.tables';

const MAX_SORT_NAME_LENGTH = 500;
const sortKeySchema = z.tuple([createVerbatimTextSchema(MAX_SORT_NAME_LENGTH), idSchema]);

export const memberSortKey = sql`lower(${memberships.nameOnRecord}), ${memberships.id}`;

export function matchesMemberSearch(search = ''): SQL | undefined {
  const patterns = parseSearch(search);
  if (!patterns) return undefined;
  const memberText = sql`concat_ws(' ', ${units.searchText}, ${memberships.searchText}, ${users.searchText})`;
  return and(
    ...patterns.wordPatterns.map((pattern) => like(memberText, pattern)),
    ...patterns.unitNumberPatterns.map((pattern) => like(units.searchText, pattern)),
  );
}

export function isAfterMemberCursor(cursor: string | undefined): SQL | undefined {
  if (!cursor) return undefined;
  const [name, id] = decodeCursor(cursor, sortKeySchema);
  return sql`(${memberSortKey}) > (lower(${name}), ${id})`;
}
