import type { Executor } from '@foyer/api/platform/database/database';
import { sql } from 'drizzle-orm';
import { boolean, jsonb, pgSchema, uuid } from 'drizzle-orm/pg-core';
import type { Shortcut } from '../seed/seed-context';

/** What the dev server knows about a database lives in it, so that the two never diverge. */
const devSchema = pgSchema('dev_server');

export const seeds = devSchema.table('seeds', {
  communityId: uuid().primaryKey(),
  isComplete: boolean().notNull(),
  shortcuts: jsonb().$type<Shortcut[]>().notNull(),
});

export const simulatedControllers = devSchema.table('simulated_controllers', {
  controllerId: uuid().primaryKey(),
});

export async function createDevSchema({ orm }: Executor): Promise<void> {
  await orm.execute(sql`
    create schema dev_server
      create table seeds (
        community_id uuid primary key,
        is_complete boolean not null,
        shortcuts jsonb not null
      )
      create table simulated_controllers (controller_id uuid primary key)`);
}
