import { buildInviteLink } from '@foyer/contracts/invite-links';
import type {
  CreateLettersInput,
  EmailRecipient,
  EmailResidentsInput,
  InviteCounts,
  InviteLetter,
  InviteManagerInput,
} from '@foyer/contracts/invites';
import { formatUnitName } from '@foyer/contracts/unit-name';
import { Inject, Injectable } from '@nestjs/common';
import { AuditService } from '#identity/audit-events/audit.service';
import { lockCommunityAsMember } from '#identity/locks';
import { Clock } from '#platform/adapters/clock';
import { CONFIG, type Config } from '#platform/config/config';
import { Database, type Transaction } from '#platform/database/database';
import { runInBatches } from '#platform/database/run-in-batches';
import { createConflictError, createNotFoundError } from '#platform/errors/api-error';
import type { MemberPrincipal } from '#platform/principals/principals';
import { type RateLimit, RateLimitsService } from '#platform/rate-limits/rate-limits.service';
import type { ListedResident } from '../expected-residents/expected-residents.service';
import { ExpectedResidentsService } from '../expected-residents/expected-residents.service';
import { toAuditSubject } from '../expected-residents/resident-audit';
import { InviteOutboxService } from './invite-outbox.service';
import * as recipients from './invite-recipients.repository';
import { InviteRevocationsService } from './invite-revocations.service';
import { insertInvites } from './invites.repository';
import { InvitesService } from './invites.service';

const MAX_AUDITED_UNIT_COUNT = 20;

const EMAILS_PER_MANAGER: RateLimit = {
  name: 'invite_emails_per_manager',
  maxAttempts: 300,
  windowSeconds: 3600,
};

/** Creates the invites that reach people by email or by letter. */
@Injectable()
export class InviteDeliveriesService {
  constructor(
    @Inject(CONFIG) private readonly config: Config,
    private readonly audit: AuditService,
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly expectedResidents: ExpectedResidentsService,
    private readonly invites: InvitesService,
    private readonly outbox: InviteOutboxService,
    private readonly rateLimits: RateLimitsService,
    private readonly revocations: InviteRevocationsService,
  ) {}

  getCounts(communityId: string): Promise<InviteCounts> {
    return recipients.selectInviteCounts(this.database, { communityId, now: this.clock.getNow() });
  }

  listEmailRecipients(communityId: string): Promise<EmailRecipient[]> {
    return recipients.selectEmailRecipients(this.database, {
      communityId,
      now: this.clock.getNow(),
    });
  }

  async emailManager(manager: MemberPrincipal, { email, role }: InviteManagerInput): Promise<void> {
    await this.rateLimits.consumeAttempt(EMAILS_PER_MANAGER, manager.userId);
    const origin = this.invites.createOrigin(manager);
    const { communityId, createdAt } = origin;
    await this.database.runTransaction(async (transaction) => {
      await lockCommunityAsMember(transaction, manager);
      await this.revocations.revokeStaffInvites(transaction, { communityId, email });
      await this.audit.recordEvent(transaction, manager, {
        action: 'invite.emailed',
        subject: { name: email },
        after: { role },
      });
      const inviteIds = await insertInvites(transaction, [
        { ...origin, role, delivery: 'email', email, maxUses: 1, nextSendAt: createdAt },
      ]);
      await this.outbox.enqueueDelivery(transaction, inviteIds);
    });
  }

  async emailResident(manager: MemberPrincipal, residentId: string): Promise<void> {
    await this.rateLimits.consumeAttempt(EMAILS_PER_MANAGER, manager.userId);
    await this.database.runTransaction(async (transaction) => {
      await lockCommunityAsMember(transaction, manager);
      const key = { communityId: manager.communityId, residentId };
      const resident = await this.expectedResidents.getInvitableResident(transaction, key);
      if (!resident.email) {
        throw createConflictError('email_required', 'Add an email address, or print a letter');
      }
      await this.queueResidentEmails(transaction, manager, [resident]);
      await this.audit.recordEvent(transaction, manager, {
        action: 'invite.emailed',
        ...toAuditSubject(resident),
        after: { email: resident.email },
      });
    });
  }

  /** Returns the number of people invited. A repeated call invites nobody twice. */
  emailAllResidents(
    manager: MemberPrincipal,
    { residentIds }: EmailResidentsInput = {},
  ): Promise<number> {
    const chosenIds = residentIds && new Set(residentIds);
    const filter = { communityId: manager.communityId, now: this.clock.getNow() };
    return this.database.runTransaction(async (transaction) => {
      await lockCommunityAsMember(transaction, manager);
      const waitingResidents = await recipients.selectEmailRecipients(transaction, filter);
      const residents = waitingResidents.filter(({ id }) => !chosenIds || chosenIds.has(id));
      if (residents.length > 0) await this.queueResidentEmails(transaction, manager, residents);
      await this.audit.recordEvent(transaction, manager, {
        action: 'invites.emailed',
        subject: { name: 'Listed residents' },
        after: { emailCount: residents.length },
      });
      return residents.length;
    });
  }

  /** Replaces each resident's earlier invite. The caller has locked the community. */
  async queueResidentEmails(
    transaction: Transaction,
    manager: MemberPrincipal,
    residents: Pick<ListedResident, 'id' | 'unitId' | 'email'>[],
  ): Promise<void> {
    const origin = this.invites.createOrigin(manager);
    await runInBatches(residents, async (batch) => {
      const residentIds = batch.map(({ id }) => id);
      await this.revocations.revokeResidentInvites(transaction, residentIds);
      const inviteIds = await insertInvites(
        transaction,
        batch.map(({ id, unitId, email }) => ({
          ...origin,
          role: 'resident',
          delivery: 'email',
          nextSendAt: origin.createdAt,
          expectedResidentId: id,
          unitId,
          email,
          maxUses: 1,
        })),
      );
      await this.outbox.enqueueDelivery(transaction, inviteIds);
    });
  }

  /** Each letter replaces its unit's earlier one. */
  createLetters(manager: MemberPrincipal, input: CreateLettersInput): Promise<InviteLetter[]> {
    const origin = this.invites.createOrigin(manager);
    const { communityId, createdAt: now } = origin;
    return this.database.runTransaction(async (transaction) => {
      await lockCommunityAsMember(transaction, manager);
      const units = await recipients.selectLetterUnits(transaction, { ...input, communityId, now });
      if (input.unitId && units.length === 0) throw createNotFoundError('unit');
      const letters = units.map(({ recipientIds, locales, ...unit }) => ({
        ...this.invites.createCode(),
        unit,
        locales,
        recipientIds,
        maxUses: Math.max(recipientIds.length, 1),
      }));
      const unitIds = units.map(({ id }) => id);
      await this.revocations.revokeLetters(transaction, unitIds);
      await insertInvites(
        transaction,
        letters.map(({ unit, codeHash, recipientIds, maxUses }) => ({
          ...origin,
          role: 'resident',
          delivery: 'letter',
          unitId: unit.id,
          codeHash,
          recipientIds,
          maxUses,
        })),
      );
      await this.audit.recordEvent(transaction, manager, {
        action: 'letters.created',
        subject: { name: 'Invite letters' },
        after: {
          letterCount: units.length,
          units: units.slice(0, MAX_AUDITED_UNIT_COUNT).map(formatUnitName),
        },
      });
      return letters.map(({ unit, locales, inviteCode, maxUses }) => ({
        unit,
        locales,
        inviteCode,
        maxUses,
        url: buildInviteLink(this.config.PUBLIC_URL, inviteCode),
        expiresAt: origin.expiresAt.toISOString(),
      }));
    });
  }
}
