import {
  type Community,
  communitySchema,
  type UpdateCommunityInput,
  updateCommunitySchema,
} from '@foyer/contracts/communities';
import { Body, Controller, Get, Patch } from '@nestjs/common';
import { Endpoint } from '#platform/http/endpoint.decorator';
import type { CommunityPrincipal, MemberPrincipal } from '#platform/principals/principals';
import { Principal } from '#platform/principals/request.decorators';
import { CommunitiesService } from './communities.service';

@Controller('communities/:communityId')
export class CommunitiesController {
  constructor(private readonly communities: CommunitiesService) {}

  @Get()
  @Endpoint({
    permission: 'community.read',
    allowsApiKey: true,
    summary: 'Get the community',
    response: communitySchema,
  })
  getCommunity(@Principal() { communityId }: CommunityPrincipal): Promise<Community> {
    return this.communities.getCommunity(communityId);
  }

  @Patch()
  @Endpoint({
    permission: 'community.manage',
    summary: 'Change the community’s details or settings',
    response: communitySchema,
  })
  updateCommunity(
    @Principal() manager: MemberPrincipal,
    @Body({ schema: updateCommunitySchema }) input: UpdateCommunityInput,
  ): Promise<Community> {
    return this.communities.updateCommunity(manager, input);
  }
}
