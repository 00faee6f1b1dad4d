import {
  type LatestCall,
  latestCallSchema,
  type PlacedCall,
  placedCallSchema,
} from '@foyer/contracts/visits';
import { Controller, Get, HttpStatus, Post, Req, Res } from '@nestjs/common';
import { ApiBody, ApiConsumes } from '@nestjs/swagger';
import type { Request, Response } from 'express';
import type { KioskPrincipal } from '#access/kiosks/kiosk-sockets';
import { readPhotoUpload } from '#photos/photo-upload';
import { Endpoint } from '#platform/http/endpoint.decorator';
import { IdParam } from '#platform/http/id-param.decorator';
import { Principal } from '#platform/principals/request.decorators';
import { type RateLimit, RateLimitsService } from '#platform/rate-limits/rate-limits.service';
import { KioskCallsService } from './kiosk-calls.service';

// The window is short, so that one visitor's calls cannot lock out the next visitor for long.
const CALLS_PER_KIOSK: RateLimit = { name: 'calls_per_kiosk', maxAttempts: 15, windowSeconds: 60 };
const CALLS_PER_UNIT: RateLimit = { name: 'calls_per_unit', maxAttempts: 10, windowSeconds: 300 };

@Controller('kiosk')
export class KioskCallsController {
  constructor(
    private readonly kioskCalls: KioskCallsService,
    private readonly rateLimits: RateLimitsService,
  ) {}

  @Post('units/:unitId/calls')
  @Endpoint({
    principal: 'kiosk',
    summary: 'Call a unit, with the entry photo as the body unless the camera failed',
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
    @Req() request: Request,
    @Res({ passthrough: true }) response: Response,
  ): Promise<PlacedCall> {
    await Promise.all([
      this.rateLimits.consumeAttempt(CALLS_PER_KIOSK, kiosk.kioskId),
      this.rateLimits.consumeAttempt(CALLS_PER_UNIT, `${kiosk.kioskId}:${unitId}`),
    ]);
    const image = request.is('multipart') ? await readPhotoUpload(request, response) : null;
    return this.kioskCalls.placeCall(kiosk, unitId, image);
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
