import { createPageSchema, type Page } from '@foyer/contracts/common';
import {
  type CreateDoorInput,
  createDoorSchema,
  type Door,
  type DoorOrderInput,
  doorOrderSchema,
  doorSchema,
  type UpdateDoorInput,
  updateDoorSchema,
} from '@foyer/contracts/doors';
import { Body, Controller, Delete, Get, HttpStatus, Patch, Post, Put } from '@nestjs/common';
import { Endpoint } from '#platform/http/endpoint.decorator';
import { IdParam } from '#platform/http/id-param.decorator';
import type { MemberPrincipal } from '#platform/principals/principals';
import { Principal } from '#platform/principals/request.decorators';
import { DoorsService } from './doors.service';

@Controller('communities/:communityId/doors')
export class DoorsController {
  constructor(private readonly doors: DoorsService) {}

  @Get()
  @Endpoint({
    permission: 'doors.open',
    summary: 'List the doors that the member may open, all in one page',
    response: createPageSchema(doorSchema),
  })
  async listDoors(@Principal() member: MemberPrincipal): Promise<Page<Door>> {
    return { items: await this.doors.listAllowedDoors(member), nextCursor: null };
  }

  @Post()
  @Endpoint({
    permission: 'doors.manage',
    summary: 'Add a door',
    response: doorSchema,
    status: HttpStatus.CREATED,
  })
  createDoor(
    @Principal() manager: MemberPrincipal,
    @Body({ schema: createDoorSchema }) input: CreateDoorInput,
  ): Promise<Door> {
    return this.doors.createDoor(manager, input);
  }

  @Put('order')
  @Endpoint({ permission: 'doors.manage', summary: 'Set the order in which doors are listed' })
  reorderDoors(
    @Principal() manager: MemberPrincipal,
    @Body({ schema: doorOrderSchema }) { doorIds }: DoorOrderInput,
  ): Promise<void> {
    return this.doors.reorderDoors(manager, doorIds);
  }

  @Patch(':doorId')
  @Endpoint({
    permission: 'doors.manage',
    summary: 'Change a door’s settings',
    response: doorSchema,
  })
  updateDoor(
    @Principal() manager: MemberPrincipal,
    @IdParam('doorId') doorId: string,
    @Body({ schema: updateDoorSchema }) input: UpdateDoorInput,
  ): Promise<Door> {
    return this.doors.updateDoor(manager, doorId, input);
  }

  @Delete(':doorId')
  @Endpoint({
    permission: 'doors.manage',
    summary: 'Retire a door and its kiosk, unpair their devices and keep their history',
  })
  retireDoor(
    @Principal() manager: MemberPrincipal,
    @IdParam('doorId') doorId: string,
  ): Promise<void> {
    return this.doors.retireDoor(manager, doorId);
  }
}
