import { and, desc, eq, gte, isNull, lte, ne, not, notExists, or } from 'drizzle-orm';
import { kiosks } from '#access/kiosks/kiosks.tables';
import { isCurrentMembership, memberships } from '#identity/memberships/memberships.tables';
import type { Executor } from '#platform/database/database';
import { disabledRingChannels } from '../ringing/ring-settings.tables';
import { type VisitWithKiosk, visitSelection } from '../visits/visits.repository';
import { visitRecipients, visits } from '../visits/visits.tables';

/** The calls in progress on the user's devices and undismissed missed calls, in all communities. */
export function selectUserVisits(
  { orm }: Executor,
  { userId, since, rowLimit }: { userId: string; since: Date; rowLimit: number },
): Promise<VisitWithKiosk[]> {
  const isAppEnabled = notExists(
    orm
      .select()
      .from(disabledRingChannels)
      .where(
        and(
          eq(disabledRingChannels.membershipId, memberships.id),
          eq(disabledRingChannels.channel, 'app'),
        ),
      ),
  );
  return orm
    .select(visitSelection)
    .from(memberships)
    .innerJoin(visitRecipients, eq(visitRecipients.membershipId, memberships.id))
    .innerJoin(visits, eq(visits.id, visitRecipients.visitId))
    .innerJoin(kiosks, eq(kiosks.id, visits.kioskId))
    .where(
      and(
        eq(memberships.userId, userId),
        isCurrentMembership,
        eq(visitRecipients.state, 'called'),
        gte(visitRecipients.startedAt, since),
        or(
          and(isNull(visits.endedAt), or(ne(visits.callState, 'ringing'), isAppEnabled)),
          and(eq(visits.callState, 'missed'), not(visitRecipients.isDismissed)),
        ),
      ),
    )
    .orderBy(desc(visitRecipients.startedAt))
    .limit(rowLimit);
}

/** Dismisses the visit and the member's earlier ones. */
export async function dismissVisits(
  { orm }: Executor,
  membershipId: string,
  visitId: string,
): Promise<void> {
  await orm
    .update(visitRecipients)
    .set({ isDismissed: true })
    .from(visits)
    .where(
      and(
        eq(visits.id, visitId),
        eq(visitRecipients.membershipId, membershipId),
        lte(visitRecipients.startedAt, visits.startedAt),
        not(visitRecipients.isDismissed),
      ),
    );
}
