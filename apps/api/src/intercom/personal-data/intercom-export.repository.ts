import { eq, inArray, sql } from 'drizzle-orm';
import { kiosks } from '#access/kiosks/kiosks.tables';
import type { DataSubject } from '#identity/personal-data/personal-data.service';
import type { Executor } from '#platform/database/database';
import { disabledRingChannels } from '../ringing/ring-settings.tables';
import { visitRecipients, visits } from '../visits/visits.tables';

/** Leaves out the photo and what a housemate did, which are about other people. */
export function selectCalls({ orm }: Executor, { membershipIds }: DataSubject): Promise<object[]> {
  const { membershipId, startedAt, state } = visitRecipients;
  return orm
    .select({
      startedAt,
      kioskName: kiosks.name,
      state,
      hasAnswered: sql`${visits.answeringMembershipId} is not distinct from ${membershipId}`,
    })
    .from(visitRecipients)
    .innerJoin(visits, eq(visits.id, visitRecipients.visitId))
    .innerJoin(kiosks, eq(kiosks.id, visits.kioskId))
    .where(inArray(membershipId, membershipIds))
    .orderBy(startedAt);
}

export function selectDisabledRingChannels(
  { orm }: Executor,
  { membershipIds }: DataSubject,
): Promise<object[]> {
  return orm
    .select({ channel: disabledRingChannels.channel })
    .from(disabledRingChannels)
    .where(inArray(disabledRingChannels.membershipId, membershipIds));
}
