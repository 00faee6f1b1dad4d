import { Controller, Delete } from '@nestjs/common';
import { Endpoint } from '#platform/http/endpoint.decorator';
import { IdParam } from '#platform/http/id-param.decorator';
import type { MemberPrincipal } from '#platform/principals/principals';
import { Principal } from '#platform/principals/request.decorators';
import { UnitDeletionService } from './unit-deletion.service';

@Controller('communities/:communityId/units')
export class UnitDeletionController {
  constructor(private readonly unitDeletion: UnitDeletionService) {}

  @Delete(':unitId')
  @Endpoint({
    permission: 'units.manage',
    summary: 'Delete a unit without history, and its listed people and invites',
  })
  deleteUnit(
    @Principal() manager: MemberPrincipal,
    @IdParam('unitId') unitId: string,
  ): Promise<void> {
    return this.unitDeletion.deleteUnit(manager, unitId);
  }
}
