import {
  type AccessGroup,
  type AddGroupMembersInput,
  accessGroupSchema,
  addGroupMembersSchema,
  type CreateAccessGroupInput,
  createAccessGroupSchema,
  type UpdateAccessGroupInput,
  updateAccessGroupSchema,
} from '@foyer/contracts/access-groups';
import { createPageSchema, type Page } from '@foyer/contracts/common';
import { Body, Controller, Delete, Get, HttpStatus, Patch, Post, Put } from '@nestjs/common';
import { Endpoint } from '#platform/http/endpoint.decorator';
import { IdParam } from '#platform/http/id-param.decorator';
import type { MemberPrincipal } from '#platform/principals/principals';
import { Principal } from '#platform/principals/request.decorators';
import { AccessGroupsService } from './access-groups.service';

@Controller('communities/:communityId/access-groups')
export class AccessGroupsController {
  constructor(private readonly groups: AccessGroupsService) {}

  @Get()
  @Endpoint({
    permission: 'access_groups.manage',
    summary: 'List the access groups, all in one page',
    response: createPageSchema(accessGroupSchema),
  })
  async listGroups(@Principal() manager: MemberPrincipal): Promise<Page<AccessGroup>> {
    return { items: await this.groups.listGroups(manager.communityId), nextCursor: null };
  }

  @Post()
  @Endpoint({
    permission: 'access_groups.manage',
    summary: 'Add a group that gives its members further doors',
    response: accessGroupSchema,
    status: HttpStatus.CREATED,
  })
  createGroup(
    @Principal() manager: MemberPrincipal,
    @Body({ schema: createAccessGroupSchema }) input: CreateAccessGroupInput,
  ): Promise<AccessGroup> {
    return this.groups.createGroup(manager, input);
  }

  @Patch(':groupId')
  @Endpoint({
    permission: 'access_groups.manage',
    summary: 'Rename a group or replace its doors',
    response: accessGroupSchema,
  })
  updateGroup(
    @Principal() manager: MemberPrincipal,
    @IdParam('groupId') groupId: string,
    @Body({ schema: updateAccessGroupSchema }) input: UpdateAccessGroupInput,
  ): Promise<AccessGroup> {
    return this.groups.updateGroup(manager, groupId, input);
  }

  @Delete(':groupId')
  @Endpoint({ permission: 'access_groups.manage', summary: 'Delete a group' })
  deleteGroup(
    @Principal() manager: MemberPrincipal,
    @IdParam('groupId') groupId: string,
  ): Promise<void> {
    return this.groups.deleteGroup(manager, groupId);
  }

  @Post(':groupId/members')
  @Endpoint({ permission: 'access_groups.manage', summary: 'Add several people to a group' })
  addMembers(
    @Principal() manager: MemberPrincipal,
    @IdParam('groupId') groupId: string,
    @Body({ schema: addGroupMembersSchema }) { membershipIds }: AddGroupMembersInput,
  ): Promise<void> {
    return this.groups.addMembers(manager, groupId, membershipIds);
  }

  @Put(':groupId/members/:membershipId')
  @Endpoint({ permission: 'access_groups.manage', summary: 'Add a person to a group' })
  addMember(
    @Principal() manager: MemberPrincipal,
    @IdParam('groupId') groupId: string,
    @IdParam('membershipId') membershipId: string,
  ): Promise<void> {
    return this.groups.addMembers(manager, groupId, [membershipId]);
  }

  @Delete(':groupId/members/:membershipId')
  @Endpoint({
    permission: 'access_groups.manage',
    summary: 'Remove a person from a group; their keys and BLE credentials lose its doors',
  })
  removeMember(
    @Principal() manager: MemberPrincipal,
    @IdParam('groupId') groupId: string,
    @IdParam('membershipId') membershipId: string,
  ): Promise<void> {
    return this.groups.removeMember(manager, groupId, membershipId);
  }
}
