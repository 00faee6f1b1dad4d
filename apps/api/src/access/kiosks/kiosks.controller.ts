import { createPageSchema, type Page } from '@foyer/contracts/common';
import {
  type CreateKioskInput,
  createKioskSchema,
  type Kiosk,
  type KioskListQuery,
  kioskListQuerySchema,
  kioskSchema,
  type UpdateKioskInput,
  updateKioskSchema,
} from '@foyer/contracts/kiosks';
import { type PairingCode, pairingCodeSchema } from '@foyer/contracts/pairing';
import { Body, Controller, Delete, Get, HttpStatus, Patch, Post, Query } from '@nestjs/common';
import { Endpoint } from '#platform/http/endpoint.decorator';
import { IdParam } from '#platform/http/id-param.decorator';
import type { MemberPrincipal } from '#platform/principals/principals';
import { Principal } from '#platform/principals/request.decorators';
import { KiosksService } from './kiosks.service';

@Controller('communities/:communityId/kiosks')
export class KiosksController {
  constructor(private readonly kiosks: KiosksService) {}

  @Get()
  @Endpoint({
    permission: 'devices.manage',
    summary: 'List the community’s kiosks, all in one page',
    response: createPageSchema(kioskSchema),
  })
  async listKiosks(
    @Principal() manager: MemberPrincipal,
    @Query({ schema: kioskListQuerySchema }) query: KioskListQuery,
  ): Promise<Page<Kiosk>> {
    return { items: await this.kiosks.listKiosks(manager.communityId, query), nextCursor: null };
  }

  @Post()
  @Endpoint({
    permission: 'devices.manage',
    summary: 'Add a kiosk at a door',
    response: kioskSchema,
    status: HttpStatus.CREATED,
  })
  createKiosk(
    @Principal() manager: MemberPrincipal,
    @Body({ schema: createKioskSchema }) input: CreateKioskInput,
  ): Promise<Kiosk> {
    return this.kiosks.createKiosk(manager, input);
  }

  @Patch(':kioskId')
  @Endpoint({
    permission: 'devices.manage',
    summary: 'Change a kiosk’s settings',
    response: kioskSchema,
  })
  updateKiosk(
    @Principal() manager: MemberPrincipal,
    @IdParam('kioskId') kioskId: string,
    @Body({ schema: updateKioskSchema }) input: UpdateKioskInput,
  ): Promise<Kiosk> {
    return this.kiosks.updateKiosk(manager, kioskId, input);
  }

  @Delete(':kioskId')
  @Endpoint({ permission: 'devices.manage', summary: 'Retire a kiosk and keep its visits' })
  retireKiosk(
    @Principal() manager: MemberPrincipal,
    @IdParam('kioskId') kioskId: string,
  ): Promise<void> {
    return this.kiosks.retireKiosk(manager, kioskId);
  }

  @Post(':kioskId/pairing-codes')
  @Endpoint({
    permission: 'devices.manage',
    summary: 'Create a code that pairs a tablet with the kiosk',
    response: pairingCodeSchema,
    status: HttpStatus.CREATED,
  })
  createKioskPairingCode(
    @Principal() manager: MemberPrincipal,
    @IdParam('kioskId') kioskId: string,
  ): Promise<PairingCode> {
    return this.kiosks.createPairingCode(manager, kioskId);
  }

  @Delete(':kioskId/device')
  @Endpoint({ permission: 'devices.manage', summary: 'Unpair the kiosk’s tablet' })
  unpairKiosk(
    @Principal() manager: MemberPrincipal,
    @IdParam('kioskId') kioskId: string,
  ): Promise<void> {
    return this.kiosks.unpairKiosk(manager, kioskId);
  }
}
