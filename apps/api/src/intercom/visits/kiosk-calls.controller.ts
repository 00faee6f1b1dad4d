import { setTimeout } from 'node:timers/promises';
import {
  type LatestCall,
  latestCallSchema,
  type PlacedCall,
  placedCallSchema,
} from '@foyer/contracts/visits';
import { Controller, Get, HttpStatus, Post, Put, Req, Res } from '@nestjs/common';
import { ApiBody, ApiConsumes } from '@nestjs/swagger';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { KioskPrincipal } from '#access/kiosks/kiosk-sockets';
import { readPhotoUpload } from '#photos/photo-upload';
import { Endpoint } from '#platform/http/endpoint.decorator';
import { ApiFileBody, isMultipart } from '#platform/http/file-upload';
import { IdParam } from '#platform/http/id-param.decorator';
import { Principal } from '#platform/principals/request.decorators';
import { KioskCallsService } from './kiosk-calls.service';
import { VisitPhotosService } from './visit-photos.service';

/** A photo in the request is part of the ring if it is stored by then, and otherwise follows it. */
const INLINE_PHOTO_TIMEOUT_MS = 300;

@Controller('kiosk')
export class KioskCallsController {
  constructor(
    private readonly kioskCalls: KioskCallsService,
    private readonly visitPhotos: VisitPhotosService,
  ) {}

  @Post('units/:unitId/calls')
  @Endpoint({
    principal: 'kiosk',
    summary: 'Call a unit. The entry photo is the body, or follows in a request of its own',
    response: placedCallSchema,
    status: HttpStatus.CREATED,
  })
  @ApiConsumes('multipart/form-data')
  @ApiBody({
    required: false,
    schema: { type: 'object', properties: { file: { type: 'string', format: 'binary' } } },
  })
  async placeCall(
    @Principal() kiosk: KioskPrincipal,
    @IdParam('unitId') unitId: string,
    @Req() request: FastifyRequest,
    @Res({ passthrough: true }) reply: FastifyReply,
  ): Promise<PlacedCall> {
    await this.kioskCalls.admitCall(kiosk);
    if (!isMultipart(request)) return this.kioskCalls.callUnit(kiosk, unitId, null);

    const storage = readPhotoUpload(request, reply).then((image) =>
      this.visitPhotos.ignoreFailure(this.visitPhotos.storeEntryPhoto(kiosk.kioskId, image)),
    );
    const earlyPhotoId = await Promise.race([storage, setTimeout(INLINE_PHOTO_TIMEOUT_MS, null)]);
    const call = await this.kioskCalls.callUnit(kiosk, unitId, earlyPhotoId);
    // The call is ringing by now, so a broken upload only leaves it without a photo.
    const photoId = await storage.catch(() => null);
    if (photoId && !earlyPhotoId) await this.visitPhotos.attachPhoto(call.visitId, photoId);
    return call;
  }

  @Post('office/calls')
  @Endpoint({
    principal: 'kiosk',
    summary: 'Call the staff who answer for the office',
    response: placedCallSchema,
    status: HttpStatus.CREATED,
  })
  async callOffice(@Principal() kiosk: KioskPrincipal): Promise<PlacedCall> {
    await this.kioskCalls.admitCall(kiosk);
    return this.kioskCalls.callOffice(kiosk);
  }

  @Put('calls/:visitId/photo')
  @Endpoint({ principal: 'kiosk', summary: 'Add the entry photo to a recent call that has none' })
  @ApiFileBody()
  async addCallPhoto(
    @Principal() { kioskId }: KioskPrincipal,
    @IdParam('visitId') visitId: string,
    @Req() request: FastifyRequest,
    @Res({ passthrough: true }) reply: FastifyReply,
  ): Promise<void> {
    await this.visitPhotos.addPhoto({ kioskId, visitId }, await readPhotoUpload(request, reply));
  }

  @Get('calls/latest')
  @Endpoint({
    principal: 'kiosk',
    summary: 'Read the kiosk’s latest call, to catch up after a reconnect',
    response: latestCallSchema,
  })
  getLatestCall(@Principal() kiosk: KioskPrincipal): Promise<LatestCall> {
    return this.kioskCalls.getLatestCall(kiosk);
  }

  @Post('calls/:visitId/hang-up')
  @Endpoint({ principal: 'kiosk', summary: 'Cancel or end the kiosk’s call' })
  endKioskCall(
    @Principal() kiosk: KioskPrincipal,
    @IdParam('visitId') visitId: string,
  ): Promise<void> {
    return this.kioskCalls.endCall(kiosk, visitId);
  }
}
