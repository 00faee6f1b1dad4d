import { idSchema } from '@foyer/contracts/common';
import { doorSchema } from '@foyer/contracts/doors';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import * as z from 'zod';
import { BuildingsService } from '#identity/buildings/buildings.service';
import { lockCommunity } from '#identity/locks';
import {
  AccessLossesService,
  type AccessLossKind,
} from '#platform/access-losses/access-losses.service';
import { DoorsService } from './doors.service';

const doorRulesSchema = doorSchema
  .pick({
    audience: true,
    building: true,
    isShareable: true,
    isContinuousDuty: true,
    openingHours: true,
    holdOpenHours: true,
    hold: true,
    holdSuspension: true,
    closure: true,
    lockdown: true,
  })
  .extend({ id: idSchema, communityId: idSchema, retiredAt: z.coerce.date().nullable() });
type DoorRules = z.infer<typeof doorRulesSchema>;

/** Every change is recorded, because a wider rule may have reversed a narrower one. */
const DOOR_RULES_CHANGED: AccessLossKind<DoorRules> = {
  name: 'door_rules_changed',
  payloadSchema: doorRulesSchema,
};

/** Carries a door's audience, hours, mode and retirement over a restore. */
@Injectable()
export class DoorLossesService implements OnModuleInit {
  constructor(
    private readonly accessLosses: AccessLossesService,
    private readonly buildings: BuildingsService,
    private readonly doors: DoorsService,
  ) {}

  onModuleInit(): void {
    this.doors.doorUpdated.addHandler((transaction, door) =>
      this.accessLosses.recordLoss(transaction, DOOR_RULES_CHANGED, doorRulesSchema.parse(door)),
    );
    this.accessLosses.registerHandler(DOOR_RULES_CHANGED, (rules) => this.reapplyRules(rules));
  }

  private reapplyRules({ id, communityId, ...rules }: DoorRules): Promise<void> {
    return this.doors.runDoorTransaction(communityId, async (transaction) => {
      await lockCommunity(transaction, communityId);
      const door = await this.doors.lockDoor(transaction, communityId, id);
      const building =
        rules.building &&
        (await this.buildings.resolveName(transaction, communityId, rules.building));
      await this.doors.saveRules(transaction, door, { ...rules, building });
    });
  }
}
