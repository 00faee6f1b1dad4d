import { DOOR_NOT_ALLOWED } from '@foyer/contracts/access-decision';
import type { Page, PageQuery } from '@foyer/contracts/common';
import { isValidKeyState, MAX_VALID_KEY_COUNT } from '@foyer/contracts/key-state';
import { findKeyWindowError } from '@foyer/contracts/key-window';
import type { CommunityKey, CreateKeyInput, KeyOpening, SharedKey } from '@foyer/contracts/keys';
import { findWeeklyHoursError } from '@foyer/contracts/weekly-hours';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { AuditService } from '#identity/audit-events/audit.service';
import { CommunitiesService } from '#identity/communities/communities.service';
import { lockMembership } from '#identity/locks';
import { MembershipsService } from '#identity/memberships/memberships.service';
import { Clock } from '#platform/adapters/clock';
import { Database, type Transaction } from '#platform/database/database';
import { createPage } from '#platform/database/pagination';
import {
  createConflictError,
  createFieldError,
  createNotFoundError,
} from '#platform/errors/api-error';
import { isConstraintViolation } from '#platform/errors/database-errors';
import { requireUnitId } from '#platform/principals/member-requirements';
import type { MemberPrincipal } from '#platform/principals/principals';
import { UserSockets } from '#platform/realtime/user-sockets';
import { DoorsService } from '../doors/doors.service';
import { toKeyFields } from './key-fields';
import { KeyLinksService } from './key-links.service';
import { KeyLossesService } from './key-losses.service';
import { KeyPinsService } from './key-pins.service';
import type { KeyFilter, NewKey } from './keys.repository';
import * as repository from './keys.repository';
import { KEY_PIN_CONSTRAINT, type KeyRow } from './keys.tables';

/** What issuers and managers do with keys. KeyHolderService serves the holder. */
@Injectable()
export class KeysService implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly communities: CommunitiesService,
    private readonly doors: DoorsService,
    private readonly keyLinks: KeyLinksService,
    private readonly keyLosses: KeyLossesService,
    private readonly keyPins: KeyPinsService,
    private readonly memberships: MembershipsService,
    private readonly userSockets: UserSockets,
    private readonly audit: AuditService,
  ) {}

  onModuleInit(): void {
    this.memberships.membershipEnded.addHandler((transaction, membership) =>
      repository.revokeMembershipKeys(transaction, membership.id, this.clock.getNow()),
    );
    this.memberships.unitChanged.addHandler(async (transaction, { id, unitId }) => {
      if (unitId) await repository.transferKeys(transaction, id, unitId);
    });
  }

  async createKey(member: MemberPrincipal, input: CreateKeyInput): Promise<SharedKey> {
    const now = this.clock.getNow();
    const unitId = requireUnitId(member);
    const community = await this.communities.getCommunity(member.communityId);
    const window = { startsAt: new Date(input.startsAt), endsAt: new Date(input.endsAt) };
    const windowError = findKeyWindowError(window, community.timezone, now);
    if (windowError) throw createFieldError('endsAt', windowError);
    const hoursError = findWeeklyHoursError(input.weeklyHours, window, community.timezone, now);
    if (hoursError) throw createFieldError('weeklyHours', hoursError);
    const doors = await this.doors.listAllowedDoors(member);
    if (!input.doorIds.every((doorId) => doors.some((door) => door.id === doorId))) {
      throw createFieldError(
        'doorIds',
        'Choose only doors that you can open',
        DOOR_NOT_ALLOWED.code,
      );
    }
    const unshareableDoor = doors.find(
      (door) => !door.isShareable && input.doorIds.includes(door.id),
    );
    if (unshareableDoor) {
      throw createFieldError(
        'doorIds',
        `${unshareableDoor.name} can’t be shared with guests`,
        'door_not_shareable',
      );
    }

    const newKey: NewKey = {
      membershipId: member.membershipId,
      requestId: input.requestId,
      issuerId: member.userId,
      communityId: member.communityId,
      unitId,
      holderName: input.holderName,
      doorIds: [...new Set(input.doorIds)],
      ...window,
      singleUse: input.singleUse,
      delivery: input.delivery,
      weeklyHours: input.weeklyHours,
      ...this.keyLinks.createStoredToken(),
      createdAt: now,
    };
    const hasKioskDoor = doors.some((door) => door.kioskId && input.doorIds.includes(door.id));
    const row = await (hasKioskDoor
      ? this.insertWithPin(member, newKey)
      : this.insertWithinLimit(member, newKey));
    this.emitKeysUpdate(row);
    return this.toSharedKey(row);
  }

  async listKeys(member: MemberPrincipal, query: PageQuery): Promise<Page<SharedKey>> {
    const rows = await repository.selectMemberKeyPage(this.database, member.membershipId, query);
    return createPage(rows, {
      limit: query.limit,
      getSortKey: (row) => [row.validUntil, row.id],
      toItem: (row) => this.toSharedKey(row),
    });
  }

  async getKey({ membershipId }: MemberPrincipal, keyId: string): Promise<SharedKey> {
    return this.toSharedKey(await this.getKeyRow({ membershipId, keyId }));
  }

  async listOpenings(
    { membershipId }: MemberPrincipal,
    keyId: string,
    query: PageQuery,
  ): Promise<Page<KeyOpening>> {
    const rows = await repository.selectOpeningPage(this.database, { membershipId, keyId }, query);
    // No rows means an unused key or another member's, and the latter is a 404.
    if (rows.length === 0) await this.getKeyRow({ membershipId, keyId });
    return createPage(rows, {
      limit: query.limit,
      getSortKey: (row) => [row.at, row.id],
      toItem: (row) => ({ ...row, at: row.at.toISOString() }),
    });
  }

  async revokeMemberKey({ membershipId }: MemberPrincipal, keyId: string): Promise<SharedKey> {
    return this.toSharedKey(await this.revokeKey({ membershipId, keyId }));
  }

  async listCommunityKeys(communityId: string, query: PageQuery): Promise<Page<CommunityKey>> {
    const now = this.clock.getNow();
    const rows = await repository.selectCommunityKeyPage(
      this.database,
      { communityId, now },
      query,
    );
    return createPage(rows, {
      limit: query.limit,
      getSortKey: (row) => [row.validUntil, row.id],
      toItem: (row) => ({
        issuerName: row.issuerName,
        unitLabel: row.unitLabel,
        unitBuilding: row.unitBuilding,
        ...toKeyFields(row, now),
      }),
    });
  }

  async revokeCommunityKey(manager: MemberPrincipal, keyId: string): Promise<void> {
    await this.revokeKey({ communityId: manager.communityId, keyId }, (transaction, key) =>
      this.audit.recordEvent(transaction, manager, {
        action: 'key.revoked',
        subject: { id: key.id, name: key.holderName },
        personIds: [key.id, key.membershipId],
      }),
    );
  }

  emitKeysUpdate({ issuerId, communityId }: KeyRow): void {
    this.userSockets.emitToUsers([issuerId], 'keys:update', { communityId });
  }

  private async getKeyRow(filter: KeyFilter): Promise<KeyRow> {
    const row = await repository.findKey(this.database, filter);
    if (!row) throw createNotFoundError('key');
    return row;
  }

  /** Generates another PIN when the community has already issued this one. */
  private async insertWithPin(member: MemberPrincipal, newKey: NewKey): Promise<KeyRow> {
    const storedPin = this.keyPins.createStoredPin(newKey.communityId);
    try {
      return await this.insertWithinLimit(member, { ...newKey, ...storedPin });
    } catch (error) {
      if (!isConstraintViolation(error, KEY_PIN_CONSTRAINT)) throw error;
      return this.insertWithPin(member, newKey);
    }
  }

  /** The membership's lock serializes the member's key creations, which keeps the count exact. */
  private insertWithinLimit(member: MemberPrincipal, newKey: NewKey): Promise<KeyRow> {
    const { membershipId, requestId, createdAt } = newKey;
    return this.database.runTransaction(async (transaction) => {
      await lockMembership(transaction, member);
      const existingKey =
        requestId && (await repository.findKeyByRequestId(transaction, membershipId, requestId));
      if (existingKey) return existingKey;
      const validKeyCount = await repository.countValidKeys(transaction, membershipId, createdAt);
      if (validKeyCount >= MAX_VALID_KEY_COUNT) {
        throw createConflictError(
          'key_limit_reached',
          `You can have ${MAX_VALID_KEY_COUNT} active or scheduled keys. Revoke one to make another.`,
        );
      }
      return repository.insertKey(transaction, newKey);
    });
  }

  /** Revoking twice succeeds, so that a request whose response was lost can be repeated. */
  private async revokeKey(
    filter: KeyFilter,
    onRevoked?: (transaction: Transaction, key: KeyRow) => Promise<void>,
  ): Promise<KeyRow> {
    const revokedRow = await this.database.runTransaction(async (transaction) => {
      const key = await repository.revokeKey(transaction, filter, this.clock.getNow());
      if (!key) return undefined;
      await this.keyLosses.recordEnd(transaction, key);
      await onRevoked?.(transaction, key);
      return key;
    });
    const row = revokedRow ?? (await this.getKeyRow(filter));
    if (!row.revokedAt) throw createConflictError('key_ended', 'This key has already ended');
    this.emitKeysUpdate(row);
    return row;
  }

  private toSharedKey(row: KeyRow): SharedKey {
    const fields = toKeyFields(row, this.clock.getNow());
    if (!isValidKeyState(fields.state)) return { url: null, pin: null, ...fields };
    return { url: this.keyLinks.getKeyUrl(row), pin: this.keyPins.getPin(row), ...fields };
  }
}
