import { and, desc, eq, gte, isNull, lte, not, or, sql } from 'drizzle-orm';
import { kiosks } from '#access/kiosks/kiosks.tables';
import { sessions } from '#identity/auth/auth.tables';
import { isCurrentMembership, memberships } from '#identity/memberships/memberships.tables';
import type { Executor } from '#platform/database/database';
import { type PlaceholderFactory, prepareQuery } from '#platform/database/prepare-query';
import type { UnitResident } from './kiosk-calls.repository';
import { type VisitWithKiosk, visitSelection } from './visits.repository';
import { type VisitRecipientRow, type VisitRow, visitRecipients, visits } from './visits.tables';

export interface Recipient extends Pick<VisitRecipientRow, 'membershipId' | 'state'> {
  userId: string;
  sessionIds: string[];
}

export interface MemberVisit {
  visit: VisitWithKiosk;
  /** null when the member did not live in the visited unit. */
  recipientState: VisitRecipientRow['state'] | null;
}

type MemberVisitFilter = { visitId: string; communityId: string; membershipId: string };

const isCalled = eq(visitRecipients.state, 'called');
const isRecipientMembership = eq(memberships.id, visitRecipients.membershipId);

export async function insertRecipients(
  { orm }: Executor,
  visit: VisitRow,
  residents: UnitResident[],
): Promise<void> {
  if (residents.length === 0) return;
  const rows: (typeof visitRecipients.$inferInsert)[] = residents.map(({ membershipId, dnd }) => ({
    visitId: visit.id,
    membershipId,
    state: dnd ? 'skipped' : 'called',
    startedAt: visit.startedAt,
  }));
  await orm.insert(visitRecipients).values(rows);
}

const recipientsQuery = prepareQuery(
  'visit_recipients',
  (orm, getPlaceholder: PlaceholderFactory<{ visitId: string }>) =>
    orm
      .select({
        membershipId: visitRecipients.membershipId,
        state: visitRecipients.state,
        userId: memberships.userId,
        sessionIds: sql<string[]>`array(
        select ${sessions.id} from ${sessions} where ${sessions.userId} = ${memberships.userId})`,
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

const sessionVisitQuery = prepareQuery(
  'session_visit',
  (orm, getPlaceholder: PlaceholderFactory<{ visitId: string; sessionId: string }>) =>
    orm
      .select({ visit: visits })
      .from(visits)
      .innerJoin(visitRecipients, and(eq(visitRecipients.visitId, visits.id), isCalled))
      .innerJoin(memberships, and(isRecipientMembership, isCurrentMembership))
      .innerJoin(sessions, eq(sessions.userId, memberships.userId))
      .where(
        and(eq(visits.id, getPlaceholder('visitId')), eq(sessions.id, getPlaceholder('sessionId'))),
      ),
);

/** Returns the visit only if it called the session's user, who has not declined or moved out. */
export async function findSessionVisit(
  executor: Executor,
  visitId: string,
  sessionId: string,
): Promise<VisitRow | undefined> {
  const [row] = await sessionVisitQuery(executor, { visitId, sessionId });
  return row?.visit;
}

/** The user's calls in progress and undismissed missed calls, in all their communities. */
export function selectUserVisits(
  { orm }: Executor,
  { userId, since, rowLimit }: { userId: string; since: Date; rowLimit: number },
): Promise<VisitWithKiosk[]> {
  return orm
    .select(visitSelection)
    .from(memberships)
    .innerJoin(visitRecipients, and(isRecipientMembership, isCalled))
    .innerJoin(visits, eq(visits.id, visitRecipients.visitId))
    .innerJoin(kiosks, eq(kiosks.id, visits.kioskId))
    .where(
      and(
        eq(memberships.userId, userId),
        isCurrentMembership,
        gte(visitRecipients.startedAt, since),
        or(
          isNull(visits.endedAt),
          and(eq(visits.callState, 'missed'), not(visitRecipients.isDismissed)),
        ),
      ),
    )
    .orderBy(desc(visitRecipients.startedAt))
    .limit(rowLimit);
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
