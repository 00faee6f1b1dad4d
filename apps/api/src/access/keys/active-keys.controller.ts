import { type CountedPage, createCountedPageSchema } from '@foyer/contracts/common';
import {
  type ActiveKey,
  type ActiveKeyQuery,
  activeKeyQuerySchema,
  activeKeySchema,
} from '@foyer/contracts/keys';
import { Controller, Get, Post, Query } from '@nestjs/common';
import { Endpoint } from '#platform/http/endpoint.decorator';
import { IdParam } from '#platform/http/id-param.decorator';
import type { MemberPrincipal } from '#platform/principals/principals';
import { Principal } from '#platform/principals/request.decorators';
import { ActiveKeysService } from './active-keys.service';

@Controller('communities/:communityId/active-keys')
export class ActiveKeysController {
  constructor(private readonly activeKeys: ActiveKeysService) {}

  @Get()
  @Endpoint({
    permission: 'keys.manage',
    summary: 'List the community’s active and scheduled keys, without their links',
    response: createCountedPageSchema(activeKeySchema),
  })
  listKeys(
    @Principal() manager: MemberPrincipal,
    @Query({ schema: activeKeyQuerySchema }) query: ActiveKeyQuery,
  ): Promise<CountedPage<ActiveKey>> {
    return this.activeKeys.listKeys(manager.communityId, query);
  }

  @Post(':keyId/revoke')
  @Endpoint({ permission: 'keys.manage', summary: 'Revoke any resident’s key' })
  revokeKey(@Principal() manager: MemberPrincipal, @IdParam('keyId') keyId: string): Promise<void> {
    return this.activeKeys.revokeKey(manager, keyId);
  }
}
