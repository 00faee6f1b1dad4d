import { createPageSchema, type Page } from '@foyer/contracts/common';
import {
  type Door,
  doorSchema,
  type LockdownInput,
  lockdownSchema,
  type SetDoorModeInput,
  setDoorModeSchema,
} from '@foyer/contracts/doors';
import { Body, Controller, Delete, Put } from '@nestjs/common';
import { Endpoint } from '#platform/http/endpoint.decorator';
import { IdParam } from '#platform/http/id-param.decorator';
import type { MemberPrincipal } from '#platform/principals/principals';
import { Principal } from '#platform/principals/request.decorators';
import { DoorModesService } from './door-modes.service';

@Controller('communities/:communityId')
export class DoorModesController {
  constructor(private readonly doorModes: DoorModesService) {}

  @Put('doors/:doorId/mode')
  @Endpoint({
    permission: 'doors.manage',
    summary: 'Hold a door open, close it, lock it down or return it to normal',
    response: doorSchema,
  })
  setDoorMode(
    @Principal() manager: MemberPrincipal,
    @IdParam('doorId') doorId: string,
    @Body({ schema: setDoorModeSchema }) input: SetDoorModeInput,
  ): Promise<Door> {
    return this.doorModes.setDoorMode(manager, doorId, input);
  }

  @Delete('doors/:doorId/lockdown')
  @Endpoint({
    permission: 'doors.lock_down',
    summary: 'End a door’s lockdown; a door that was closed stays closed',
    response: doorSchema,
  })
  endDoorLockdown(
    @Principal() manager: MemberPrincipal,
    @IdParam('doorId') doorId: string,
  ): Promise<Door> {
    return this.doorModes.endDoorLockdown(manager, doorId);
  }

  @Put('lockdown')
  @Endpoint({
    permission: 'doors.lock_down',
    summary: 'Lock down every door',
    response: createPageSchema(doorSchema),
  })
  async startLockdown(
    @Principal() manager: MemberPrincipal,
    @Body({ schema: lockdownSchema }) input: LockdownInput,
  ): Promise<Page<Door>> {
    return { items: await this.doorModes.startLockdown(manager, input), nextCursor: null };
  }

  @Delete('lockdown')
  @Endpoint({
    permission: 'doors.lock_down',
    summary: 'End every door’s lockdown; a door that was closed stays closed',
    response: createPageSchema(doorSchema),
  })
  async endLockdown(@Principal() manager: MemberPrincipal): Promise<Page<Door>> {
    return { items: await this.doorModes.endLockdown(manager), nextCursor: null };
  }
}
