import { and, eq, gt, lte } from 'drizzle-orm';
import { memberSelection } from '#identity/memberships/member-selection';
import { isActiveMembership, memberships } from '#identity/memberships/memberships.tables';
import type { Executor } from '#platform/database/database';
import { type PlaceholderFactory, prepareQuery } from '#platform/database/prepare-query';
import type { CallActor } from '../visits/call-rules';
import { callTokens } from '../visits/visits.tables';

const tokenActorQuery = prepareQuery(
  'call_actor_by_token',
  (orm, getPlaceholder: PlaceholderFactory<{ tokenHash: string; now: Date }>) =>
    orm
      .select({
        visitId: callTokens.visitId,
        participantId: callTokens.id,
        member: { ...memberSelection, userId: memberships.userId },
      })
      .from(callTokens)
      .innerJoin(memberships, eq(memberships.id, callTokens.membershipId))
      .where(
        and(
          eq(callTokens.tokenHash, getPlaceholder('tokenHash')),
          gt(callTokens.expiresAt, getPlaceholder('now')),
          isActiveMembership(getPlaceholder('now')),
        ),
      ),
);

export async function findTokenActor(
  executor: Executor,
  tokenHash: string,
  now: Date,
): Promise<CallActor | undefined> {
  const [actor] = await tokenActorQuery(executor, { tokenHash, now });
  return actor;
}

export async function insertToken(
  { orm }: Executor,
  row: typeof callTokens.$inferInsert,
): Promise<void> {
  await orm.insert(callTokens).values(row);
}

export async function deleteExpiredTokens({ orm }: Executor, now: Date): Promise<void> {
  await orm.delete(callTokens).where(lte(callTokens.expiresAt, now));
}
