import {
  type Directions,
  directionsSchema,
  type UpdateDirectionsInput,
  updateDirectionsSchema,
} from '@foyer/contracts/directions';
import { Body, Controller, Get, Patch } from '@nestjs/common';
import { Endpoint } from '#platform/http/endpoint.decorator';
import type { MemberPrincipal } from '#platform/principals/principals';
import { Principal } from '#platform/principals/request.decorators';
import { DirectionsService } from './directions.service';

@Controller('communities/:communityId/directions')
export class DirectionsController {
  constructor(private readonly directions: DirectionsService) {}

  @Get()
  @Endpoint({
    permission: 'directions.edit_own',
    summary: 'Read the directions to the member’s unit, as a guest sees them',
    response: directionsSchema,
  })
  getDirections(@Principal() member: MemberPrincipal): Promise<Directions> {
    return this.directions.getDirections(member);
  }

  @Patch()
  @Endpoint({
    permission: 'directions.edit_own',
    summary: 'Change the indoor steps to the member’s unit, one step a line',
    response: directionsSchema,
  })
  updateDirections(
    @Principal() member: MemberPrincipal,
    @Body({ schema: updateDirectionsSchema }) input: UpdateDirectionsInput,
  ): Promise<Directions> {
    return this.directions.updateDirections(member, input);
  }
}
