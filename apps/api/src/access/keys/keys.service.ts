import { DOOR_NOT_ALLOWED } from '@foyer/contracts/access-decision';
import type { Page, PageQuery } from '@foyer/contracts/common';
import type { Door } from '@foyer/contracts/doors';
import { MAX_VALID_KEY_COUNT } from '@foyer/contracts/key-state';
import type { CreateKeyInput, KeyOpening, RenewKeyInput, SharedKey } from '@foyer/contracts/keys';
import { Injectable, type OnModuleInit } from '@nestjs/common';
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
import { requireUnitId } from '#platform/principals/member-requirements';
import type { MemberPrincipal } from '#platform/principals/principals';
import { UserSockets } from '#platform/realtime/user-sockets';
import { DoorsService } from '../doors/doors.service';
import { KiosksService } from '../kiosks/kiosks.service';
import type { KioskRow } from '../kiosks/kiosks.tables';
import { isCurrentKey, toKeyFields } from './key-fields';
import { createKeyEndedError, KeyLifecycleService } from './key-lifecycle.service';
import { KeyPinsService } from './key-pins.service';
import { lockKey, type ZonedKey } from './key-use.repository';
import * as repository from './keys.repository';
import type { KeyRow } from './keys.tables';

/** What residents do with their keys. KeyHolderService serves the holder. */
@Injectable()
export class KeysService implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly doors: DoorsService,
    private readonly keyPins: KeyPinsService,
    private readonly kiosks: KiosksService,
    private readonly lifecycle: KeyLifecycleService,
    private readonly memberships: MembershipsService,
    private readonly userSockets: UserSockets,
  ) {}

  onModuleInit(): void {
    this.memberships.membershipEnded.addHandler((transaction, membership) =>
      repository.revokeMembershipKeys(transaction, membership.id, this.clock.getNow()),
    );
    this.memberships.unitChanged.addHandler(async (transaction, { id, unitId }) => {
      if (unitId) await repository.transferKeys(transaction, id, unitId);
      else await repository.revokeMembershipKeys(transaction, id, this.clock.getNow());
    });
    this.kiosks.kioskCreated.addHandler((transaction, kiosk) =>
      this.issueMissingPins(transaction, kiosk),
    );
  }

  async createKey(member: MemberPrincipal, input: CreateKeyInput): Promise<SharedKey> {
    const { membershipId, communityId } = member;
    const { requestId } = input;
    const { newKey, timeZone } = await this.lifecycle.buildKey(member, input, null);
    const doors = await this.getShareableDoors(member, input.doorIds);

    const key = await this.database.runTransaction(async (transaction) => {
      // The lock serializes the member's key creations, which keeps the count exact.
      const unitId = requireUnitId(await lockMembership(transaction, member));
      const existingKey =
        requestId && (await repository.findKeyByRequestId(transaction, membershipId, requestId));
      if (existingKey) return existingKey;
      await this.assertBelowLimit(transaction, membershipId, timeZone);
      const storedPin = doors.some((door) => door.kioskId)
        ? await this.keyPins.createStoredPin(transaction, communityId)
        : undefined;
      return repository.insertKey(transaction, { ...newKey, ...storedPin, membershipId, unitId });
    });
    this.emitKeysUpdate(key);
    return this.lifecycle.toSharedKey({ key, timeZone });
  }

  async listKeys(member: MemberPrincipal, query: PageQuery): Promise<Page<SharedKey>> {
    const rows = await repository.selectMemberKeyPage(this.database, member.membershipId, query);
    return createPage(rows, {
      limit: query.limit,
      getSortKey: ({ key }) => [key.validUntil, key.id],
      toItem: (row) => this.lifecycle.toSharedKey(row),
    });
  }

  async getKey(member: MemberPrincipal, keyId: string): Promise<SharedKey> {
    return this.lifecycle.toSharedKey(await this.getOwnKey(member, keyId));
  }

  async listOpenings(
    member: MemberPrincipal,
    keyId: string,
    query: PageQuery,
  ): Promise<Page<KeyOpening>> {
    const { membershipId } = member;
    const rows = await repository.selectOpeningPage(this.database, { membershipId, keyId }, query);
    // No rows means an unused key or another member's, and the latter is a 404.
    if (rows.length === 0) await this.getOwnKey(member, keyId);
    return createPage(rows, {
      limit: query.limit,
      getSortKey: (row) => [row.at, row.id],
      toItem: (row) => ({ ...row, at: row.at.toISOString() }),
    });
  }

  renewKey(member: MemberPrincipal, keyId: string, { endsAt }: RenewKeyInput): Promise<SharedKey> {
    return this.changeOwnKey(member, keyId, (transaction, lockedKey) => {
      this.lifecycle.assertValid(lockedKey);
      // A delivery that is under way ends at usedAt, whatever its window.
      if (lockedKey.key.usedAt) throw createKeyEndedError(lockedKey.key);
      return this.lifecycle.renewKey(transaction, lockedKey, new Date(endsAt));
    });
  }

  revokeKey(member: MemberPrincipal, keyId: string): Promise<SharedKey> {
    return this.changeOwnKey(member, keyId, (transaction, { key }) =>
      this.lifecycle.revokeKey(transaction, key),
    );
  }

  emitKeysUpdate({ issuerId, communityId }: KeyRow): void {
    this.userSockets.emitToUsers([issuerId], 'keys:update', { communityId });
  }

  /** A key that was shared before any of its doors had a kiosk has no PIN yet. */
  private async issueMissingPins(transaction: Transaction, kiosk: KioskRow): Promise<void> {
    const keys = await repository.lockDoorKeysWithoutPin(transaction, kiosk, this.clock.getNow());
    for (const key of keys) {
      await this.keyPins.replacePin(transaction, key);
      transaction.onCommit(() => this.emitKeysUpdate(key));
    }
  }

  private async getOwnKey({ membershipId }: MemberPrincipal, keyId: string): Promise<ZonedKey> {
    const zonedKey = await repository.findKey(this.database, { membershipId, keyId });
    if (!zonedKey) throw createNotFoundError('key');
    return zonedKey;
  }

  private async changeOwnKey(
    member: MemberPrincipal,
    keyId: string,
    applyChange: (transaction: Transaction, lockedKey: ZonedKey) => Promise<KeyRow>,
  ): Promise<SharedKey> {
    const { timeZone } = await this.getOwnKey(member, keyId);
    const changedKey = await this.database.runTransaction(async (transaction) => {
      const key = await lockKey(transaction, keyId);
      if (!key) throw createNotFoundError('key');
      return applyChange(transaction, { key, timeZone });
    });
    this.emitKeysUpdate(changedKey);
    return this.lifecycle.toSharedKey({ key: changedKey, timeZone });
  }

  /** Throws a field error unless the member may share every one of `doorIds`. */
  private async getShareableDoors(member: MemberPrincipal, doorIds: string[]): Promise<Door[]> {
    const allowedDoors = await this.doors.listAllowedDoors(member);
    return doorIds.map((doorId) => {
      const door = allowedDoors.find(({ id }) => id === doorId);
      if (!door) {
        throw createFieldError(
          'doorIds',
          /* i18n */ 'Choose only doors that you can open',
          DOOR_NOT_ALLOWED.code,
        );
      }
      if (!door.isShareable) {
        throw createFieldError(
          'doorIds',
          /* i18n */ {
            id: '{doorName} can’t be shared with guests',
            values: { doorName: door.name },
          },
          'door_not_shareable',
        );
      }
      return door;
    });
  }

  private async assertBelowLimit(
    transaction: Transaction,
    membershipId: string,
    timeZone: string,
  ): Promise<void> {
    const now = this.clock.getNow();
    const keys = await repository.selectValidKeys(transaction, membershipId, now);
    const currentKeys = keys.map((key) => toKeyFields(key, timeZone, now)).filter(isCurrentKey);
    if (currentKeys.length < MAX_VALID_KEY_COUNT) return;
    throw createConflictError(
      'key_limit_reached',
      /* i18n */ {
        id: 'You can have {keyCount} active or scheduled keys. Revoke one to make another.',
        values: { keyCount: MAX_VALID_KEY_COUNT },
      },
    );
  }
}
