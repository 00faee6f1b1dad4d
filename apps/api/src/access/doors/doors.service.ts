import { randomInt, randomUUID } from 'node:crypto';
import { isDeviceOnline } from '@foyer/contracts/device-presence';
import {
  type DoorAudience,
  isEntitledToDoor,
  type MemberAccess,
} from '@foyer/contracts/door-access';
import type { CreateDoorInput, Door, UpdateDoorInput } from '@foyer/contracts/doors';
import { isWithinPeriod } from '@foyer/contracts/membership-period';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { BuildingsService } from '#identity/buildings/buildings.service';
import { lockCommunity } from '#identity/locks';
import { Clock } from '#platform/adapters/clock';
import { Database, type Executor, type Transaction } from '#platform/database/database';
import { TransactionalEvent } from '#platform/database/transactional-event';
import { createFieldError, createNotFoundError } from '#platform/errors/api-error';
import { isConstraintViolation } from '#platform/errors/database-errors';
import { UserSockets } from '#platform/realtime/user-sockets';
import { detachRetiredDoors, selectDoorBuildingNames } from './door-buildings.repository';
import type {
  DoorChanges,
  DoorReference,
  DoorWithController,
  DoorWithDevices,
} from './doors.repository';
import * as repository from './doors.repository';
import { DOOR_BEACON_CONSTRAINT, type DoorRow } from './doors.tables';

// Doors share one service UUID by default, so that a phone needs a single BLE scan filter.
const DEFAULT_BEACON_UUID = '7c1f0e52-6b3a-4d58-9a47-f0e4d00a5b11';
const BEACON_NUMBER_COUNT = 2 ** 16;

function resolveAudience(
  audience: DoorAudience,
  building: string | null | undefined,
): Pick<DoorRow, 'audience' | 'building'> {
  if (audience !== 'building') return { audience, building: null };
  if (!building) {
    throw createFieldError('building', 'Choose the building whose residents may open this door');
  }
  return { audience, building };
}

/** Naming a building without an audience limits the door, rather than leaving it open to all. */
function getRequestedAudience(input: UpdateDoorInput): DoorAudience | undefined {
  return input.audience ?? (input.building ? 'building' : undefined);
}

function translateDuplicateBeacon(error: unknown): never {
  if (!isConstraintViolation(error, DOOR_BEACON_CONSTRAINT)) throw error;
  throw createFieldError(
    'beaconMinor',
    'Another door already uses these beacon numbers',
    'duplicate_beacon',
  );
}

async function saveChanges(
  executor: Executor,
  door: DoorReference,
  changes: DoorChanges,
): Promise<DoorRow> {
  const row = await repository.updateDoor(executor, door, changes);
  if (!row) throw createNotFoundError('door');
  return row;
}

@Injectable()
export class DoorsService implements OnModuleInit {
  /** A door was retired, or the rule for who may open it changed. */
  readonly doorUpdated = new TransactionalEvent<DoorRow>();

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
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
    const door = await repository.findDoor(this.database, communityId, doorId);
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

  async createDoor(communityId: string, input: CreateDoorInput): Promise<Door> {
    const policy = resolveAudience(getRequestedAudience(input) ?? 'all_residents', input.building);
    const row = await this.database.runTransaction(async (transaction) => {
      if (policy.building) {
        await lockCommunity(transaction, communityId);
        policy.building = await this.buildings.resolveName(
          transaction,
          communityId,
          policy.building,
        );
      }
      return repository
        .insertDoor(transaction, {
          id: randomUUID(),
          communityId,
          name: input.name,
          ...policy,
          beaconUuid: input.beaconUuid ?? DEFAULT_BEACON_UUID,
          beaconMajor: input.beaconMajor ?? randomInt(BEACON_NUMBER_COUNT),
          beaconMinor: input.beaconMinor ?? randomInt(BEACON_NUMBER_COUNT),
          retiredAt: null,
        })
        .catch(translateDuplicateBeacon);
    });
    this.emitDoorsUpdate(communityId);
    return this.toDoor({ ...row, controller: null, kioskId: null });
  }

  async updateDoor(communityId: string, doorId: string, input: UpdateDoorInput): Promise<Door> {
    const door = await this.getDoor(communityId, doorId);
    const audience = getRequestedAudience(input) ?? door.audience;
    const policy = resolveAudience(audience, input.building ?? door.building);
    const isSamePolicy = policy.audience === door.audience && policy.building === door.building;
    const row = isSamePolicy
      ? await this.saveName(door, input.name)
      : await this.saveAccessChanges(door, { name: input.name, ...policy });
    this.emitDoorsUpdate(communityId);
    const kioskId = await repository.findKioskId(this.database, doorId);
    return this.toDoor({ ...row, controller: door.controller, kioskId });
  }

  async retireDoor(communityId: string, doorId: string): Promise<void> {
    await this.saveAccessChanges({ id: doorId, communityId }, { retiredAt: this.clock.getNow() });
    this.emitDoorsUpdate(communityId);
  }

  emitDoorsUpdate(communityId: string): void {
    this.userSockets.emitToCommunity(communityId, 'doors:update', { communityId });
  }

  private async saveName(door: DoorRow, name: string | undefined): Promise<DoorRow> {
    return name === undefined ? door : saveChanges(this.database, door, { name });
  }

  private saveAccessChanges(door: DoorReference, changes: DoorChanges): Promise<DoorRow> {
    return this.database.runTransaction(async (transaction) => {
      let { building } = changes;
      if (building) {
        await lockCommunity(transaction, door.communityId);
        building = await this.buildings.resolveName(transaction, door.communityId, building);
      }
      const row = await saveChanges(transaction, door, { ...changes, building });
      await this.doorUpdated.runHandlers(transaction, row);
      return row;
    });
  }

  private toDoor(row: DoorWithDevices): Door {
    const { controller } = row;
    return {
      ...row,
      controller: controller && {
        online: isDeviceOnline(controller, this.clock.getNow()),
        lastSeenAt: controller.lastSeenAt?.toISOString() ?? null,
      },
    };
  }
}
