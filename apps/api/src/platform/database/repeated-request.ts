import { type SQL, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

/**
 * The ON CONFLICT clause for a requestId that its community has already used. The update changes
 * nothing, but unlike DO NOTHING it lets RETURNING yield the earlier row.
 */
export function buildRepeatedRequestClause(table: { requestId: PgColumn; communityId: PgColumn }): {
  target: PgColumn[];
  set: { requestId: SQL };
} {
  return {
    target: [table.requestId, table.communityId],
    set: { requestId: sql`excluded.request_id` },
  };
}
