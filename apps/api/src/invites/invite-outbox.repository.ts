import { and, eq, lte, sql } from 'drizzle-orm';
import { communities } from '../communities/communities.tables';
import type { Executor, Transaction } from '../database/database';
import { units } from '../units/units.tables';
import { isUsableAt } from './invites.repository';
import { type InviteRow, invites } from './invites.tables';

export interface UnsentInvite extends Pick<InviteRow, 'id' | 'role' | 'sendAttemptCount'> {
  email: string;
  communityName: string;
  unit: { building: string; label: string } | null;
}

export async function lockNextUnsentInvite(
  { orm }: Transaction,
  now: Date,
): Promise<UnsentInvite | undefined> {
  const [invite] = await orm
    .select({
      id: invites.id,
      role: invites.role,
      sendAttemptCount: invites.sendAttemptCount,
      email: sql<string>`${invites.email}`,
      communityName: communities.name,
      unit: { building: units.building, label: units.label },
    })
    .from(invites)
    .innerJoin(communities, eq(communities.id, invites.communityId))
    .leftJoin(units, eq(units.id, invites.unitId))
    .where(and(lte(invites.nextSendAt, now), isUsableAt(now)))
    .orderBy(invites.nextSendAt)
    .limit(1)
    .for('update', { of: invites, skipLocked: true });
  return invite;
}

export async function updateInvite(
  { orm }: Executor,
  inviteId: string,
  changes: Partial<InviteRow>,
): Promise<void> {
  await orm.update(invites).set(changes).where(eq(invites.id, inviteId));
}
