import type { Door, LockdownInput, SetDoorModeInput } from '@foyer/contracts/doors';
import { Injectable } from '@nestjs/common';
import { lockMembership } from '#identity/locks';
import { Clock } from '#platform/adapters/clock';
import type { MemberPrincipal } from '#platform/principals/principals';
import { getLockdownChanges, getModeChanges } from './door-changes';
import type { DoorChanges, DoorWithDevices } from './doors.repository';
import { DoorsService } from './doors.service';

/** Holds, closures and lockdowns. */
@Injectable()
export class DoorModesService {
  constructor(
    private readonly clock: Clock,
    private readonly doors: DoorsService,
  ) {}

  setDoorMode(manager: MemberPrincipal, doorId: string, input: SetDoorModeInput): Promise<Door> {
    return this.doors.runDoorTransaction(manager.communityId, async (transaction) => {
      await lockMembership(transaction, manager);
      const door = await this.doors.lockDoor(transaction, manager.communityId, doorId);
      const changes = getModeChanges(door, input, this.clock.getNow());
      return this.doors.saveRules(transaction, door, changes);
    });
  }

  startLockdown(manager: MemberPrincipal, { note }: LockdownInput): Promise<Door[]> {
    const lockdown = { endsAt: null, note: note || null };
    return this.changeAllDoors(manager, (door) =>
      getLockdownChanges(door, lockdown, this.clock.getNow()),
    );
  }

  endLockdown(manager: MemberPrincipal): Promise<Door[]> {
    return this.changeAllDoors(manager, () => ({ lockdown: null }));
  }

  private changeAllDoors(
    manager: MemberPrincipal,
    getChanges: (door: DoorWithDevices) => DoorChanges,
  ): Promise<Door[]> {
    return this.doors.runDoorTransaction(manager.communityId, async (transaction) => {
      await lockMembership(transaction, manager);
      const changedDoors: Door[] = [];
      for (const door of await this.doors.lockAllDoors(transaction, manager.communityId)) {
        changedDoors.push(await this.doors.saveRules(transaction, door, getChanges(door)));
      }
      return changedDoors;
    });
  }
}
