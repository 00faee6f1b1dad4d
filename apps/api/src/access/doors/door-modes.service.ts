import type { DoorMode } from '@foyer/contracts/door-rules';
import type { Door, LockdownInput, SetDoorModeInput } from '@foyer/contracts/doors';
import { Injectable } from '@nestjs/common';
import { type AuditEntry, AuditService } from '#identity/audit-events/audit.service';
import { lockMembership } from '#identity/locks';
import { Clock } from '#platform/adapters/clock';
import type { MemberPrincipal } from '#platform/principals/principals';
import { getLockdownChanges, getModeChanges } from './door-changes';
import type { DoorChanges, DoorWithDevices } from './doors.repository';
import { ALL_DOORS_SUBJECT, DoorsService } from './doors.service';

const AUDIT_ACTION_BY_MODE: Record<DoorMode, AuditEntry['action']> = {
  normal: 'door.returned_to_normal',
  held_open: 'door.held_open',
  closed: 'door.closed',
  locked_down: 'door.locked_down',
};

interface ModeChange {
  auditEntry: Omit<AuditEntry, 'subject'>;
  getChanges(lockedDoor: DoorWithDevices): DoorChanges;
}

const LOCKDOWN_END: ModeChange = {
  auditEntry: { action: 'lockdown.ended' },
  getChanges: () => ({ lockdown: null }),
};

/** Holds, closures and lockdowns. */
@Injectable()
export class DoorModesService {
  constructor(
    private readonly clock: Clock,
    private readonly audit: AuditService,
    private readonly doors: DoorsService,
  ) {}

  setDoorMode(manager: MemberPrincipal, doorId: string, input: SetDoorModeInput): Promise<Door> {
    const { mode, endsAt, note } = input;
    return this.changeDoor(manager, doorId, {
      auditEntry: { action: AUDIT_ACTION_BY_MODE[mode], after: { endsAt, note } },
      getChanges: (door) => getModeChanges(door, input, this.clock.getNow()),
    });
  }

  endDoorLockdown(manager: MemberPrincipal, doorId: string): Promise<Door> {
    return this.changeDoor(manager, doorId, LOCKDOWN_END);
  }

  startLockdown(manager: MemberPrincipal, { note }: LockdownInput): Promise<Door[]> {
    const lockdown = { endsAt: null, note: note || null };
    return this.changeAllDoors(manager, {
      auditEntry: { action: 'lockdown.started', after: { note } },
      getChanges: (door) => getLockdownChanges(door, lockdown, this.clock.getNow()),
    });
  }

  endLockdown(manager: MemberPrincipal): Promise<Door[]> {
    return this.changeAllDoors(manager, LOCKDOWN_END);
  }

  private changeDoor(
    manager: MemberPrincipal,
    doorId: string,
    { auditEntry, getChanges }: ModeChange,
  ): Promise<Door> {
    return this.doors.runDoorTransaction(manager.communityId, async (transaction) => {
      await lockMembership(transaction, manager);
      const door = await this.doors.lockDoor(transaction, manager.communityId, doorId);
      await this.audit.recordEvent(transaction, manager, { ...auditEntry, subject: door });
      return this.doors.saveRules(transaction, door, getChanges(door));
    });
  }

  private changeAllDoors(
    manager: MemberPrincipal,
    { auditEntry, getChanges }: ModeChange,
  ): Promise<Door[]> {
    return this.doors.runDoorTransaction(manager.communityId, async (transaction) => {
      await lockMembership(transaction, manager);
      const changedDoors: Door[] = [];
      for (const door of await this.doors.lockAllDoors(transaction, manager.communityId)) {
        changedDoors.push(await this.doors.saveRules(transaction, door, getChanges(door)));
      }
      await this.audit.recordEvent(transaction, manager, {
        ...auditEntry,
        subject: ALL_DOORS_SUBJECT,
      });
      return changedDoors;
    });
  }
}
