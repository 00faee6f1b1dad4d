import { and, desc, eq, gte, isNull, lte, not, or, sql } from 'drizzle-orm';
import { kiosks } from '#access/kiosks/kiosks.tables';
import { sessions } from '#identity/auth/auth.tables';
import { isCurrentMembership, memberships } from '#identity/memberships/memberships.tables';
import type { Executor } from '#platform/database/database';
import { prepareQuery } from '#platform/database/untyped-prepare-query';
import { prepareQueryVariants } from '#platform/database/untyped-prepare-query-variants';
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

const isCalled = eq(visitRecipients.state, 'called');
const isRecipientMembership = eq(memberships.id, visitRecipients.membershipId);

const recipientsQuery = prepareQuery('visit_recipients', (orm) =>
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
    .where(eq(visitRecipients.visitId, sql.placeholder('visitId'))),
);

export function selectRecipients(executor: Executor, visitId: string): Promise<Recipient[]> {
  return recipientsQuery(executor).execute({ visitId });
}

const markDeclinedQuery = prepareQuery('mark_recipient_declined', (orm) =>
  orm
    .update(visitRecipients)
    .set({ state: 'declined' })
    .where(
      and(
        eq(visitRecipients.visitId, sql.placeholder('visitId')),
        eq(visitRecipients.membershipId, sql.placeholder('membershipId')),
      ),
    ),
);

export async function markDeclined(
  executor: Executor,
  visitId: string,
  membershipId: string,
): Promise<void> {
  await markDeclinedQuery(executor).execute({ visitId, membershipId });
}

const memberVisitQuery = prepareQuery('member_visit', (orm) =>
  orm
    .select({ visit: visitSelection, recipientState: visitRecipients.state })
    .from(visits)
    .innerJoin(kiosks, eq(kiosks.id, visits.kioskId))
    .leftJoin(
      visitRecipients,
      and(
        eq(visitRecipients.visitId, visits.id),
        eq(visitRecipients.membershipId, sql.placeholder('membershipId')),
      ),
    )
    .where(
      and(
        eq(visits.id, sql.placeholder('visitId')),
        eq(visits.communityId, sql.placeholder('communityId')),
      ),
    ),
);

export async function findMemberVisit(
  executor: Executor,
  filter: { visitId: string; communityId: string; membershipId: string },
): Promise<MemberVisit | undefined> {
  const [row] = await memberVisitQuery(executor).execute(filter);
  return row;
}

const sessionVisitQuery = prepareQuery('session_visit', (orm) =>
  orm
    .select({ visit: visits })
    .from(visits)
    .innerJoin(visitRecipients, and(eq(visitRecipients.visitId, visits.id), isCalled))
    .innerJoin(memberships, and(isRecipientMembership, isCurrentMembership))
    .innerJoin(sessions, eq(sessions.userId, memberships.userId))
    .where(
      and(eq(visits.id, sql.placeholder('visitId')), eq(sessions.id, sql.placeholder('sessionId'))),
    ),
);

/** Returns the visit only if it called the session's user, who has not declined or moved out. */
export async function findSessionVisit(
  executor: Executor,
  visitId: string,
  sessionId: string,
): Promise<VisitRow | undefined> {
  const [row] = await sessionVisitQuery(executor).execute({ visitId, sessionId });
  return row?.visit;
}

const userVisitsQuery = prepareQuery('user_visits', (orm) =>
  orm
    .select(visitSelection)
    .from(memberships)
    .innerJoin(visitRecipients, and(isRecipientMembership, isCalled))
    .innerJoin(visits, eq(visits.id, visitRecipients.visitId))
    .innerJoin(kiosks, eq(kiosks.id, visits.kioskId))
    .where(
      and(
        eq(memberships.userId, sql.placeholder('userId')),
        isCurrentMembership,
        gte(visitRecipients.startedAt, sql.placeholder('since')),
        or(
          isNull(visits.endedAt),
          and(eq(visits.callState, 'missed'), not(visitRecipients.isDismissed)),
        ),
      ),
    )
    .orderBy(desc(visitRecipients.startedAt))
    .limit(sql.placeholder('rowLimit')),
);

/** The user's calls in progress and undismissed missed calls, in all their communities. */
export function selectUserVisits(
  executor: Executor,
  filter: { userId: string; since: Date; rowLimit: number },
): Promise<VisitWithKiosk[]> {
  return userVisitsQuery(executor).execute(filter);
}

const openVisitIdsQuery = prepareQueryVariants(
  'recipient_open_visit_ids',
  {
    membership: eq(memberships.id, sql.placeholder('membershipId')),
    user: eq(memberships.userId, sql.placeholder('userId')),
  },
  (orm, condition) =>
    orm
      .select({ id: visits.id })
      .from(memberships)
      .innerJoin(visitRecipients, isRecipientMembership)
      .innerJoin(visits, and(eq(visits.id, visitRecipients.visitId), isNull(visits.endedAt)))
      .where(condition)
      .orderBy(visits.id),
);

/** In the order in which to lock them. */
export async function selectOpenVisitIds(
  executor: Executor,
  recipient: { membershipId: string } | { userId: string },
): Promise<string[]> {
  const query = openVisitIdsQuery(executor, 'userId' in recipient ? 'user' : 'membership');
  return (await query.execute(recipient)).map((row) => row.id);
}

const dismissVisitsQuery = prepareQuery('dismiss_visits', (orm) =>
  orm
    .update(visitRecipients)
    .set({ isDismissed: true })
    .from(visits)
    .where(
      and(
        eq(visits.id, sql.placeholder('visitId')),
        eq(visitRecipients.membershipId, sql.placeholder('membershipId')),
        lte(visitRecipients.startedAt, visits.startedAt),
        not(visitRecipients.isDismissed),
      ),
    ),
);

/** Dismisses the visit and the member's earlier ones. */
export async function dismissVisits(
  executor: Executor,
  membershipId: string,
  visitId: string,
): Promise<void> {
  await dismissVisitsQuery(executor).execute({ membershipId, visitId });
}
