import {
  type ParcelUnits,
  parcelUnitsSchema,
  type ReportParcelsInput,
  reportParcelsSchema,
} from '@foyer/contracts/parcels';
import { Body, Controller, Get, Post } from '@nestjs/common';
import type { KioskPrincipal } from '#access/kiosks/kiosk-sockets';
import { Endpoint } from '#platform/http/endpoint.decorator';
import { IdParam } from '#platform/http/id-param.decorator';
import { Principal } from '#platform/principals/request.decorators';
import { ParcelsService } from './parcels.service';

@Controller('kiosk/unlocks/:requestId')
export class ParcelsController {
  constructor(private readonly parcels: ParcelsService) {}

  @Get('units')
  @Endpoint({
    principal: 'kiosk',
    summary: 'List the units for a carrier whose PIN has just opened the door',
    response: parcelUnitsSchema,
  })
  listUnits(
    @Principal() kiosk: KioskPrincipal,
    @IdParam('requestId') requestId: string,
  ): Promise<ParcelUnits> {
    return this.parcels.listUnits(kiosk, requestId);
  }

  @Post('parcels')
  @Endpoint({ principal: 'kiosk', summary: 'Notify the units for which that carrier has a parcel' })
  reportParcels(
    @Principal() kiosk: KioskPrincipal,
    @IdParam('requestId') requestId: string,
    @Body({ schema: reportParcelsSchema }) input: ReportParcelsInput,
  ): Promise<void> {
    return this.parcels.reportParcels(kiosk, requestId, input);
  }
}
