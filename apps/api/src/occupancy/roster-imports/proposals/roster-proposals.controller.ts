import {
  type RosterChangeList,
  type RosterDecision,
  rosterChangeListSchema,
  rosterDecisionSchema,
} from '@foyer/contracts/roster-changes';
import { Body, Controller, Get, Post } from '@nestjs/common';
import { Endpoint } from '#platform/http/endpoint.decorator';
import type { MemberPrincipal } from '#platform/principals/principals';
import { Principal } from '#platform/principals/request.decorators';
import { RosterProposalsService } from './roster-proposals.service';

@Controller('communities/:communityId/roster-proposals')
export class RosterProposalsController {
  constructor(private readonly proposals: RosterProposalsService) {}

  @Get()
  @Endpoint({
    permission: 'rosters.import',
    summary: 'List the changes from API keys’ imports that wait for a manager',
    response: rosterChangeListSchema,
  })
  listProposals(@Principal() manager: MemberPrincipal): Promise<RosterChangeList> {
    return this.proposals.listProposals(manager.communityId);
  }

  @Post('decision')
  @Endpoint({
    permission: 'rosters.import',
    summary: 'Apply and dismiss waiting changes in one transaction',
  })
  decideProposals(
    @Principal() manager: MemberPrincipal,
    @Body({ schema: rosterDecisionSchema }) decision: RosterDecision,
  ): Promise<void> {
    return this.proposals.decideProposals(manager, decision);
  }
}
