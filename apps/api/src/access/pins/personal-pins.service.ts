import { isEntitledToDoor } from '@foyer/contracts/door-access';
import type { PersonalPin, PersonalPinStatus } from '@foyer/contracts/pins';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import * as z from 'zod';
import { AuditService } from '#identity/audit-events/audit.service';
import { lockMembership, lockMemberships } from '#identity/locks';
import { selectMemberLocale } from '#identity/memberships/member-locale';
import { PersonalDataService } from '#identity/personal-data/personal-data.service';
import { NotificationsService } from '#messaging/notifications/notifications.service';
import {
  AccessLossesService,
  type AccessLossKind,
} from '#platform/access-losses/access-losses.service';
import { Clock } from '#platform/adapters/clock';
import { Database, type Transaction } from '#platform/database/database';
import { createNotFoundError } from '#platform/errors/api-error';
import { requireMoveIn, requirePermission } from '#platform/principals/member-requirements';
import type { MemberPrincipal } from '#platform/principals/principals';
import { selectDoors } from '../doors/doors.repository';
import type { PinOwner } from './pins.repository';
import * as repository from './pins.repository';
import { PinsService } from './pins.service';

const PERSONAL_PIN_ENDED: AccessLossKind<{ pinHash: string }> = {
  name: 'personal_pin_ended',
  payloadSchema: z.object({ pinHash: z.string() }),
};

const NOTIFICATION_BY_CHANGE = {
  created: {
    title: /* i18n */ { id: 'pin_created.title', message: 'A manager made you a personal PIN' },
    body: /* i18n */ {
      id: 'pin_created.body',
      message: 'It opens your doors at a kiosk. If you didn’t ask for it, replace or remove it.',
    },
  },
  replaced: {
    title: /* i18n */ { id: 'pin_replaced.title', message: 'A manager replaced your personal PIN' },
    body: /* i18n */ {
      id: 'pin_replaced.body',
      message:
        'Your old PIN no longer works. If you didn’t ask for a new one, replace or remove it.',
    },
  },
  removed: {
    title: /* i18n */ { id: 'pin_removed.title', message: 'A manager removed your personal PIN' },
    body: /* i18n */ {
      id: 'pin_removed.body',
      message: 'It no longer opens any door. You can make a new one.',
    },
  },
};
type PinChange = keyof typeof NOTIFICATION_BY_CHANGE;

/** A personal PIN is stored only as a keyed hash, so it can be read only when it is created. */
@Injectable()
export class PersonalPinsService implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly accessLosses: AccessLossesService,
    private readonly audit: AuditService,
    private readonly notifications: NotificationsService,
    private readonly pins: PinsService,
    private readonly personalData: PersonalDataService,
  ) {}

  onModuleInit(): void {
    this.accessLosses.registerHandler(PERSONAL_PIN_ENDED, ({ pinHash }) =>
      repository.endPersonalPin(this.database, pinHash),
    );
    this.personalData.personErased.addHandler(async (transaction, { membershipIds }) => {
      await repository.endMemberPins(transaction, membershipIds);
    });
  }

  async getStatus(caller: MemberPrincipal, membershipId: string): Promise<PersonalPinStatus> {
    const owner = await this.getOwner(caller, membershipId);
    const doors = await selectDoors(this.database, owner.communityId);
    return {
      createdAt: owner.pinCreatedAt?.toISOString() ?? null,
      doorNames: doors
        .filter((door) => door.kioskId && isEntitledToDoor(owner, door))
        .map((door) => door.name),
    };
  }

  async createPin(caller: MemberPrincipal, membershipId: string): Promise<PersonalPin> {
    const owner = await this.getOwner(caller, membershipId);
    const { pin } = await this.runWithLocks(caller, owner, async (transaction) => {
      const hadPin = await this.endPin(transaction, owner);
      await this.reportChange(transaction, caller, owner, hadPin ? 'replaced' : 'created');
      return this.pins.issuePin(transaction, owner.communityId, membershipId);
    });
    const locale = await selectMemberLocale(this.database, membershipId);
    return { pin, locale, ...(await this.getStatus(caller, membershipId)) };
  }

  /** Succeeds without a PIN too, so that a request whose response was lost can be repeated. */
  async removePin(caller: MemberPrincipal, membershipId: string): Promise<void> {
    const owner = await this.getOwner(caller, membershipId);
    await this.runWithLocks(caller, owner, async (transaction) => {
      const hadPin = await this.endPin(transaction, owner);
      if (hadPin) await this.reportChange(transaction, caller, owner, 'removed');
    });
  }

  /** Throws 403 unless `caller` is the owner or manages residents. */
  private async getOwner(caller: MemberPrincipal, membershipId: string): Promise<PinOwner> {
    const owner = await repository.findPinOwner(this.database, caller.communityId, membershipId);
    if (!owner) throw createNotFoundError('membership');
    if (membershipId !== caller.membershipId) {
      requirePermission(caller, 'residents.manage');
      requireMoveIn(caller, 'residents.manage', this.clock.getNow());
    }
    return owner;
  }

  private runWithLocks<Result>(
    caller: MemberPrincipal,
    owner: PinOwner,
    callback: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result> {
    return this.database.runTransaction(async (transaction) => {
      // lockMemberships fixes the order, and lockMembership rejects an ended or demoted member.
      await lockMemberships(transaction, [caller.membershipId, owner.membershipId]);
      await lockMembership(transaction, caller);
      await lockMembership(transaction, { membershipId: owner.membershipId });
      return callback(transaction);
    });
  }

  /** Returns whether the member had a PIN. */
  private async endPin(transaction: Transaction, { membershipId }: PinOwner): Promise<boolean> {
    const [endedPin] = await repository.endMemberPins(transaction, [membershipId]);
    if (!endedPin) return false;
    await this.accessLosses.recordLoss(transaction, PERSONAL_PIN_ENDED, {
      pinHash: endedPin.pinHash,
    });
    return true;
  }

  /** Audits a manager's change of another member's PIN, and notifies that member. */
  private async reportChange(
    transaction: Transaction,
    caller: MemberPrincipal,
    { communityId, membershipId, unitId }: PinOwner,
    change: PinChange,
  ): Promise<void> {
    if (caller.membershipId === membershipId) return;
    await this.audit.recordEvent(transaction, caller, {
      action: `personal_pin.${change}`,
      subject: { membershipId },
    });
    await this.notifications.notifyMembers(
      transaction,
      { communityId, role: unitId ? 'resident' : 'manager', membershipIds: [membershipId] },
      {
        ...NOTIFICATION_BY_CHANGE[change],
        type: 'personal_pin',
        subject: { kind: 'personal_pin', id: membershipId },
      },
    );
  }
}
