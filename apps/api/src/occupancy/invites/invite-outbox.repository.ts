import { and, eq, lte, sql } from 'drizzle-orm';
import { communities } from '#identity/communities/communities.tables';
import { buildUnitNameField, type UnitName } from '#identity/units/units.repository';
import type { Executor } from '#platform/database/database';
import { createValuePlaceholder } from '#platform/database/untyped-placeholders';
import { prepareQuery } from '#platform/database/untyped-prepare-query';
import { invites, isUsableInvite } from './invites.tables';

export interface UnsentInvite {
  id: string;
  email: string;
  communityName: string;
  unit: UnitName | null;
}

const claimUnsentQuery = prepareQuery('claim_unsent_invite', (orm) => {
  const nextInviteId = orm
    .select({ id: invites.id })
    .from(invites)
    .where(and(lte(invites.nextSendAt, sql.placeholder('now')), isUsableInvite))
    .orderBy(invites.nextSendAt)
    .limit(1)
    .for('update', { skipLocked: true });
  const sendAttemptCount = sql`${invites.sendAttemptCount} + 1`;
  return orm
    .update(invites)
    .set({
      codeHash: createValuePlaceholder('codeHash'),
      sendAttemptCount,
      nextSendAt: sql`case when ${sendAttemptCount} < ${sql.placeholder('maxAttempts')}
        then ${sql.placeholder('retryAt')}::timestamptz end`,
    })
    .from(communities)
    .where(and(eq(invites.id, nextInviteId), eq(communities.id, invites.communityId)))
    .returning({
      id: invites.id,
      email: sql<string>`${invites.email}`,
      communityName: communities.name,
      unit: buildUnitNameField(invites.unitId),
    });
});

/** Schedules the retry before the attempt, which also covers a process that dies during it. */
export async function claimUnsentInvite(
  executor: Executor,
  attempt: { codeHash: string; now: Date; retryAt: Date; maxAttempts: number },
): Promise<UnsentInvite | undefined> {
  const [invite] = await claimUnsentQuery(executor).execute(attempt);
  return invite;
}

const markSentQuery = prepareQuery('mark_invite_sent', (orm) =>
  orm
    .update(invites)
    .set({ sentAt: createValuePlaceholder('now'), nextSendAt: null })
    .where(eq(invites.id, sql.placeholder('inviteId'))),
);

export async function markInviteSent(
  executor: Executor,
  inviteId: string,
  now: Date,
): Promise<void> {
  await markSentQuery(executor).execute({ inviteId, now });
}
