import type { Page } from '@foyer/contracts/common';
import {
  type CreatedInvite,
  type CreateInviteInput,
  INVITE_LIFETIME_DAYS,
  type Invite,
  type InviteQuery,
} from '@foyer/contracts/invites';
import { formatOneTimeCode } from '@foyer/contracts/one-time-codes';
import { formatUnitName } from '@foyer/contracts/unit-name';
import { isStaffRole, ROLE_LABELS } from '@foyer/contracts/users';
import { Injectable } from '@nestjs/common';
import { addHours } from 'date-fns/addHours';
import type { AuditEntry } from '#identity/audit-events/audit.service';
import { AuditService } from '#identity/audit-events/audit.service';
import { lockMembership } from '#identity/locks';
import { getUnit } from '#identity/units/get-unit';
import { Clock } from '#platform/adapters/clock';
import { Database, type Transaction } from '#platform/database/database';
import { createPage } from '#platform/database/pagination';
import { createNotFoundError } from '#platform/errors/api-error';
import { requirePermission } from '#platform/principals/member-requirements';
import type { MemberPrincipal } from '#platform/principals/principals';
import { SecretsService } from '#platform/secrets/secrets.service';
import { createOneTimeCode } from '#platform/secrets/tokens';
import { InviteRevocationsService } from './invite-revocations.service';
import * as repository from './invites.repository';
import type { InviteRow } from './invites.tables';

type InviteOrigin = Pick<InviteRow, 'communityId' | 'createdByUserId' | 'createdAt' | 'expiresAt'>;

function getEmailState({ delivery, sentAt, nextSendAt }: InviteRow): Invite['emailState'] {
  if (delivery !== 'email') return null;
  if (sentAt) return 'sent';
  return nextSendAt ? 'queued' : 'failed';
}

function toInvite(row: InviteRow): Invite {
  return {
    emailState: getEmailState(row),
    ...row,
    startsAt: row.startsAt?.toISOString() ?? null,
    expiresAt: row.expiresAt.toISOString(),
    createdAt: row.createdAt.toISOString(),
  };
}

/** Names an invite by its address, else by its unit, else by its role. */
async function loadAuditSubject(
  transaction: Transaction,
  { id, communityId, unitId, email, role, expectedResidentId }: InviteRow,
): Promise<Pick<AuditEntry, 'subject' | 'personIds'>> {
  const unit = unitId && (await getUnit(transaction, communityId, unitId));
  const name = email ?? (unit ? formatUnitName(unit) : ROLE_LABELS[role]);
  return { subject: { id, name }, personIds: expectedResidentId ? [expectedResidentId] : [] };
}

@Injectable()
export class InvitesService {
  constructor(
    private readonly audit: AuditService,
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly revocations: InviteRevocationsService,
    private readonly secrets: SecretsService,
  ) {}

  async listInvites(communityId: string, query: InviteQuery): Promise<Page<Invite>> {
    const rows = await repository.selectUsableInvitePage(
      this.database,
      { communityId, now: this.clock.getNow() },
      query,
    );
    return createPage(rows, {
      limit: query.limit,
      getSortKey: (row) => [row.createdAt, row.id],
      toItem: toInvite,
    });
  }

  async createInvite(manager: MemberPrincipal, input: CreateInviteInput): Promise<CreatedInvite> {
    if (isStaffRole(input.role)) requirePermission(manager, 'staff.manage');
    if (input.unitId) await getUnit(this.database, manager.communityId, input.unitId);
    const { inviteCode, codeHash } = this.createCode();
    const startsAt = input.startsAt ? new Date(input.startsAt) : null;
    const values = { ...this.createOrigin(manager), ...input, startsAt, codeHash };
    return this.database.runTransaction(async (transaction) => {
      await lockMembership(transaction, manager);
      const invite = await repository.insertInvite(transaction, values);
      await this.audit.recordEvent(transaction, manager, {
        action: 'invite.created',
        ...(await loadAuditSubject(transaction, invite)),
        after: { role: invite.role, maxUses: invite.maxUses, startsAt },
      });
      return { ...toInvite(invite), inviteCode };
    });
  }

  /** Only `codeHash` may be stored. */
  createCode(): { inviteCode: string; codeHash: string } {
    const code = createOneTimeCode();
    return { inviteCode: formatOneTimeCode(code), codeHash: this.hashCode(code) };
  }

  /** The columns shared by every invite that the manager creates now. */
  createOrigin({ communityId, userId }: MemberPrincipal): InviteOrigin {
    const createdAt = this.clock.getNow();
    const expiresAt = addHours(createdAt, INVITE_LIFETIME_DAYS * 24);
    return { communityId, createdByUserId: userId, createdAt, expiresAt };
  }

  revokeInvite(manager: MemberPrincipal, inviteId: string): Promise<void> {
    return this.database.runTransaction(async (transaction) => {
      const invite = await this.revocations.revokeInvite(
        transaction,
        manager.communityId,
        inviteId,
      );
      if (!invite) throw createNotFoundError('invite');
      await this.audit.recordEvent(transaction, manager, {
        action: 'invite.revoked',
        ...(await loadAuditSubject(transaction, invite)),
        before: { role: invite.role, delivery: invite.delivery },
      });
    });
  }

  hashCode(code: string): string {
    return this.secrets.hashCode('invite_code', code);
  }
}
