import { and, eq, lte, sql } from 'drizzle-orm';
import { communities } from '#identity/communities/communities.tables';
import type { UnitName } from '#identity/units/units.repository';
import { units } from '#identity/units/units.tables';
import type { Executor, Transaction } from '#platform/database/database';
import { type InviteRow, invites, isUsableInvite } from './invites.tables';

export interface UnsentInvite {
  id: string;
  email: string;
  role: InviteRow['role'];
  sendAttemptCount: number;
  communityName: string;
  unit: UnitName | null;
}

/** Skips invites that another transaction has locked. */
export async function lockNextUnsentInvite(
  { orm }: Transaction,
  now: Date,
): Promise<UnsentInvite | undefined> {
  const [invite] = await orm
    .select({
      id: invites.id,
      email: sql<string>`${invites.email}`,
      role: invites.role,
      sendAttemptCount: invites.sendAttemptCount,
      communityName: communities.name,
      unit: { building: units.building, label: units.label },
    })
    .from(invites)
    .innerJoin(communities, eq(communities.id, invites.communityId))
    .leftJoin(units, eq(units.id, invites.unitId))
    .where(and(lte(invites.nextSendAt, now), isUsableInvite(now)))
    .orderBy(invites.nextSendAt)
    .limit(1)
    .for('update', { of: invites, skipLocked: true });
  return invite;
}

export async function saveSendAttempt(
  { orm }: Transaction,
  inviteId: string,
  attempt: Pick<InviteRow, 'codeHash' | 'sendAttemptCount' | 'nextSendAt'>,
): Promise<void> {
  await orm.update(invites).set(attempt).where(eq(invites.id, inviteId));
}

export async function markInviteSent(
  { orm }: Executor,
  inviteId: string,
  now: Date,
): Promise<void> {
  await orm.update(invites).set({ sentAt: now, nextSendAt: null }).where(eq(invites.id, inviteId));
}
