import { type PinEntryInput, pinEntrySchema } from '@foyer/contracts/visits';
import { Controller, Post, Req, Res } from '@nestjs/common';
import { ApiBody, ApiConsumes } from '@nestjs/swagger';
import type { Request, Response } from 'express';
import type { KioskPrincipal } from '#access/kiosks/kiosk-sockets';
import { readPhotoUpload } from '#photos/photo-upload';
import { Endpoint } from '#platform/http/endpoint.decorator';
import { validationPipe } from '#platform/http/validation';
import { Principal, ReceivedAt } from '#platform/principals/request.decorators';
import { PinEntryService } from './pin-entry.service';

@Controller('kiosk/unlock')
export class PinEntryController {
  constructor(private readonly pinEntry: PinEntryService) {}

  @Post()
  @Endpoint({
    principal: 'kiosk',
    summary:
      'Open the kiosk’s door with a key’s PIN: multipart with the entry photo, or JSON without',
  })
  @ApiConsumes('multipart/form-data', 'application/json')
  @ApiBody({
    schema: {
      type: 'object',
      required: ['pin', 'requestId'],
      properties: {
        pin: { type: 'string' },
        requestId: { type: 'string', format: 'uuid' },
        file: { type: 'string', format: 'binary' },
      },
    },
  })
  async unlockWithPin(
    @Principal() kiosk: KioskPrincipal,
    @ReceivedAt() receivedAt: Date,
    @Req() request: Request,
    @Res({ passthrough: true }) response: Response,
  ): Promise<void> {
    const image = request.is('multipart') ? await readPhotoUpload(request, response) : null;
    // A @Body parameter would be validated before the multipart fields have been read.
    const input: PinEntryInput = await validationPipe.transform(request.body, {
      type: 'body',
      schema: pinEntrySchema,
    });
    await this.pinEntry.unlockWithPin(kiosk, { ...input, receivedAt, image });
  }
}
