import {
  type KioskDirectory,
  type KioskPairing,
  kioskDirectorySchema,
  kioskPairingSchema,
} from '@foyer/contracts/kiosks';
import { type PairDeviceInput, pairDeviceSchema } from '@foyer/contracts/pairing';
import { Body, Controller, Get, HttpStatus, Ip, Post } from '@nestjs/common';
import { Endpoint } from '#platform/http/endpoint.decorator';
import { Principal } from '#platform/principals/request.decorators';
import { DirectoryService } from './directory.service';
import { KioskDevicesService } from './kiosk-devices.service';
import type { KioskPrincipal } from './kiosk-sockets';

@Controller()
export class KioskDevicesController {
  constructor(
    private readonly devices: KioskDevicesService,
    private readonly directory: DirectoryService,
  ) {}

  @Post('kiosk-devices')
  @Endpoint({
    principal: 'public',
    summary: 'Exchange a pairing code for a kiosk token',
    response: kioskPairingSchema,
    status: HttpStatus.CREATED,
  })
  pairKioskDevice(
    @Body({ schema: pairDeviceSchema }) input: PairDeviceInput,
    @Ip() ipAddress: string,
  ): Promise<KioskPairing> {
    return this.devices.pairDevice(input.pairingCode, ipAddress);
  }

  @Get('kiosk/directory')
  @Endpoint({
    principal: 'kiosk',
    summary: 'List the units that a visitor can call',
    response: kioskDirectorySchema,
  })
  getDirectory(@Principal() kiosk: KioskPrincipal): Promise<KioskDirectory> {
    return this.directory.getDirectory(kiosk);
  }
}
