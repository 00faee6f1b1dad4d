import type { RingChannelName } from '@foyer/contracts/ring-settings';
import { and, eq, inArray, isNotNull, isNull, lte, or, type SQL, sql } from 'drizzle-orm';
import { kiosks } from '#access/kiosks/kiosks.tables';
import { sessions } from '#identity/auth/auth.tables';
import { isCurrentMembership, memberships } from '#identity/memberships/memberships.tables';
import type { Executor } from '#platform/database/database';
import { type PlaceholderFactory, prepareQuery } from '#platform/database/prepare-query';
import { disabledRingChannels } from '../ringing/ring-settings.tables';
import { type VisitWithKiosk, visitSelection } from './visits.repository';
import {
  callTokens,
  type VisitRecipientRow,
  type VisitRow,
  visitRecipients,
  visits,
} from './visits.tables';

/** One endpoint at which a recipient can take a call. The kiosk knows its id as peerId. */
export interface Participant {
  /** The id of a session for the channel "app", and otherwise of a row in call_tokens. */
  id: string;
  channel: RingChannelName;
}

export interface Recipient extends Pick<VisitRecipientRow, 'membershipId' | 'state'> {
  participants: Participant[];
  disabledChannels: RingChannelName[];
}

export interface MemberVisit {
  visit: VisitWithKiosk;
  /** null when the call was not for the member. */
  recipientState: VisitRecipientRow['state'] | null;
}

type MemberVisitFilter = { visitId: string; communityId: string; membershipId: string };

const isCalled = eq(visitRecipients.state, 'called');
const isRecipientMembership = eq(memberships.id, visitRecipients.membershipId);

/** The participants of each row of a query that joins visitRecipients and memberships. */
const participantRows = sql`(
  select ${sessions.id} as id, 'app' as channel from ${sessions}
  where ${sessions.userId} = ${memberships.userId}
  union all
  select ${callTokens.id}, ${callTokens.channel}::text from ${callTokens}
  where ${callTokens.visitId} = ${visitRecipients.visitId}
    and ${callTokens.membershipId} = ${memberships.id}
) as participant`;

function hasParticipant(participantId: string | SQL): SQL {
  return sql`exists (select from ${participantRows} where participant.id = ${participantId})`;
}

export async function insertRecipients(
  { orm }: Executor,
  rows: (typeof visitRecipients.$inferInsert)[],
): Promise<void> {
  if (rows.length > 0) await orm.insert(visitRecipients).values(rows);
}

const recipientsQuery = prepareQuery(
  'visit_recipients',
  (orm, getPlaceholder: PlaceholderFactory<{ visitId: string }>) =>
    orm
      .select({
        membershipId: visitRecipients.membershipId,
        state: visitRecipients.state,
        participants: sql<Participant[]>`(
          select coalesce(json_agg(participant), '[]') from ${participantRows})`,
        disabledChannels: sql<RingChannelName[]>`array(
          select ${disabledRingChannels.channel}::text from ${disabledRingChannels}
          where ${disabledRingChannels.membershipId} = ${memberships.id})`,
      })
      .from(visitRecipients)
      .innerJoin(memberships, isRecipientMembership)
      .where(eq(visitRecipients.visitId, getPlaceholder('visitId'))),
);

export function selectRecipients(executor: Executor, visitId: string): Promise<Recipient[]> {
  return recipientsQuery(executor, { visitId });
}

export async function markDeclined(
  { orm }: Executor,
  visitId: string,
  membershipId: string,
): Promise<void> {
  await orm
    .update(visitRecipients)
    .set({ state: 'declined' })
    .where(
      and(eq(visitRecipients.visitId, visitId), eq(visitRecipients.membershipId, membershipId)),
    );
}

const memberVisitQuery = prepareQuery(
  'member_visit',
  (orm, getPlaceholder: PlaceholderFactory<MemberVisitFilter>) =>
    orm
      .select({ visit: visitSelection, recipientState: visitRecipients.state })
      .from(visits)
      .innerJoin(kiosks, eq(kiosks.id, visits.kioskId))
      .leftJoin(
        visitRecipients,
        and(
          eq(visitRecipients.visitId, visits.id),
          eq(visitRecipients.membershipId, getPlaceholder('membershipId')),
        ),
      )
      .where(
        and(
          eq(visits.id, getPlaceholder('visitId')),
          eq(visits.communityId, getPlaceholder('communityId')),
        ),
      ),
);

export async function findMemberVisit(
  executor: Executor,
  filter: MemberVisitFilter,
): Promise<MemberVisit | undefined> {
  const [row] = await memberVisitQuery(executor, filter);
  return row;
}

const participantVisitQuery = prepareQuery(
  'participant_visit',
  (orm, getPlaceholder: PlaceholderFactory<{ visitId: string; participantId: string }>) =>
    orm
      .select({ visit: visits })
      .from(visits)
      .innerJoin(visitRecipients, and(eq(visitRecipients.visitId, visits.id), isCalled))
      .innerJoin(memberships, and(isRecipientMembership, isCurrentMembership))
      .where(
        and(
          eq(visits.id, getPlaceholder('visitId')),
          hasParticipant(getPlaceholder('participantId')),
        ),
      ),
);

/** Returns the visit only if it called the participant's member, who has not declined or left. */
export async function findParticipantVisit(
  executor: Executor,
  visitId: string,
  participantId: string,
): Promise<VisitRow | undefined> {
  const [row] = await participantVisitQuery(executor, { visitId, participantId });
  return row?.visit;
}

/** Cancels the fallback of the participant's recipient. */
export async function cancelFallback(
  { orm }: Executor,
  visitId: string,
  participantId: string,
): Promise<void> {
  await orm
    .update(visitRecipients)
    .set({ fallbackAt: null })
    .from(memberships)
    .where(
      and(
        eq(visitRecipients.visitId, visitId),
        isRecipientMembership,
        hasParticipant(participantId),
      ),
    );
}

/** Returns the membership ids whose fallback the caller must start. No id is returned twice. */
export async function claimFallbacks(
  { orm }: Executor,
  { visitId, now, offlineIds }: { visitId: string; now: Date; offlineIds: string[] },
): Promise<string[]> {
  const rows = await orm
    .update(visitRecipients)
    .set({ fallbackAt: null })
    .where(
      and(
        eq(visitRecipients.visitId, visitId),
        isNotNull(visitRecipients.fallbackAt),
        or(lte(visitRecipients.fallbackAt, now), inArray(visitRecipients.membershipId, offlineIds)),
      ),
    )
    .returning({ membershipId: visitRecipients.membershipId });
  return rows.map((row) => row.membershipId);
}

/** The ringing visits with a recipient whose fallback is due. */
export async function selectFallbackVisitIds(
  { orm }: Executor,
  now: Date,
  visitId?: string,
): Promise<string[]> {
  const rows = await orm
    .selectDistinct({ id: visits.id })
    .from(visits)
    .innerJoin(visitRecipients, eq(visitRecipients.visitId, visits.id))
    .where(
      and(
        visitId ? eq(visits.id, visitId) : undefined,
        isNull(visits.endedAt),
        eq(visits.callState, 'ringing'),
        lte(visitRecipients.fallbackAt, now),
      ),
    );
  return rows.map((row) => row.id);
}

/** In the order in which to lock them. */
export async function selectOpenVisitIds(
  { orm }: Executor,
  recipient: { membershipId: string } | { userId: string },
): Promise<string[]> {
  const isRecipient =
    'userId' in recipient
      ? eq(memberships.userId, recipient.userId)
      : eq(memberships.id, recipient.membershipId);
  const rows = await orm
    .select({ id: visits.id })
    .from(memberships)
    .innerJoin(visitRecipients, isRecipientMembership)
    .innerJoin(visits, and(eq(visits.id, visitRecipients.visitId), isNull(visits.endedAt)))
    .where(isRecipient)
    .orderBy(visits.id);
  return rows.map((row) => row.id);
}
