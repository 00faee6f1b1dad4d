import { and, arrayOverlaps, type Column, eq, inArray, or, type SQL, sql } from 'drizzle-orm';
import type { Executor } from '#platform/database/database';
import { auditEvents } from './audit-events.tables';

const ERASED_NAME = 'Erased';

/** A role identifies nobody, and who granted it must stay on record. */
function buildErasedValues(values: Column): SQL {
  return sql`case when ${values} ? 'role' then jsonb_build_object('role', ${values} -> 'role') end`;
}

async function eraseSubjects({ orm }: Executor, condition: SQL | undefined): Promise<void> {
  await orm
    .update(auditEvents)
    .set({
      subjectName: ERASED_NAME,
      before: buildErasedValues(auditEvents.before),
      after: buildErasedValues(auditEvents.after),
      personIds: [],
    })
    .where(condition);
}

export async function erasePeople(executor: Executor, personIds: string[]): Promise<void> {
  if (personIds.length === 0) return;
  await eraseSubjects(executor, arrayOverlaps(auditEvents.personIds, personIds));
}

/** `contact` is an email address or a phone number. */
export async function eraseContact(
  executor: Executor,
  communityIds: string[],
  contact: string,
): Promise<void> {
  const isInCommunities = inArray(auditEvents.communityId, communityIds);
  const isInValues = sql`strpos(
    concat(${auditEvents.before}, ${auditEvents.after}), ${JSON.stringify(contact)}) > 0`;
  await eraseSubjects(
    executor,
    and(isInCommunities, or(eq(auditEvents.subjectName, contact), isInValues)),
  );
  await executor.orm
    .update(auditEvents)
    .set({ actorName: ERASED_NAME })
    .where(and(isInCommunities, eq(auditEvents.actorName, contact)));
}
