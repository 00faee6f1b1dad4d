import { randomInt } from 'node:crypto';
import { isEntitledToDoor, type MemberAccess } from '@foyer/contracts/door-access';
import { getDoorStatus, toDoorMode } from '@foyer/contracts/door-rules';
import type { CreateDoorInput, Door, UpdateDoorInput } from '@foyer/contracts/doors';
import { isWithinPeriod } from '@foyer/contracts/membership-period';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { type AuditActor, AuditService } from '#identity/audit-events/audit.service';
import { BuildingsService } from '#identity/buildings/buildings.service';
import { lockCommunity } from '#identity/locks';
import { Clock } from '#platform/adapters/clock';
import { Database, type Transaction } from '#platform/database/database';
import { getOnlyRow } from '#platform/database/get-only-row';
import { TransactionalEvent } from '#platform/database/transactional-event';
import { createFieldError, createNotFoundError } from '#platform/errors/api-error';
import { isConstraintViolation } from '#platform/errors/database-errors';
import { UserSockets } from '#platform/realtime/user-sockets';
import { toControllerStatus } from '../door-controllers/controller-status';
import { detachRetiredDoors, selectDoorBuildingNames } from './door-buildings.repository';
import {
  findInheritedLockdown,
  getSettingChanges,
  resolveAudience,
  resolveHolds,
} from './door-changes';
import type { DoorChanges, DoorWithController, DoorWithDevices } from './doors.repository';
import * as repository from './doors.repository';
import { DOOR_BEACON_CONSTRAINT, type DoorRow } from './doors.tables';

// Doors share one service UUID by default, so that a phone needs a single BLE scan filter.
const DEFAULT_BEACON_UUID = '7c1f0e52-6b3a-4d58-9a47-f0e4d00a5b11';
const BEACON_NUMBER_COUNT = 2 ** 16;

/** Settings that affect neither access nor the controller. */
const DISPLAY_SETTINGS = ['name', 'kind'];

export const ALL_DOORS_SUBJECT = { name: 'All doors' };

function translateDuplicateBeacon(error: unknown): never {
  if (!isConstraintViolation(error, DOOR_BEACON_CONSTRAINT)) throw error;
  throw createFieldError(
    'beaconMinor',
    'Another door already uses these beacon numbers',
    'duplicate_beacon',
  );
}

@Injectable()
export class DoorsService implements OnModuleInit {
  /** A door was retired, or its mode or any setting other than DISPLAY_SETTINGS changed. */
  readonly doorUpdated = new TransactionalEvent<DoorRow>();
  /** A door's audience or building changed. It follows doorUpdated. */
  readonly audienceChanged = new TransactionalEvent<DoorRow>();

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly audit: AuditService,
    private readonly buildings: BuildingsService,
    private readonly userSockets: UserSockets,
  ) {}

  onModuleInit(): void {
    this.buildings.registerReferenceLookup('door', selectDoorBuildingNames);
    this.buildings.buildingDiscarded.addHandler(detachRetiredDoors);
  }

  async listAllowedDoors(member: MemberAccess): Promise<Door[]> {
    if (!isWithinPeriod(member, this.clock.getNow())) return [];
    const doors = await repository.selectDoors(this.database, member.communityId);
    return doors.filter((door) => isEntitledToDoor(member, door)).map((door) => this.toDoor(door));
  }

  async getDoor(communityId: string, doorId: string): Promise<DoorWithController> {
    const door = await repository.findDoor(this.database.entryPath, communityId, doorId);
    if (!door) throw createNotFoundError('door');
    return door;
  }

  /** Blocks a concurrent retirement. Returns false when the community has no such door in service. */
  lockDoorInService(
    transaction: Transaction,
    communityId: string,
    doorId: string,
  ): Promise<boolean> {
    return repository.lockDoorInService(transaction, communityId, doorId);
  }

  /** Serializes changes to the door, and returns its current state. */
  async lockDoor(
    transaction: Transaction,
    communityId: string,
    doorId: string,
  ): Promise<DoorWithDevices> {
    await repository.lockDoors(transaction, communityId, doorId);
    const [door] = await repository.selectDoors(transaction, communityId, doorId);
    if (!door) throw createNotFoundError('door');
    return door;
  }

  async lockAllDoors(transaction: Transaction, communityId: string): Promise<DoorWithDevices[]> {
    await repository.lockDoors(transaction, communityId);
    return repository.selectDoors(transaction, communityId);
  }

  createDoor(manager: AuditActor, input: CreateDoorInput): Promise<Door> {
    return this.runDoorTransaction(manager.communityId, async (transaction) => {
      const door = await this.insertDoor(transaction, manager.communityId, input);
      await this.audit.recordEvent(transaction, manager, {
        action: 'door.created',
        subject: door,
        after: input,
      });
      return door;
    });
  }

  async insertDoor(
    transaction: Transaction,
    communityId: string,
    input: CreateDoorInput,
  ): Promise<Door> {
    const building = await this.resolveBuilding(transaction, communityId, input);
    const otherDoors = await repository.lockDoors(transaction, communityId);
    const { id } = await repository
      .insertDoor(transaction, {
        ...input,
        ...resolveAudience({ ...input, building }),
        ...resolveHolds(input),
        lockdown: findInheritedLockdown(otherDoors, this.clock.getNow()),
        communityId,
        beaconUuid: input.beaconUuid ?? DEFAULT_BEACON_UUID,
        beaconMajor: input.beaconMajor ?? randomInt(BEACON_NUMBER_COUNT),
        beaconMinor: input.beaconMinor ?? randomInt(BEACON_NUMBER_COUNT),
      })
      .catch(translateDuplicateBeacon);
    return this.toDoor(getOnlyRow(await repository.selectDoors(transaction, communityId, id)));
  }

  updateDoor(manager: AuditActor, doorId: string, input: UpdateDoorInput): Promise<Door> {
    const { communityId } = manager;
    return this.runDoorTransaction(communityId, async (transaction) => {
      const building = await this.resolveBuilding(transaction, communityId, input);
      const door = await this.lockDoor(transaction, communityId, doorId);
      const changes = getSettingChanges(door, { ...input, building });
      await this.audit.recordEvent(transaction, manager, {
        action: 'door.updated',
        subject: door,
        before: door,
        after: changes,
      });
      const isDisplayOnly = Object.keys(input).every((setting) =>
        DISPLAY_SETTINGS.includes(setting),
      );
      if (!isDisplayOnly) return this.saveRules(transaction, door, changes);
      return this.toDoor({ ...door, ...(await repository.updateDoor(transaction, doorId, input)) });
    });
  }

  reorderDoors(manager: AuditActor, doorIds: string[]): Promise<void> {
    return this.runDoorTransaction(manager.communityId, async (transaction) => {
      const doors = await this.lockAllDoors(transaction, manager.communityId);
      const listedDoors = doorIds.flatMap((doorId) => doors.filter(({ id }) => id === doorId));
      const sortedDoors = [...new Set([...listedDoors, ...doors])];
      await repository.updateSortOrder(
        transaction,
        sortedDoors.map(({ id }) => id),
      );
      await this.audit.recordEvent(transaction, manager, {
        action: 'doors.reordered',
        subject: ALL_DOORS_SUBJECT,
        before: { order: doors.map(({ name }) => name) },
        after: { order: sortedDoors.map(({ name }) => name) },
      });
    });
  }

  retireDoor(manager: AuditActor, doorId: string): Promise<void> {
    return this.runDoorTransaction(manager.communityId, async (transaction) => {
      const door = await this.lockDoor(transaction, manager.communityId, doorId);
      await this.saveRules(transaction, door, { retiredAt: this.clock.getNow() });
      await this.audit.recordEvent(transaction, manager, { action: 'door.retired', subject: door });
    });
  }

  /** Runs `callback` in a transaction, and then tells the community's devices to reload doors. */
  async runDoorTransaction<Result>(
    communityId: string,
    callback: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result> {
    const result = await this.database.runTransaction(callback);
    this.emitDoorsUpdate(communityId);
    return result;
  }

  /** Stores `changes` under a new rulesVersion, and publishes doorUpdated. */
  async saveRules(
    transaction: Transaction,
    lockedDoor: DoorWithDevices,
    changes: DoorChanges,
  ): Promise<Door> {
    const rulesVersion = lockedDoor.rulesVersion + 1;
    const row = await repository.updateDoor(transaction, lockedDoor.id, {
      ...changes,
      rulesVersion,
    });
    await this.doorUpdated.runHandlers(transaction, row);
    if (row.audience !== lockedDoor.audience || row.building !== lockedDoor.building) {
      await this.audienceChanged.runHandlers(transaction, row);
    }
    return this.toDoor({ ...lockedDoor, ...row });
  }

  emitDoorsUpdate(communityId: string): void {
    this.userSockets.emitToCommunity(communityId, 'doors:update', { communityId });
  }

  /** Returns the stored spelling of the building that `input` names. It may lock the community. */
  private async resolveBuilding(
    transaction: Transaction,
    communityId: string,
    { audience = 'building', building }: UpdateDoorInput,
  ): Promise<UpdateDoorInput['building']> {
    if (audience !== 'building' || !building) return building;
    await lockCommunity(transaction, communityId);
    return this.buildings.resolveName(transaction, communityId, building);
  }

  private toDoor(row: DoorWithDevices): Door {
    const { controller } = row;
    return {
      ...row,
      mode: toDoorMode(getDoorStatus(row, this.clock.getNow())),
      controller: controller && toControllerStatus(controller, row, this.clock.getNow()),
    };
  }
}
