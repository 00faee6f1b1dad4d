import { DOOR_NOT_ALLOWED } from '@foyer/contracts/access-decision';
import type { CountedPage } from '@foyer/contracts/common';
import { canIssuePassFor, isResidentDoor } from '@foyer/contracts/door-access';
import type { Door } from '@foyer/contracts/doors';
import { isValidKeyState } from '@foyer/contracts/key-state';
import type { RenewKeyInput } from '@foyer/contracts/keys';
import type { CreatePassInput, Pass, PassQuery } from '@foyer/contracts/passes';
import { Injectable } from '@nestjs/common';
import { type AuditEntry, AuditService } from '#identity/audit-events/audit.service';
import { lockMembership } from '#identity/locks';
import { Clock } from '#platform/adapters/clock';
import { Database, type Transaction } from '#platform/database/database';
import { addTotalCount, createPage } from '#platform/database/pagination';
import { createFieldError, createNotFoundError } from '#platform/errors/api-error';
import type { MemberPrincipal } from '#platform/principals/principals';
import { UserSockets } from '#platform/realtime/user-sockets';
import { DoorsService } from '../doors/doors.service';
import { createKeyEndedError, KeyLifecycleService } from '../keys/key-lifecycle.service';
import { KeyPinsService } from '../keys/key-pins.service';
import { lockKey, type ZonedKey } from '../keys/key-use.repository';
import { insertKey } from '../keys/keys.repository';
import type { KeyRow } from '../keys/keys.tables';
import { selectPassStaff } from '../keys/pass-staff.repository';
import {
  countPasses,
  findPassIdByRequestId,
  PASS_ORDERS,
  type PassRow,
  selectPassPage,
} from './passes.repository';

type PassChange = Pick<AuditEntry, 'action' | 'before' | 'after'>;

/** What the office does with the keys that belong to the community. */
@Injectable()
export class PassesService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly audit: AuditService,
    private readonly doors: DoorsService,
    private readonly keyPins: KeyPinsService,
    private readonly lifecycle: KeyLifecycleService,
    private readonly userSockets: UserSockets,
  ) {}

  async createPass(issuer: MemberPrincipal, input: CreatePassInput): Promise<Pass> {
    const { communityId } = issuer;
    const { requestId, doorIds, holderName, ...terms } = input;
    const { newKey } = await this.lifecycle.buildKey(issuer, input, input.purpose);
    const doors = await this.getIssuableDoors(issuer, newKey.doorIds);

    const passId = await this.database.runTransaction(async (transaction) => {
      await lockMembership(transaction, issuer);
      const existingId =
        requestId && (await findPassIdByRequestId(transaction, communityId, requestId));
      if (existingId) return existingId;
      const pass = await insertKey(transaction, {
        ...newKey,
        ...(await this.keyPins.createStoredPin(transaction, communityId)),
        restrictedDoorIds: doors.filter((door) => !isResidentDoor(door)).map((door) => door.id),
      });
      await this.reportChange(transaction, issuer, pass, {
        action: 'pass.issued',
        after: { ...terms, doors: doors.map((door) => door.name) },
      });
      return pass.id;
    });
    return this.getPass(issuer, passId);
  }

  async listPasses(reader: MemberPrincipal, query: PassQuery): Promise<CountedPage<Pass>> {
    const now = this.clock.getNow();
    const rows = await selectPassPage(this.database, reader, query, now);
    const page = createPage(rows, {
      limit: query.limit,
      getSortKey: ({ key }) => PASS_ORDERS[query.sort].getSortKey(key),
      toItem: (row) => this.toPass(row),
    });
    return addTotalCount(page, query, () => countPasses(this.database, reader, query, now));
  }

  async getPass(reader: MemberPrincipal, passId: string): Promise<Pass> {
    return this.toPass(await this.getPassRow(reader, passId));
  }

  /** An expired pass can be renewed too, so that a missed reminder does not cost its holder the PIN. */
  renewPass(member: MemberPrincipal, passId: string, input: RenewKeyInput): Promise<Pass> {
    return this.changePass(member, passId, async (transaction, lockedPass) => {
      const { key } = lockedPass;
      if (key.revokedAt || key.usedAt) throw createKeyEndedError(key);
      const { endsAt } = await this.lifecycle.renewKey(
        transaction,
        lockedPass,
        new Date(input.endsAt),
      );
      if (endsAt <= key.endsAt) return null;
      return { action: 'pass.renewed', before: { endsAt: key.endsAt }, after: { endsAt } };
    });
  }

  replacePinAndLink(member: MemberPrincipal, passId: string): Promise<Pass> {
    return this.changePass(member, passId, async (transaction, lockedPass) => {
      this.lifecycle.assertValid(lockedPass);
      await this.lifecycle.replacePinAndLink(transaction, lockedPass.key);
      return { action: 'pass.pin_replaced' };
    });
  }

  revokePass(member: MemberPrincipal, passId: string): Promise<Pass> {
    return this.changePass(member, passId, async (transaction, { key }) => {
      if (key.revokedAt) return null;
      await this.lifecycle.revokeKey(transaction, key);
      return { action: 'pass.revoked' };
    });
  }

  private async getPassRow(reader: MemberPrincipal, passId: string): Promise<PassRow> {
    const [row] = await selectPassPage(
      this.database,
      reader,
      { passId, scope: 'all', sort: 'latest_end', limit: 1 },
      this.clock.getNow(),
    );
    if (!row) throw createNotFoundError('pass');
    return row;
  }

  private async getIssuableDoors(issuer: MemberPrincipal, doorIds: string[]): Promise<Door[]> {
    const allowedDoors = await this.doors.listAllowedDoors(issuer);
    const doors = allowedDoors.filter(
      (door) => doorIds.includes(door.id) && canIssuePassFor(issuer, door),
    );
    if (doors.length === doorIds.length) return doors;
    throw createFieldError(
      'doorIds',
      'Choose only doors that you can issue a pass for',
      DOOR_NOT_ALLOWED.code,
    );
  }

  /** `applyChange` returns null for a repeated request, which has changed nothing. */
  private async changePass(
    member: MemberPrincipal,
    passId: string,
    applyChange: (transaction: Transaction, lockedPass: ZonedKey) => Promise<PassChange | null>,
  ): Promise<Pass> {
    const { timeZone } = await this.getPassRow(member, passId);
    await this.database.runTransaction(async (transaction) => {
      await lockMembership(transaction, member);
      const key = await lockKey(transaction, passId);
      if (!key) throw createNotFoundError('pass');
      const change = await applyChange(transaction, { key, timeZone });
      if (change) await this.reportChange(transaction, member, key, change);
    });
    return this.getPass(member, passId);
  }

  private async reportChange(
    transaction: Transaction,
    member: MemberPrincipal,
    pass: KeyRow,
    change: PassChange,
  ): Promise<void> {
    const { id, communityId, holderName } = pass;
    await this.audit.recordEvent(transaction, member, {
      ...change,
      subject: { id, name: holderName },
      personIds: [id],
    });
    const staff = await selectPassStaff(transaction, pass, this.clock.getNow());
    const userIds = staff.map(({ userId }) => userId);
    transaction.onCommit(() =>
      this.userSockets.emitToUsers(userIds, 'keys:update', { communityId }),
    );
  }

  private toPass(row: PassRow): Pass {
    const sharedKey = this.lifecycle.toSharedKey(row);
    return {
      ...sharedKey,
      purpose: row.purpose,
      restrictedDoorIds: row.key.restrictedDoorIds,
      issuerMembershipId: row.issuerMembershipId,
      issuerName: row.issuerName,
      arrivedAt: row.key.arrivedAt?.toISOString() ?? null,
      endsSoon: row.endsSoon && isValidKeyState(sharedKey.state),
    };
  }
}
