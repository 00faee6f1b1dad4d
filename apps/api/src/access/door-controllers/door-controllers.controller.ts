import { type ControllerPairing, controllerPairingSchema } from '@foyer/contracts/door-controllers';
import {
  type PairDeviceInput,
  type PairingCode,
  pairDeviceSchema,
  pairingCodeSchema,
} from '@foyer/contracts/pairing';
import { Body, Controller, Delete, HttpStatus, Ip, Post } from '@nestjs/common';
import { Endpoint } from '#platform/http/endpoint.decorator';
import { IdParam } from '#platform/http/id-param.decorator';
import type { MemberPrincipal } from '#platform/principals/principals';
import { Principal } from '#platform/principals/request.decorators';
import { DoorControllersService } from './door-controllers.service';

@Controller()
export class DoorControllersController {
  constructor(private readonly controllers: DoorControllersService) {}

  @Post('communities/:communityId/doors/:doorId/pairing-codes')
  @Endpoint({
    permission: 'devices.manage',
    summary: 'Create a code that pairs a controller with the door',
    response: pairingCodeSchema,
    status: HttpStatus.CREATED,
  })
  createPairingCode(
    @Principal() manager: MemberPrincipal,
    @IdParam('doorId') doorId: string,
  ): Promise<PairingCode> {
    return this.controllers.createPairingCode(manager, doorId);
  }

  @Delete('communities/:communityId/doors/:doorId/controller')
  @Endpoint({ permission: 'devices.manage', summary: 'Unpair the door’s controller' })
  unpairController(
    @Principal() manager: MemberPrincipal,
    @IdParam('doorId') doorId: string,
  ): Promise<void> {
    return this.controllers.unpairController(manager, doorId);
  }

  @Post('door-controllers')
  @Endpoint({
    principal: 'public',
    summary: 'Exchange a pairing code for a controller token',
    response: controllerPairingSchema,
    status: HttpStatus.CREATED,
  })
  pairController(
    @Body({ schema: pairDeviceSchema }) input: PairDeviceInput,
    @Ip() ipAddress: string,
  ): Promise<ControllerPairing> {
    return this.controllers.pairController(input.pairingCode, ipAddress);
  }
}
