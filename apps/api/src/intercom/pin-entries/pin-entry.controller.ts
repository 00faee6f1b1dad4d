import {
  type PinEntryInput,
  type PinOpening,
  pinEntrySchema,
  pinOpeningSchema,
} from '@foyer/contracts/visits';
import { Controller, Get, Post, Put, Req, Res } from '@nestjs/common';
import { ApiBody, ApiConsumes } from '@nestjs/swagger';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { KioskPrincipal } from '#access/kiosks/kiosk-sockets';
import { readPhotoUpload } from '#photos/photo-upload';
import { Endpoint } from '#platform/http/endpoint.decorator';
import {
  ApiFileBody,
  getMultipartFields,
  isMultipart,
  waitForFileStart,
} from '#platform/http/file-upload';
import { IdParam } from '#platform/http/id-param.decorator';
import { validationPipe } from '#platform/http/validation';
import { Principal, ReceivedAt } from '#platform/principals/request.decorators';
import { VisitPhotosService } from '../visits/visit-photos.service';
import { PinEntryService } from './pin-entry.service';

// A @Body parameter would be validated before the multipart fields have been read.
function parsePinEntry(body: unknown): Promise<PinEntryInput> {
  return validationPipe.transform(body as PinEntryInput, { type: 'body', schema: pinEntrySchema });
}

@Controller('kiosk')
export class PinEntryController {
  constructor(
    private readonly pinEntry: PinEntryService,
    private readonly visitPhotos: VisitPhotosService,
  ) {}

  @Post('unlock')
  @Endpoint({
    principal: 'kiosk',
    summary: 'Open the kiosk’s door with a PIN: as JSON, or as multipart with the entry photo last',
  })
  @ApiConsumes('multipart/form-data', 'application/json')
  @ApiBody({
    schema: {
      type: 'object',
      required: ['pin', 'requestId'],
      properties: {
        pin: { type: 'string' },
        requestId: { type: 'string', format: 'uuid' },
        expiresAt: { type: 'string', format: 'date-time' },
        file: { type: 'string', format: 'binary' },
      },
    },
  })
  async unlockWithPin(
    @Principal() kiosk: KioskPrincipal,
    @ReceivedAt() receivedAt: Date,
    @Req() request: FastifyRequest,
    @Res({ passthrough: true }) reply: FastifyReply,
  ): Promise<void> {
    if (!isMultipart(request)) {
      const input = await parsePinEntry(request.body);
      return this.pinEntry.unlockWithPin(kiosk, { ...input, receivedAt });
    }
    // The door opens on the fields, while a photo that follows them is still arriving.
    const upload = readPhotoUpload(request, reply);
    await Promise.race([waitForFileStart(request), upload]);
    if (!pinEntrySchema.safeParse(getMultipartFields(request)).success) await upload;
    const input = await parsePinEntry(getMultipartFields(request));
    try {
      await this.pinEntry.unlockWithPin(kiosk, { ...input, receivedAt });
    } finally {
      const image = await upload.catch(() => null);
      const filter = { kioskId: kiosk.kioskId, requestId: input.requestId };
      if (image) await this.visitPhotos.ignoreFailure(this.visitPhotos.addPhoto(filter, image));
    }
  }

  @Get('unlocks/:requestId')
  @Endpoint({
    principal: 'kiosk',
    summary: 'Read the outcome of a PIN entry; opens nothing',
    response: pinOpeningSchema,
  })
  getPinOutcome(
    @Principal() kiosk: KioskPrincipal,
    @IdParam('requestId') requestId: string,
  ): Promise<PinOpening> {
    return this.pinEntry.getOutcome(kiosk, requestId);
  }

  @Put('unlocks/:requestId/photo')
  @Endpoint({
    principal: 'kiosk',
    summary: 'Add the entry photo to a recent PIN entry that has none',
  })
  @ApiFileBody()
  async addPinPhoto(
    @Principal() { kioskId }: KioskPrincipal,
    @IdParam('requestId') requestId: string,
    @Req() request: FastifyRequest,
    @Res({ passthrough: true }) reply: FastifyReply,
  ): Promise<void> {
    await this.visitPhotos.addPhoto({ kioskId, requestId }, await readPhotoUpload(request, reply));
  }
}
