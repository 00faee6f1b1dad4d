import { Injectable } from '@nestjs/common';
import type { PgInsertValue } from 'drizzle-orm/pg-core';
import { Clock } from '#platform/adapters/clock';
import { Database, type Transaction } from '#platform/database/database';
import { buildMemberName, buildUserName, insertAuditEvent } from './audit-events.repository';
import type { auditEvents } from './audit-events.tables';
import { diffValues } from './audit-values';

type AuditColumns = PgInsertValue<typeof auditEvents>;

/** The principal of a member or of an API key, or the operator at the CLI. */
export type AuditActor = { communityId: string } & (
  | { userId: string }
  | { apiKeyId: string; name: string }
  | { isOperator: true }
);

export interface AuditEntry {
  /** `<subject kind>.<past participle>`. The portal shows `door.held_open` as "Door held open". */
  action: `${string}.${string}`;
  /** A member's name is looked up, and `membershipId` is added to `personIds`. */
  subject: { id?: string; name: string } | { membershipId: string };
  /** With `after`, this may be the whole row: only the fields that `after` changes are stored. */
  before?: object;
  after?: object;
  /**
   * The ids of the memberships, expected residents, invites, household requests or keys whose
   * person's details this entry holds. Erasure finds the record by them.
   */
  personIds?: string[];
}

function toActorColumns(
  actor: AuditActor,
): Pick<AuditColumns, 'actorKind' | 'actorId' | 'actorName'> {
  if ('isOperator' in actor) return { actorKind: 'operator', actorName: 'Server operator' };
  if ('apiKeyId' in actor) {
    return { actorKind: 'api_key', actorId: actor.apiKeyId, actorName: actor.name };
  }
  return {
    actorKind: 'member',
    actorId: actor.userId,
    actorName: buildUserName(actor.userId, actor.communityId),
  };
}

function toSubjectColumns({
  subject,
  personIds = [],
}: AuditEntry): Pick<AuditColumns, 'subjectId' | 'subjectName' | 'personIds'> {
  if ('name' in subject) return { subjectId: subject.id, subjectName: subject.name, personIds };
  return {
    subjectId: subject.membershipId,
    subjectName: buildMemberName(subject.membershipId),
    personIds: [subject.membershipId, ...personIds],
  };
}

@Injectable()
export class AuditService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  /** Records a change. Throws if a field of the values is named like a secret. */
  async recordEvent(transaction: Transaction, actor: AuditActor, entry: AuditEntry): Promise<void> {
    await insertAuditEvent(transaction, {
      communityId: actor.communityId,
      at: this.clock.getNow(),
      action: entry.action,
      ...toActorColumns(actor),
      ...toSubjectColumns(entry),
      ...diffValues(entry.before, entry.after),
    });
  }

  /** Await it before sending any data, so that an interrupted download is recorded too. */
  recordExport(actor: AuditActor, entry: AuditEntry): Promise<void> {
    return this.database.runTransaction((transaction) =>
      this.recordEvent(transaction, actor, entry),
    );
  }
}
